import { expectWithin } from '../../../../test/support/expectWithin';
import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { HISTOGRAM_BIN_LU, HISTOGRAM_FLOOR_LUFS } from '../types';

let fixture: LoudnessFixture;

beforeEach(() => {
    fixture = new LoudnessFixture();
});

describe('gates', () => {
    test.each([[-32.6, -22.8], [-32.9, -20]])('60 s at -20 then 60 s at %d reads %d', (level, expected) => {
        fixture.playTones([-20, 60], [level, 60]);
        expectWithin(fixture.getFigures().integrated, expected, 0.1);
    });

    test('4 s at -80 after 60 s at -1 reads S -80.0, live and in the history', () => {
        fixture.playTones([-1, 60], [-80, 4]);
        expect(fixture.getReading().shortTerm).toBeCloseTo(-80, 1);
        expect(fixture.loudness.getHistoryColumn('master', 639, 640).shortTerm.maximum).toBeCloseTo(-80, 1);
    });

    test('a programme under the absolute gate has no I and no range', () => {
        fixture.playTones([-75, 5]);
        expect(fixture.getFigures()).toMatchObject({ integrated: -Infinity, lra: 0 });
    });

    test('digital silence reads -Infinity throughout', () => {
        fixture.play({}, 0, 4);
        expect(fixture.getFigures()).toMatchObject({ integrated: -Infinity, maxM: -Infinity, maxS: -Infinity, truePeak: -Infinity });
    });
});

describe('the ends of a programme', () => {
    test('partly played records count for true peak, not for I, and are no gap', () => {
        fixture.playTone(-3, 0.01, 0.02);
        fixture.playTone(-23, 0.02, 2.01);
        fixture.playTone(-6, 2.01, 2.05);
        expect(fixture.loudness.listOvers('master', -10, 10)).toMatchObject([{ record: 0 }, { record: 20 }]);
        expect(fixture.getFigures()).toMatchObject({ integrated: expect.closeTo(-23, 1), gapCount: 0, unplayedSeconds: 0 });
    });

    test.each([0.05, 0.059])('a Max M window that ends %d s into the last record counts', (seconds) => {
        fixture.playTones([-Infinity, 1 + seconds], [-23, 0.4]);
        expectWithin(fixture.getFigures().maxM, -23, 0.1);
    });

    test('pre-roll below zero is recorded', () => {
        fixture.playTone(-23, -2.05, 2);
        expect(fixture.loudness.getExtent('master')).toEqual({ start: -21, end: 20 });
        expect(fixture.getFigures()).toMatchObject({ maxS: expect.closeTo(-23, 1), measuredSeconds: 4 });
    });

    test('a position beyond 32 bits is recorded where it belongs', () => {
        fixture.playTone(-23, 100 * 3600, 100 * 3600 + 1);
        expect(fixture.loudness.getExtent('master')).toEqual({ start: 3600000, end: 3600010 });
    });
});

describe('in and out points', () => {
    test('an in point leaves out the line-up tone', () => {
        fixture.playTones([-20, 30], [-24, 30]);
        fixture.configure({ inRecord: 300 });
        const level = expect.closeTo(-24, 1);
        expect(fixture.getFigures()).toMatchObject({ integrated: level, maxM: level, maxS: level, truePeak: level, measuredSeconds: 30 });
    });

    test('an out point leaves out what follows it, even while that is being played', () => {
        fixture.configure({ outRecord: 50 });
        fixture.playTones([-24, 5], [-10, 5]);
        const level = expect.closeTo(-24, 1);
        expect(fixture.getFigures()).toMatchObject({ integrated: level, maxM: level, maxS: level, lra: expect.closeTo(0, 1) });
    });

    test('clearing the points restores the whole programme exactly', () => {
        fixture.playTones([-20, 4], [-30, 4], [-25, 4]);
        const expected = fixture.getFigures();
        fixture.configure({ inRecord: 45, outRecord: 90 });
        expect(fixture.getFigures()).not.toEqual(expected);
        fixture.configure({ inRecord: null, outRecord: null });
        expect(fixture.getFigures()).toEqual(expected);
    });

    test('time between the points that was never played is counted', () => {
        fixture.playTone(-23, 1, 2);
        fixture.configure({ inRecord: 0, outRecord: 50 });
        expect(fixture.getFigures().unplayedSeconds).toBe(4);
    });

    test('points on the programme\'s partly played ends leave nothing unplayed', () => {
        fixture.playTone(-23, 1.05, 2.05);
        fixture.configure({ inRecord: 10, outRecord: 21 });
        expect(fixture.getFigures().unplayedSeconds).toBe(0);
    });
});

describe('history', () => {
    test('a column holds the extremes of its records', () => {
        fixture.playTones([-30, 5], [-20, 5]);
        expect(fixture.loudness.getHistoryColumn('master', 0, 128)).toEqual({
            shortTerm: { minimum: expect.closeTo(-30, 1), maximum: expect.closeTo(-20, 1) },
            truePeak: expect.closeTo(-20, 1),
            hasGap: false,
        });
    });

    test('silence is told apart from the absence of a 3 s window', () => {
        fixture.play({}, 0, 4);
        expect(fixture.loudness.getHistoryColumn('master', 0, 29).shortTerm).toBeNull();
        expect(fixture.loudness.getHistoryColumn('master', 29, 30).shortTerm).toEqual({ minimum: -Infinity, maximum: -Infinity });
    });

    test('the histogram counts each short-term window once', () => {
        fixture.playTones([-23.2, 5]);
        const usedBins = Array.from(fixture.loudness.getHistogram('master')).flatMap((count, bin) => (count > 0 ? [{ bin, count }] : []));
        expect(usedBins).toEqual([{ bin: (-23.5 - HISTOGRAM_FLOOR_LUFS) / HISTOGRAM_BIN_LU, count: 21 }]);
    });

    test('the revision changes on a jump, and not while playback continues', () => {
        fixture.playTone(-23, 0, 1);
        const revision = fixture.loudness.getHistoryRevision();
        fixture.playTone(-23, 1, 2);
        expect(fixture.loudness.getHistoryRevision()).toBe(revision);
        fixture.playTone(-23, 0, 1);
        expect(fixture.loudness.getHistoryRevision()).not.toBe(revision);
    });
});

test('an unknown source answers as an empty programme', () => {
    fixture.playTone(-23, 0, 1);
    expect(fixture.getReading('unknown')).toMatchObject({ momentary: -Infinity, figures: { integrated: -Infinity, unplayedSeconds: 0 } });
    expect(fixture.loudness.getExtent('unknown')).toBeNull();
});
