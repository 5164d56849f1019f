import { waitUntil } from '../support/waitUntil';
import { FAULTS, FaultyLink } from './FaultyLink';
import { advanceTimersUntil, connectTablet, startSender, installManualTimers } from './fixtures';

installManualTimers();

/** One tablet behind a faulty link, and a reference tablet on an unbroken one. */
async function startWithFaultyLink() {
    const sender = await startSender();
    const link = await FaultyLink.open(sender.address);
    return { sender, link, tablet: await connectTablet(link.address), reference: await connectTablet(sender.address, 'reference') };
}

function waitForNextStatus(client, expectedStatus) {
    return new Promise((resolve) => {
        const unsubscribe = client.onState(({ status }) => status === expectedStatus && resolve(unsubscribe()));
    });
}

test.each(FAULTS)('after %s and a 3 s dropout, the figures equal an unbroken run', async (fault) => {
    const { sender, link, tablet, reference } = await startWithFaultyLink();
    await sender.advance(1);
    link.scheduleFault(fault, 1001);
    await sender.advance(3);
    await advanceTimersUntil(() => tablet.state.status === 'lost');
    await advanceTimersUntil(() => tablet.state.status === 'live');
    await sender.advance(1);
    await Promise.all([tablet.waitForPosition(sender.position), reference.waitForPosition(sender.position)]);

    expect(tablet.getFigures()).toEqual({ ...reference.getFigures(), measuredSeconds: 5, gapCount: 0 });
    expect(sender.status.receiverCount).toBe(2);
});

test('after a 30 s dropout, all but the 10 s of history is a marked gap', async () => {
    const { sender, link, tablet } = await startWithFaultyLink();
    await sender.advance(1);
    await tablet.waitForPosition(sender.position);
    link.scheduleFault('a reset', 0);
    await sender.advance(30);
    await tablet.waitForStatus('lost');
    await advanceTimersUntil(() => tablet.state.status === 'live');
    await tablet.waitForPosition(sender.position);

    expect(tablet.lostSampleCount).toBe(20 * 48000);
    expect(tablet.getFigures()).toMatchObject({ gapCount: 1, gapSeconds: expect.closeTo(20, 0) });
});

test('a client that was stopped for 3 s catches up when it is started', async () => {
    const { sender, tablet, reference } = await startWithFaultyLink();
    await sender.advance(1);
    tablet.client.stop();
    await sender.advance(3);
    tablet.client.start();
    await Promise.all([tablet.waitForPosition(sender.position), reference.waitForPosition(sender.position)]);

    expect(tablet.getFigures()).toEqual({ ...reference.getFigures(), measuredSeconds: 4, gapCount: 0 });
});

test('a seat behind a dead link is freed', async () => {
    const { sender, link, tablet, reference } = await startWithFaultyLink();
    link.scheduleFault('a stall', 0);
    await advanceTimersUntil(() => link.pendingFault === null);
    tablet.client.stop();

    await advanceTimersUntil(() => sender.status.receiverCount === 1);
    expect(reference.state.status).toBe('live');
});

test('1,000 reconnections, each cut at another byte, lose no audio and leak no seat, socket or timer', async () => {
    const sender = await startSender();
    const link = await FaultyLink.open(sender.address);
    const tablet = await connectTablet(link.address);
    const timerCount = jest.getTimerCount();

    // The cuts sweep the handshake, the session and the first two frames, so a backlog of three frames always reaches one.
    for (let attempt = 0; attempt < 1000; attempt++) {
        const lost = waitForNextStatus(tablet.client, 'lost');
        link.scheduleFault(attempt % 2 === 0 ? 'a clean close' : 'a reset', 3 * attempt);
        while (link.pendingFault && sender.position - tablet.engine.position < 3 * 480) {
            await sender.advance(0.01);
        }
        await lost;
        jest.advanceTimersByTime(2000);
    }
    await tablet.waitForPosition(sender.position);
    await waitUntil(() => sender.connectionCount === 1);

    expect(tablet.frames.map((frame) => frame.position)).toEqual(tablet.frames.map((_, index) => 480 * index));
    expect(sender.status.receiverCount).toBe(1);
    expect(jest.getTimerCount()).toBe(timerCount);
});

test('with one of four receivers stalled, the other three get all the audio before any timer runs', async () => {
    const sender = await startSender({ format: '7.1.4', signals: undefined });
    const link = await FaultyLink.open(sender.address);
    await connectTablet(link.address, 'stalled');
    const tablets = await Promise.all(['first', 'second', 'third'].map((id) => connectTablet(sender.address, id)));
    link.scheduleFault('a stall', 0);

    // 3 s of twelve channels is more than twice what may be in flight.
    await sender.advance(3);
    await Promise.all(tablets.map((tablet) => tablet.waitForPosition(sender.position)));

    expect(tablets.map((tablet) => tablet.frames.length)).toEqual([300, 300, 300]);
    expect(sender.status.receiverCount).toBe(4);
});
