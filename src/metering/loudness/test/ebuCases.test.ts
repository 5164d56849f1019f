import { amplitudeToDb } from '@/dsp/decibels';
import { expectWithin } from '../../../../test/support/expectWithin';
import { createSampledSignal, LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { createSession } from '../../../../test/support/sessions';
import { createTone } from '../../../../test/support/signals';

const SILENCE = -Infinity;
const TWENTY_INDEXES = Array.from({ length: 20 }, (_value, index) => index);

function measureTones(...segments: Array<[levelDbfs: number, seconds: number]>) {
    const fixture = new LoudnessFixture();
    fixture.playTones(...segments);
    return fixture.getReading();
}

/** Alternates -20 and -30 dBFS, and returns the reading at the end of each segment from `settledSeconds` on. */
function measureCycles(cycleCount: number, loudSeconds: number, cycleSeconds: number, settledSeconds: number) {
    const fixture = new LoudnessFixture();
    return Array.from({ length: cycleCount }, (_value, cycle) => cycle * cycleSeconds)
        .flatMap((start) => [[-20, start, start + loudSeconds], [-30, start + loudSeconds, start + cycleSeconds]])
        .flatMap(([levelDbfs, fromSeconds, toSeconds]) => {
            fixture.playTone(levelDbfs, fromSeconds, toSeconds);
            return toSeconds >= settledSeconds ? [fixture.getReading()] : [];
        });
}

/** Plays twenty bursts that rise from -38 dBFS, each `stepSeconds` later in its slot, and returns the figures after each. */
function measureRisingBursts(burstSeconds: number, stepSeconds: number) {
    const fixture = new LoudnessFixture();
    return TWENTY_INDEXES.map((index) => {
        const slotStart = 2 * burstSeconds * index;
        const burstStart = slotStart + stepSeconds * index;
        fixture.play({}, slotStart, burstStart);
        fixture.playTone(-38 + index, burstStart, burstStart + burstSeconds);
        fixture.play({}, burstStart + burstSeconds, slotStart + 2 * burstSeconds);
        return fixture.getFigures();
    });
}

describe('EBU Tech 3341 loudness', () => {
    test.each([[1, -23], [2, -33]])('case %d: a steady tone reads %d as M, S and I', (_case, level) => {
        const { momentary, shortTerm, figures } = measureTones([level, 20]);
        [momentary, shortTerm, figures.integrated].forEach((value) => expectWithin(value, level, 0.1));
    });

    test('case 3: the relative gate', () => {
        expectWithin(measureTones([-36, 10], [-23, 60], [-36, 10]).figures.integrated, -23, 0.1);
    });

    test('case 4: both gates', () => {
        expectWithin(measureTones([-72, 10], [-36, 10], [-23, 60], [-36, 10], [-72, 10]).figures.integrated, -23, 0.1);
    });

    test('case 5: levels average as powers', () => {
        expectWithin(measureTones([-26, 20], [-20, 20.1], [-26, 20]).figures.integrated, -23, 0.1);
    });

    test('case 6: 5.0, sent as 5.1 with a silent LFE', () => {
        const fixture = new LoudnessFixture(createSession([{ format: '5.1' }]));
        const [front, centre, surround] = [-28, -24, -30].map((level) => createTone(1000, level));
        fixture.play({ master: { L: front, R: front, C: centre, Ls: surround, Rs: surround } }, 0, 20);
        expectWithin(fixture.getFigures().integrated, -23, 0.1);
    });

    test('case 9: S is steady over a 3 s cycle', () => {
        measureCycles(5, 1.34, 3, 3).forEach(({ shortTerm }) => expectWithin(shortTerm, -23, 0.1));
    });

    test.each(TWENTY_INDEXES)('case 10, file %d: Max S of a 3 s burst', (index) => {
        expectWithin(measureTones([SILENCE, 0.15 * index], [-23, 3], [SILENCE, 1]).figures.maxS, -23, 0.1);
    });

    test('case 11: Max S follows rising bursts', () => {
        measureRisingBursts(3, 0.15).forEach(({ maxS }, index) => expectWithin(maxS, -38 + index, 0.1));
    });

    test('case 12: M is steady over a 400 ms cycle', () => {
        measureCycles(25, 0.18, 0.4, 1).forEach(({ momentary }) => expectWithin(momentary, -23, 0.1));
    });

    test.each(TWENTY_INDEXES)('case 13, file %d: Max M of a 400 ms burst', (index) => {
        expectWithin(measureTones([SILENCE, 0.02 * index], [-23, 0.4], [SILENCE, 1]).figures.maxM, -23, 0.1);
    });

    test('case 14: Max M follows rising bursts', () => {
        measureRisingBursts(0.4, 0.02).forEach(({ maxM }, index) => expectWithin(maxM, -38 + index, 0.1));
    });
});

describe('EBU Tech 3341 true peak', () => {
    const SAMPLE_COUNT = 9600;
    const FADE_SAMPLE_COUNT = 480;

    function measureTruePeak(getSample: (index: number) => number) {
        const signal = createSampledSignal(Array.from({ length: SAMPLE_COUNT }, (_value, index) => (
            getSample(index) * Math.min(1, index / FADE_SAMPLE_COUNT, (SAMPLE_COUNT - index) / FADE_SAMPLE_COUNT)
        )));
        const fixture = new LoudnessFixture();
        fixture.play({ master: { L: signal, R: signal } }, 0, SAMPLE_COUNT / 48000);
        return fixture.getFigures().truePeak;
    }

    /** At four times the sample rate: fs/6 at amplitude 0.5, with one phase-continuous cycle of fs/4 at amplitude 1 in the middle. */
    function getBurstSample(index: number) {
        const offset = index - 2 * SAMPLE_COUNT;
        if (offset >= 0 && offset < 16) {
            return Math.sin(2 * Math.PI * offset / 16);
        }
        return 0.5 * Math.sin(2 * Math.PI * (offset < 0 ? offset : offset - 16) / 24);
    }

    /** A Hann-windowed sinc at fs/2. */
    const LOW_PASS_TAPS = Array.from({ length: 257 }, (_value, tap) => tap - 128).map((lag) => (
        lag === 0 ? 0.25 : Math.sin(Math.PI * lag / 4) / (Math.PI * lag) * Math.cos(Math.PI * lag / 256) ** 2
    ));

    test.each([
        [15, 4, 0.5, 0, -6],
        [16, 4, 0.5, 45, -6],
        [17, 6, 0.5, 60, -6],
        [18, 8, 0.5, 67.5, -6],
        [19, 4, 1.41, 45, 3],
    ])('case %d: fs/%d at amplitude %d and phase %d reads %d dBTP', (_case, divisor, amplitude, phaseDegrees, expected) => {
        const tone = createTone(48000 / divisor, amplitudeToDb(amplitude), phaseDegrees);
        expectWithin(measureTruePeak((index) => tone(index / 48000)), expected, 0.4, 0.2);
    });

    test.each([[20, 0], [21, 1], [22, 2], [23, 3]])('case %d: a burst decimated from offset %d reads 0 dBTP', (_case, offset) => {
        const truePeak = measureTruePeak((index) => (
            LOW_PASS_TAPS.reduce((sum, coefficient, tap) => sum + coefficient * getBurstSample(4 * index + offset + tap - 128), 0)
        ));
        expectWithin(truePeak, 0, 0.4, 0.2);
    });
});

describe('EBU Tech 3342 loudness range', () => {
    test.each([
        [1, [-20, -30], 10],
        [2, [-20, -15], 5],
        [3, [-40, -20], 20],
        [4, [-50, -35, -20, -35, -50], 15],
    ])('case %d: 20 s each of %j reads %d LU', (_case, levels, expected) => {
        expectWithin(measureTones(...levels.map((level): [number, number] => [level, 20])).figures.lra, expected, 1);
    });
});
