import { formatTimecode, getSecondPosition, getTimecodeSecond } from './timecode';

const RATES = {
    '23.976': { numerator: 24000, denominator: 1001, dropFrame: false },
    '24': { numerator: 24, denominator: 1, dropFrame: false },
    '25': { numerator: 25, denominator: 1, dropFrame: false },
    '29.97': { numerator: 30000, denominator: 1001, dropFrame: false },
    '29.97 drop': { numerator: 30000, denominator: 1001, dropFrame: true },
    '30': { numerator: 30, denominator: 1, dropFrame: false },
    '50': { numerator: 50, denominator: 1, dropFrame: false },
    '59.94': { numerator: 60000, denominator: 1001, dropFrame: false },
    '59.94 drop': { numerator: 60000, denominator: 1001, dropFrame: true },
    '60': { numerator: 60, denominator: 1, dropFrame: false },
};

type RateName = keyof typeof RATES;

function createClock(rate: RateName, { sampleRate = 48000, startOffset = 0 } = {}) {
    return { frameRate: RATES[rate], sampleRate, startOffset };
}

/** The timecode of the sample nearest to the start of `frame`. */
function formatFrame(rate: RateName, frame: number, sampleRate = 48000) {
    const { numerator, denominator } = RATES[rate];
    return formatTimecode(Math.round(frame * sampleRate * denominator / numerator), createClock(rate, { sampleRate }));
}

describe('formatTimecode', () => {
    it.each<[RateName, number]>([
        ['23.976', 3603.6], ['24', 3600], ['25', 3600], ['29.97', 3603.6], ['30', 3600], ['50', 3600], ['59.94', 3603.6], ['60', 3600],
    ])('at %s reaches one hour after %d s', (rate, seconds) => {
        expect(formatTimecode(Math.round(seconds * 48000), createClock(rate))).toBe('01:00:00:00');
    });

    it.each<[RateName, number, string]>([
        ['29.97 drop', 1799, '00:00:59;29'],
        ['29.97 drop', 1800, '00:01:00;02'],
        ['29.97 drop', 17981, '00:09:59;29'],
        ['29.97 drop', 17982, '00:10:00;00'],
        ['29.97 drop', 107892, '01:00:00;00'],
        ['59.94 drop', 3599, '00:00:59;59'],
        ['59.94 drop', 3600, '00:01:00;04'],
        ['59.94 drop', 35964, '00:10:00;00'],
    ])('at %s labels frame %d as %s', (rate, frame, expected) => {
        expect(formatFrame(rate, frame)).toBe(expected);
    });

    describe.each<[RateName, number, string]>([
        ['23.976', 24 * 86400, '23:59:59:23'],
        ['24', 24 * 86400, '23:59:59:23'],
        ['25', 25 * 86400, '23:59:59:24'],
        ['29.97', 30 * 86400, '23:59:59:29'],
        ['29.97 drop', 2589408, '23:59:59;29'],
        ['30', 30 * 86400, '23:59:59:29'],
        ['50', 50 * 86400, '23:59:59:49'],
        ['59.94', 60 * 86400, '23:59:59:59'],
        ['59.94 drop', 2 * 2589408, '23:59:59;59'],
        ['60', 60 * 86400, '23:59:59:59'],
    ])('at %s', (rate, framesPerDay, lastFrame) => {
        it('shows pre-roll as the end of the previous day', () => {
            expect(formatTimecode(-1, createClock(rate))).toBe(lastFrame);
        });

        it('wraps at midnight', () => {
            expect(formatFrame(rate, framesPerDay - 1)).toBe(lastFrame);
            expect(formatFrame(rate, framesPerDay)).toMatch(/^00:00:00[:;]00$/);
        });

        it('labels each frame from its nearest sample at 44.1 kHz', () => {
            const frames = Array.from({ length: 24 }, (_value, frame) => frame);
            expect(frames.map((frame) => Number(formatFrame(rate, frame, 44100).slice(-2)))).toEqual(frames);
        });
    });

    it('adds the start offset', () => {
        expect(formatTimecode(-2 * 96000, createClock('25', { sampleRate: 96000, startOffset: 36000 * 96000 }))).toBe('09:59:58:00');
    });
});

describe('getSecondPosition', () => {
    it.each(Object.keys(RATES) as RateName[])('at %s finds the first sample of a timecode second', (rate) => {
        const clock = createClock(rate, { startOffset: 12345 });
        for (const second of [-601, -60, -1, 0, 59, 60, 61, 600, 660, 86399, 90000]) {
            const position = getSecondPosition(second, clock);
            expect([getTimecodeSecond(position - 1, clock), getTimecodeSecond(position, clock)]).toEqual([second - 1, second]);
        }
    });
});
