import { createTone } from '../support/signals';
import { waitUntil } from '../support/waitUntil';
import { Tablet, advanceTimers, advanceTimersUntil, connectTablet, startSender, installManualTimers } from './fixtures';

installManualTimers();

/** BS.1770: −26.0 LUFS on a front speaker, and −24.5 on a side. */
const TONE = createTone(1000, -23);

function listLabels(session) {
    return session.sources.map(({ label }) => label).join();
}

test('a sender that restarts on another port is heard from the start of its new stream', async () => {
    const firstRun = await startSender();
    const tablet = await connectTablet(firstRun.address);
    await firstRun.advance(1);
    await tablet.waitForPosition(firstRun.position);
    await firstRun.close();
    await tablet.waitForStatus('lost');

    const secondRun = await startSender({ senderId: firstRun.senderId });
    await secondRun.advance(2);
    tablet.client.setAddress(secondRun.address);
    await advanceTimersUntil(() => tablet.state.status === 'live');
    await tablet.waitForPosition(secondRun.position);

    expect(tablet.frames).toHaveLength(300);
    expect(tablet.frames[100]).toMatchObject({ position: 0, lostSampleCount: 0 });
});

test('another sender on the port of a lost one is not joined', async () => {
    const original = await startSender();
    const tablet = await connectTablet(original.address);
    await original.close();
    const other = await startSender({ port: original.address.port });
    await tablet.waitForStatus('lost');
    await advanceTimers(5000);

    expect(tablet.state).toEqual({ status: 'lost' });
    expect(other.status.receiverCount).toBe(0);
});

test.each([
    ['rate', { sampleRate: 96000 }, { L: TONE }, -26.0],
    ['format', { format: '9.1.6' }, { Lss: TONE }, -24.5],
])('after a change of %s in mid-stream, a tone reads its standard value', async (_, changes, signals, expectedLufs) => {
    const sender = await startSender();
    const tablet = await connectTablet(sender.address);
    await sender.advance(0.5);
    sender.changeSession(changes);
    sender.setSignals({ master: signals });
    await sender.advance(1);
    await tablet.waitForPosition(sender.position);

    expect(tablet.engine.loudness.getReading('master').momentary).toBeCloseTo(expectedLufs, 1);
    expect(tablet.lostSampleCount).toBe(0);
});

test('a stem keeps its programme while it is renamed and others come and go before it', async () => {
    const master = { format: 'stereo' };
    const music = { format: 'stereo', id: 'music' };
    const sender = await startSender({ sources: [master, music], signals: { music: { L: TONE } } });
    const tablet = await connectTablet(sender.address);
    for (const stems of [[{ format: '5.1', id: 'effects' }, music], [{ ...music, label: 'Score' }], [music]]) {
        await sender.advance(1);
        sender.changeSession({ sources: [master, ...stems] });
    }
    await tablet.waitForPosition(sender.position);

    expect(tablet.getFigures('music')).toMatchObject({ integrated: expect.closeTo(-26.0, 1), measuredSeconds: 3, gapCount: 0 });
});

test('a stem-role sender is metered as a feed with one source', async () => {
    const sender = await startSender({ sources: [{ format: 'stereo', id: 'music', role: 'stem' }], signals: { music: { L: TONE } } });
    const tablet = await connectTablet(sender.address);
    await sender.advance(1);
    await tablet.waitForPosition(sender.position);

    expect(tablet.getFigures('music')).toMatchObject({ integrated: expect.closeTo(-26.0, 1), unplayedSeconds: 0 });
});

test('frames that are caught up keep the sessions that they were sent in', async () => {
    const sender = await startSender();
    const tablet = await connectTablet(sender.address);
    tablet.client.stop();
    for (const stemCount of [2, 1, 0]) {
        await sender.advance(0.01);
        sender.changeSession({ stemCount });
    }
    tablet.client.start();
    await tablet.waitForPosition(sender.position);

    expect(tablet.frames.map((frame) => listLabels(frame.session))).toEqual(['Master', 'Master,Dialogue,Music', 'Master,Dialogue']);
});

test('a change of session arrives while no audio is flowing', async () => {
    const sender = await startSender();
    const tablet = await connectTablet(sender.address);
    sender.changeSession({ stemCount: 1 });
    await waitUntil(() => tablet.state.session.sources.length > 1);
    expect(listLabels(tablet.state.session)).toBe('Master,Dialogue');
});

test('a host that processes nothing for 10 s is idle, never lost', async () => {
    const tablet = await connectTablet((await startSender()).address);
    const states = [];
    tablet.client.onState((state) => states.push(state));
    await advanceTimers(10000);
    expect(states).toMatchObject([{ status: 'live', isIdle: true }]);
});

test('a stop and a jump reach the tablet as positions, not as loss', async () => {
    const sender = await startSender();
    const tablet = await connectTablet(sender.address);
    await sender.advance(0.01);
    sender.setPlaying(false);
    await sender.advance(0.02);
    sender.locate(-2);
    sender.setPlaying(true);
    await sender.advance(0.01);
    await tablet.waitForPosition(sender.position);

    expect(tablet.frames.map((frame) => [frame.position, frame.isPlaying]))
        .toEqual([[0, true], [480, false], [480, false], [-96000, true]]);
    expect(tablet.lostSampleCount).toBe(0);
});

test('a tablet that is allowed late gets none of the audio from before', async () => {
    const sender = await startSender({ requiresApproval: true });
    const tablet = new Tablet(sender.address);
    await tablet.waitForStatus('waiting');
    await sender.advance(1);
    await advanceTimers(10000);
    expect(tablet.state).toEqual({ status: 'waiting' });

    sender.allowWaitingReceivers();
    await tablet.waitForStatus('live');
    await sender.advance(0.01);
    await tablet.waitForPosition(sender.position);
    expect(tablet.frames).toMatchObject([{ position: 48000, lostSampleCount: 0 }]);
});

test('a refused tablet takes a seat when one is freed', async () => {
    const sender = await startSender();
    await sender.setFull(true);
    const tablet = new Tablet(sender.address);
    await tablet.waitForStatus('full');

    await sender.setFull(false);
    await advanceTimersUntil(() => tablet.state.status === 'live');
    expect(sender.status.receiverCount).toBe(1);
});
