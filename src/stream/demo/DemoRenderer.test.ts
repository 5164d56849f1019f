import { powerToDb } from '@/dsp/decibels';
import { DEMO_BLOCK_SAMPLES, DEMO_SAMPLE_RATE } from '@/dsp/kernels/demo/constants';
import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import { MeterEngine } from '@/metering/MeterEngine';
import { kernels } from '../../../test/support/kernels';
import { createSixStemProgramme } from '../../../test/support/sixStemProgramme';
import { FORMAT_SPEAKERS } from '../formats';
import { DemoRenderer } from './DemoRenderer';
import { DEMO_ROUTING } from './routing';
import { BAR_SECONDS, LOOP_SECONDS, OUT_OF_PHASE_BAR } from './score/bars';

const MASTER_SPEAKERS = FORMAT_SPEAKERS['7.1.4'];
const BLOCKS_PER_SECOND = DEMO_SAMPLE_RATE / DEMO_BLOCK_SAMPLES;

function readBlock(channel) {
    return kernels.pcm.subarray(channel * PCM_STRIDE, channel * PCM_STRIDE + DEMO_BLOCK_SAMPLES);
}

function getMeanProduct(first, second) {
    return first.reduce((sum, sample, index) => sum + sample * second[index], 0) / first.length;
}

function getLevelDb(samples) {
    return powerToDb(getMeanProduct(samples, samples));
}

function getCorrelation(left, right) {
    return getMeanProduct(left, right) / Math.sqrt(getMeanProduct(left, left) * getMeanProduct(right, right));
}

/** Mean power of Hann-windowed Fourier coefficients eight cycles long, which span about a third of an octave. */
function getBandLevelDb(samples, frequencyHz) {
    const length = Math.round(8 * DEMO_SAMPLE_RATE / frequencyHz);
    const angles = Array.from({ length }, (_, index) => 2 * Math.PI * index / length);
    const wavelet = angles.map((angle) => (1 - Math.cos(angle)) * Math.sin(8 * angle));
    const segmentCount = Math.floor(samples.length / length);
    return getLevelDb(Array.from({ length: segmentCount }, (_, index) => 2 * getMeanProduct(wavelet, samples.subarray(index * length))));
}

describe('one loop of the demo master', () => {
    const blockCount = Math.round((LOOP_SECONDS + 1) * BLOCKS_PER_SECOND);
    const channels = MASTER_SPEAKERS.map(() => new Float32Array(blockCount * DEMO_BLOCK_SAMPLES));
    let figures;

    function getSamples(speaker, fromSeconds, toSeconds) {
        const channel = channels[MASTER_SPEAKERS.indexOf(speaker)];
        return channel.subarray(Math.round(fromSeconds * DEMO_SAMPLE_RATE), Math.round(toSeconds * DEMO_SAMPLE_RATE));
    }

    function findLoudestSpeaker(speakers, fromSeconds, toSeconds) {
        const levels = speakers.map((speaker) => getLevelDb(getSamples(speaker, fromSeconds, toSeconds)));
        return speakers[levels.indexOf(Math.max(...levels))];
    }

    beforeAll(() => {
        const renderer = new DemoRenderer(kernels, DEMO_ROUTING);
        const [master] = renderer.session.sources;
        const session = { ...renderer.session, sources: [master] };
        const engine = new MeterEngine(kernels);
        for (let block = 0; block < blockCount; block++) {
            const frame = renderer.renderFrame();
            channels.forEach((samples, channel) => samples.set(readBlock(channel), frame.position));
            engine.processFrame({ ...frame, session });
        }
        figures = engine.loudness.getReading(master.id).figures;
        engine.release();
        renderer.dispose();
    });

    it('is within 0.5 LU of -23 LUFS', () => {
        expect(figures.integrated).toBeCloseTo(-23, 0);
    });

    it('has a loudness range of 8 to 12 LU', () => {
        expect(Math.abs(figures.lra - 10)).toBeLessThan(2);
    });

    it('stays under -2 dBTP', () => {
        expect(figures.truePeak).toBeLessThan(-2);
    });

    it.each(MASTER_SPEAKERS)('has signal in %s in the first second', (speaker) => {
        expect(getLevelDb(getSamples(speaker, 0, 1))).toBeGreaterThan(-45);
    });

    it.each([31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000, 16000])('has signal in the band at %d Hz', (frequencyHz) => {
        expect(getBandLevelDb(getSamples('L', 0, 5), frequencyHz)).toBeGreaterThan(-70);
    });

    it('flies over from top rear right to top front left', () => {
        const diagonal = ['Rtr', 'Ltf'];
        expect([findLoudestSpeaker(diagonal, 12, 13), findLoudestSpeaker(diagonal, 15, 16)]).toEqual(diagonal);
    });

    it('circles anticlockwise through the ear-level speakers', () => {
        // The orbit starts at 31.36 s and takes 4.2 s a turn.
        const azimuths = { Lss: 90, Lrs: 135, Rrs: 225, Rss: 270, R: 315, C: 360, L: 405 };
        const speakers = Object.keys(azimuths);
        const passTimes = Object.values(azimuths).map((azimuth) => 31.36 + 4.2 * azimuth / 360);
        expect(passTimes.map((seconds) => findLoudestSpeaker(speakers, seconds - 0.15, seconds + 0.15))).toEqual(speakers);
    });

    it('hits the LFE at the climax', () => {
        const hitSeconds = 16 * BAR_SECONDS;
        const levelBeforeDb = getLevelDb(getSamples('LFE', hitSeconds - 0.5, hitSeconds));
        expect(getLevelDb(getSamples('LFE', hitSeconds, hitSeconds + 0.5))).toBeGreaterThan(levelBeforeDb + 10);
    });

    it('has its front pair in phase in the opening', () => {
        expect(getCorrelation(getSamples('L', 0, 5), getSamples('R', 0, 5))).toBeGreaterThan(0.5);
    });

    it('has its front pair out of phase for a bar', () => {
        const range = [OUT_OF_PHASE_BAR.start + 1, OUT_OF_PHASE_BAR.start + BAR_SECONDS];
        expect(getCorrelation(getSamples('L', ...range), getSamples('R', ...range))).toBeLessThan(-0.7);
    });

    it('has no click at the loop point', () => {
        function getLargestStep(fromSeconds, toSeconds) {
            return Math.max(...MASTER_SPEAKERS.map((speaker) => {
                const samples = getSamples(speaker, fromSeconds, toSeconds);
                return Math.max(...samples.subarray(1).map((sample, index) => Math.abs(sample - samples[index])));
            }));
        }
        const stepBefore = getLargestStep(LOOP_SECONDS - 0.02, LOOP_SECONDS - 0.0001);
        expect(getLargestStep(LOOP_SECONDS - 0.0001, LOOP_SECONDS + 0.0001)).toBeLessThan(stepBefore);
    });
});

