import path from 'node:path';
import { MIN_SAMPLE_RATE } from '@/stream/wire/constants';
import { AudioInput } from '../../companion/cli/audio/AudioInput';
import { measureInput } from '../../companion/cli/measureInput';
import { createTemporaryDirectory, registerCleanUp } from '../support/cleanUp';
import { expectWithin } from '../support/expectWithin';
import { kernels } from '../support/kernels';
import { convertFile, describeWithFiles, FIGURES_BY_METRIC, MANIFEST_ENTRIES, type ManifestEntry } from './manifest';

/** Takes the file through the encoder, parser and engine, as `npm run measure` does. A rate under 44.1 kHz is raised to that. */
async function measureFile({ file, channels, sampleRate }: ManifestEntry) {
    const wavFile = path.join(createTemporaryDirectory(), 'decoded.wav');
    convertFile(file, '-ar', `${Math.max(sampleRate, MIN_SAMPLE_RATE)}`, '-c:a', 'pcm_f32le', wavFile);
    const input = await AudioInput.open(wavFile);
    registerCleanUp(() => input.source.close());
    return (await measureInput(kernels, input, input.getLayout(channels))).figures;
}

describeWithFiles('published values', () => {
    for (const entry of MANIFEST_ENTRIES.filter(({ expected }) => expected.length > 0)) {
        test(entry.file, async () => {
            const figures = await measureFile(entry);
            for (const { metric, value, tolMinus, tolPlus } of entry.expected) {
                expectWithin(figures[FIGURES_BY_METRIC[metric]], value, tolMinus, tolPlus);
            }
        });
    }

    test('the manifest lists some', () => {
        expect(MANIFEST_ENTRIES.some(({ expected }) => expected.length > 0)).toBe(true);
    });
});

describeWithFiles('real recordings against libebur128 and ffmpeg', () => {
    for (const entry of MANIFEST_ENTRIES.filter(({ file }) => file.startsWith('real/'))) {
        test(entry.file, async () => {
            const figures = await measureFile(entry);
            const { I, maxM, maxS, TP } = entry.libebur128;
            // The references are at the file's own rate, and at 16 kHz the unnormalised RLB stage gains 0.09 dB more.
            const tolerance = entry.sampleRate < MIN_SAMPLE_RATE ? 0.2 : 0.1;
            expectWithin(figures.integrated, I, tolerance);
            expectWithin(figures.maxM, maxM, tolerance);
            expectWithin(figures.maxS, maxS, tolerance);
            expectWithin(figures.truePeak, TP, 0.1);
            if (entry.lraAt10Hz) {
                expectWithin(figures.lra, entry.lraAt10Hz.ffmpeg, 0.2);
            }
        });
    }
});
