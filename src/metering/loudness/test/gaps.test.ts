import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';

let fixture: LoudnessFixture;

beforeEach(() => {
    fixture = new LoudnessFixture();
});

function loseSeconds(seconds: number, isPlaying = true) {
    return { lostSampleCount: seconds * 48000, isPlaying };
}

function listGapSeconds(fromSecond: number, toSecond: number) {
    return Array.from({ length: toSecond - fromSecond }, (_value, index) => fromSecond + index)
        .filter((second) => fixture.loudness.getHistoryColumn('master', 10 * second, 10 * second + 10).hasGap);
}

describe('30 s lost during playback', () => {
    beforeEach(() => {
        fixture.playTone(-23, 0, 2);
        fixture.playTone(-23, 32, 34, loseSeconds(30));
    });

    test('is one gap, not an unplayed stretch', () => {
        expect(fixture.getFigures()).toMatchObject({ gapCount: 1, gapSeconds: 30, unplayedSeconds: 0, measuredSeconds: 4 });
    });

    test('is spanned by no window', () => {
        expect(fixture.getFigures()).toMatchObject({ integrated: expect.closeTo(-23, 1), maxS: -Infinity });
    });

    test('splits in two when its middle is replayed', () => {
        fixture.playTone(-23, 10, 12);
        expect(fixture.getFigures()).toMatchObject({ gapCount: 2, gapSeconds: 28 });
    });

    test('is healed by playing it again', () => {
        fixture.playTone(-23, 1.5, 32.5);
        expect(fixture.getFigures()).toMatchObject({ gapCount: 0, gapSeconds: 0, measuredSeconds: 34 });
    });

    test('keeps the records that a replay covers only in part', () => {
        fixture.playTone(-23, 2.05, 31.95);
        fixture.play({}, 31.95, 32, { isPlaying: false });
        expect(fixture.getFigures()).toMatchObject({ gapCount: 2, gapSeconds: 0.2 });
    });

    test('does not count outside the in and out points', () => {
        fixture.configure({ inRecord: 320 });
        expect(fixture.getFigures().gapCount).toBe(0);
    });
});

test('a single lost sample is a gap of one record', () => {
    fixture.playTone(-23, 0, 0.55);
    fixture.playTone(-23, 0.55 + 1 / 48000, 1, { lostSampleCount: 1 });
    expect(fixture.getFigures()).toMatchObject({ gapCount: 1, gapSeconds: 0.1, unplayedSeconds: 0 });
});

test('audio lost during a replay is a gap that keeps the earlier pass', () => {
    fixture.playTones([-23, 2], [-3, 1], [-23, 2]);
    fixture.playTone(-23, 0, 1);
    fixture.playTone(-23, 4, 5, loseSeconds(3));
    expect(fixture.getFigures()).toMatchObject({ gapSeconds: 3, truePeak: expect.closeTo(-3, 1) });
});

describe('a loss across the end of a loop', () => {
    beforeEach(() => {
        fixture.playTone(-23, 0, 10);
        fixture.playTone(-23, 0, 8);
        fixture.playTone(-23, 2, 3, loseSeconds(4));
    });

    test('marks both sides of the jump, and nothing outside the programme', () => {
        expect(listGapSeconds(-5, 15)).toEqual([0, 1, 8, 9]);
    });

    test('is healed by one more turn of the loop, although that has no pre-roll', () => {
        fixture.playTone(-23, 3, 10);
        fixture.playTone(-23, 0, 3);
        expect(fixture.getFigures().gapCount).toBe(0);
    });
});

test('a loss during which the transport stopped ends where it stopped', () => {
    fixture.playTone(-23, 0, 2);
    fixture.play({}, 4, 4.1, loseSeconds(30, false));
    expect(listGapSeconds(-5, 40)).toEqual([2, 3]);
});

test('a loss during which the transport returned to the start still marks the programme\'s end', () => {
    fixture.playTone(-23, 0, 2);
    fixture.play({}, 0, 0.1, loseSeconds(30, false));
    expect(listGapSeconds(-5, 40)).toEqual([2]);
});

test('a loss with the transport stopped is no gap', () => {
    fixture.playTone(-23, 0, 2);
    fixture.play({}, 2, 2.1, { isPlaying: false });
    fixture.play({}, 2, 2.1, loseSeconds(30, false));
    expect(fixture.getFigures().gapCount).toBe(0);
});

test('a loss during which the transport started and stopped again is a gap between the two positions', () => {
    fixture.playTone(-23, 0, 2);
    fixture.play({}, 2, 2.1, { isPlaying: false });
    fixture.play({}, 5, 5.1, loseSeconds(30, false));
    expect(listGapSeconds(-5, 40)).toEqual([2, 3, 4]);
});

describe('in a programme that starts and ends inside a record', () => {
    test('a loss of its end is healed by playing it again', () => {
        fixture.playTone(-23, 0.05, 2);
        fixture.play({}, 4.05, 4.15, loseSeconds(30, false));
        fixture.playTone(-23, 0.05, 4.05);
        fixture.play({}, 4.05, 4.15, { isPlaying: false });
        expect(fixture.getFigures()).toMatchObject({ gapCount: 0, unplayedSeconds: 0, measuredSeconds: 3.9 });
    });

    test('a loss of its start is healed by playing it again', () => {
        fixture.play({}, 0.05, 0.15, { isPlaying: false });
        fixture.playTone(-23, 2, 4.05, loseSeconds(30));
        fixture.playTone(-23, 0.05, 4.05);
        expect(fixture.getFigures()).toMatchObject({ gapCount: 0, unplayedSeconds: 0, measuredSeconds: 3.9 });
    });
});

test('a loss while paused is no gap', () => {
    fixture.playTone(-23, 0, 1);
    fixture.configure({ isPaused: true });
    fixture.playTone(-23, 31, 32, loseSeconds(30));
    expect(fixture.getFigures().gapCount).toBe(0);
});

test('in continuous mode a loss is a gap that takes its own time', () => {
    fixture.configure({ mode: 'continuous' });
    fixture.playTone(-23, 0, 1, { isPlaying: false });
    fixture.playTone(-23, 0, 1, loseSeconds(2, false));
    expect(listGapSeconds(0, 5)).toEqual([1, 2]);
});

test('a loss of years is recorded at once', () => {
    fixture.playTone(-23, 0, 1);
    fixture.playTone(-23, 1e9 + 1, 1e9 + 2, loseSeconds(1e9));
    expect(fixture.getFigures()).toMatchObject({ gapSeconds: 1e9, measuredSeconds: 2 });
});
