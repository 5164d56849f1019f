import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { connectTablet, startSender } from '../faults/fixtures';
import { kernels } from '../support/kernels';

/** Runs `script`, and returns the first sample of each source in each of the next two frames. */
async function captureFirstSamples(script) {
    const constant = { M: () => 0.25 };
    const sender = await startSender({ format: 'mono', stemCount: 1, signals: { 'master': constant, 'stem-1': constant } });
    const tablet = await connectTablet(sender.address);
    const samples = [];
    tablet.client.onFrame(() => samples.push([kernels.pcm[0], kernels.pcm[PCM_STRIDE]]));
    script(sender);
    await sender.advance(0.02);
    await tablet.waitForPosition(sender.position);
    return samples;
}

test('a click is on every source at the same sample, once', async () => {
    expect(await captureFirstSamples((sender) => sender.playClick())).toEqual([[0.5, 0.5], [0.25, 0.25]]);
});

test('a muted stem is silent while the master plays', async () => {
    expect(await captureFirstSamples((sender) => sender.setMuted('stem-1', true))).toEqual([[0.25, 0], [0.25, 0]]);
});
