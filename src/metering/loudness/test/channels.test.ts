import { FORMAT_SPEAKERS, FORMATS, type Format, type Speaker } from '@/stream/formats';
import { expectWithin } from '../../../../test/support/expectWithin';
import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { createSession } from '../../../../test/support/sessions';
import { createNoise, createTone, silence } from '../../../../test/support/signals';

const TONE = createTone(1000, -23);
const LATERAL_SPEAKERS = ['Ls', 'Rs', 'Lss', 'Rss', 'Lw', 'Rw'];

function getExpectedLoudness(speaker: Speaker) {
    if (speaker === 'LFE') {
        return -Infinity;
    }
    return LATERAL_SPEAKERS.includes(speaker) ? -24.5 : -26;
}

function measureSpeaker(speaker: Speaker, format: Format, speakers: readonly Speaker[], sampleRate = 48000) {
    const fixture = new LoudnessFixture(createSession([{ format, speakers }], { sampleRate }));
    fixture.play({ master: { [speaker]: TONE } }, 0, 0.5);
    return fixture.getReading();
}

describe('channel weights', () => {
    test.each(FORMATS)('every speaker of %s has the weight of its position', (format) => {
        for (const speaker of FORMAT_SPEAKERS[format]) {
            expect(measureSpeaker(speaker, format, FORMAT_SPEAKERS[format]).momentary).toBeCloseTo(getExpectedLoudness(speaker), 1);
        }
    });

    test.each([
        ['VST3', 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm Lw Rw'],
        ['Pro Tools', 'L C R Lw Rw Lss Rss Lrs Rrs LFE Ltf Rtf Ltm Rtm Ltr Rtr'],
        ['reversed', [...FORMAT_SPEAKERS['9.1.6']].reverse().join(' ')],
    ])('weights follow the speakers in %s order', (_name, order) => {
        const speakers = order.split(' ') as Speaker[];
        for (const speaker of speakers) {
            expect(measureSpeaker(speaker, '9.1.6', speakers).momentary).toBeCloseTo(getExpectedLoudness(speaker), 1);
        }
    });

    test.each([44100, 44101, 47952, 48048, 88200, 96000, 176400, 192000])('M, Max M and I are the same at %d Hz', (sampleRate) => {
        for (const speaker of ['L', 'LFE', 'Lss', 'Lrs', 'Lw', 'Ltm'] as const) {
            const { momentary, figures } = measureSpeaker(speaker, '9.1.6', FORMAT_SPEAKERS['9.1.6'], sampleRate);
            [momentary, figures.maxM, figures.integrated].forEach((value) => expect(value).toBeCloseTo(getExpectedLoudness(speaker), 1));
        }
    });

    test('the LFE counts for true peak', () => {
        expect(measureSpeaker('LFE', '5.1', FORMAT_SPEAKERS['5.1']).figures.truePeak).toBeCloseTo(-23, 1);
    });
});

describe.each([44100, 48000, 192000])('K-weighting at %d Hz', (sampleRate) => {
    test.each([[25, -10.393], [100, -1.133], [2000, 3.071], [10000, 4.042]])('%d Hz gains %d dB', (frequencyHz, gainDb) => {
        const fixture = new LoudnessFixture(createSession([{ format: 'stereo' }], { sampleRate }));
        const tone = createTone(frequencyHz, -20);
        fixture.play({ master: { L: tone, R: tone } }, 0, 0.6);
        expectWithin(fixture.getReading().momentary, -20.691 + gainDb, 0.05);
    });
});

test.each([
    ['channels flagged as silent', {}],
    ['unflagged zeros', { L: silence, R: silence }],
])('a tone followed by %s reaches exactly -Infinity', (_name, master) => {
    const fixture = new LoudnessFixture();
    fixture.playTone(0, 0, 1);
    fixture.play({ master }, 1, 1.6);
    expect(fixture.getReading().momentary).toBe(-Infinity);
    fixture.play({ master }, 1.6, 4.2);
    expect(fixture.getReading().shortTerm).toBe(-Infinity);
});

test.each([1, 7, 441, 2048])('frames of %d samples give the figures of 480-sample frames', (frameSampleCount) => {
    const [actual, expected] = [frameSampleCount, 480].map((count) => {
        const fixture = new LoudnessFixture(createSession([{ format: 'LCR' }]));
        fixture.play({ master: { L: createNoise(1, -3), R: createNoise(2, -9), C: TONE } }, 0, 0.77, { frameSampleCount: count });
        return fixture.getFigures();
    });
    expect(actual).toEqual({ ...expected, integrated: expect.closeTo(expected.integrated, 5) });
});

describe('the 5.1 fold-down', () => {
    function measureFoldDown(format: Format, master: object) {
        const fixture = new LoudnessFixture(createSession([{ format }]));
        fixture.configure({ hasFoldDown: true });
        fixture.play({ master }, 0, 0.5, { frameSampleCount: 1024 });
        return fixture.loudness.getFoldDownFigures();
    }

    test.each([
        ['C', -26], ['Lw', -26], ['Rtf', -26], ['Lss', -24.5], ['Rrs', -24.5], ['Ltm', -24.5], ['Rtr', -24.5], ['LFE', -Infinity],
    ])('%s takes the weight of its 5.1 channel and reads %d', (speaker, expected) => {
        expect(measureFoldDown('9.1.6', { [speaker]: TONE }).integrated).toBeCloseTo(expected, 1);
    });

    test('channels add as signals, not as powers', () => {
        const figures = measureFoldDown('7.1.4', { L: TONE, Ltf: TONE });
        expect(figures.integrated).toBeCloseTo(-26 + 6.02, 1);
        expect(figures.truePeak).toBeCloseTo(-23 + 6.02, 1);
    });

    test('a 5.1 master has none', () => {
        expect(measureFoldDown('5.1', { L: TONE })).toBeNull();
    });
});