describe.each([
    ['the demo routing', () => new DemoRenderer(kernels, DEMO_ROUTING)],
    ['the six-stem routing', () => createSixStemProgramme(kernels)],
])('%s', (_, createRenderer) => {
    /** Renders one second, and returns what `inspectFrame` returned for each frame. */
    function mapFrames(inspectFrame) {
        const renderer = createRenderer();
        const results = Array.from({ length: BLOCKS_PER_SECOND }, () => inspectFrame(renderer.renderFrame()));
        renderer.dispose();
        return results;
    }

    function listChannels(source) {
        return source.speakers.map((_speaker, index) => source.firstChannel + index);
    }

    it('has stems that sum to the master', () => {
        const residualsDb = mapFrames(({ session: { sources: [master, ...stems] } }) => listChannels(master).map((channel) => {
            const stemBlocks = stems.filter((stem) => channel < stem.speakers.length).map((stem) => readBlock(stem.firstChannel + channel));
            return getLevelDb(readBlock(channel).map((sample, index) => stemBlocks.reduce((rest, block) => rest - block[index], sample)));
        }));
        expect(Math.max(...residualsDb.flat())).toBeLessThan(-144);
    });

    it('has signal in every source in the first second', () => {
        const silentIdsByFrame = mapFrames(({ session }) => session.sources
            .filter((source) => listChannels(source).every((channel) => getLevelDb(readBlock(channel)) < -55))
            .map((source) => source.id));
        expect(silentIdsByFrame.reduce((common, ids) => common.filter((id) => ids.includes(id)))).toEqual([]);
    });

    it('flags only channels of zeros as silent', () => {
        const levelsDb = mapFrames(({ session }) => session.sources.flatMap(listChannels)
            .filter((channel) => kernels.channelFlags[channel] === CHANNEL_SILENT)
            .map((channel) => getLevelDb(readBlock(channel))));
        expect(new Set(levelsDb.flat())).toEqual(new Set([-Infinity]));
    });

    it('renders the same audio on a synthesiser that was used before', () => {
        const getLeftLevelDb = () => getLevelDb(readBlock(0));
        expect(mapFrames(getLeftLevelDb)).toEqual(mapFrames(getLeftLevelDb));
    });
});
