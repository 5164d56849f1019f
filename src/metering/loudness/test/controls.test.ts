import { expectWithin } from '../../../../test/support/expectWithin';
import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';

let fixture: LoudnessFixture;

beforeEach(() => {
    fixture = new LoudnessFixture();
});

test('with the transport stopped the meters move and nothing is written', () => {
    fixture.playTone(-23, 5, 6, { isPlaying: false });
    expect(fixture.getReading()).toMatchObject({ momentary: expect.closeTo(-23, 1), recordState: 'stopped', playheadRecord: 50 });
    expect(fixture.loudness.getExtent('master')).toBeNull();
});

describe('continuous mode', () => {
    beforeEach(() => fixture.configure({ mode: 'continuous' }));

    test('accumulates a replay like a classic meter', () => {
        fixture.playTones([-23, 20], [-13, 20], [-23, 20]);
        fixture.playTone(-23, 19, 41);
        expectWithin(fixture.getFigures().integrated, -17.9, 0.1);
    });

    test('records from 0 with the transport stopped', () => {
        fixture.playTone(-23, 3600, 3602, { isPlaying: false });
        expect(fixture.getReading()).toMatchObject({ recordState: 'recording', playheadRecord: 20 });
        expect(fixture.loudness.getExtent('master')).toEqual({ start: 0, end: 20 });
    });

    test('starts from 0 again after a reset', () => {
        fixture.playTone(-23, 0, 2);
        fixture.loudness.reset();
        fixture.playTone(-23, 2, 3);
        expect(fixture.loudness.getExtent('master')).toEqual({ start: 0, end: 10 });
    });

    test('keeps a record apart from that of timecode mode', () => {
        fixture.playTone(-30, 0, 1);
        fixture.configure({ mode: 'timecode' });
        fixture.playTone(-20, 1, 3);
        expect(fixture.getFigures()).toMatchObject({ integrated: expect.closeTo(-20, 1), measuredSeconds: 2 });
        fixture.configure({ mode: 'continuous' });
        expect(fixture.getFigures()).toMatchObject({ integrated: expect.closeTo(-30, 1), measuredSeconds: 1 });
    });
});

describe.each(['timecode', 'continuous'] as const)('in %s mode', (mode) => {
    beforeEach(() => fixture.configure({ mode }));

    test('Pause holds the figures while M moves', () => {
        fixture.playTone(-23, 0, 1.03);
        const figures = fixture.getFigures();
        fixture.configure({ isPaused: true });
        fixture.playTone(-3, 1.03, 2);
        expect(fixture.getReading()).toMatchObject({ momentary: expect.closeTo(-3, 1), recordState: 'paused', figures });
    });

    test('no figure includes what was played while paused', () => {
        fixture.playTone(-23, 0, 1.03);
        fixture.configure({ isPaused: true });
        fixture.playTone(-13, 1.03, 2.07);
        fixture.configure({ isPaused: false });
        fixture.playTone(-23, 2.07, 3);
        const level = expect.closeTo(-23, 1);
        expect(fixture.getFigures()).toMatchObject({ integrated: level, maxM: level, truePeak: level });
    });

    test('no figure includes what was played before a reset', () => {
        fixture.playTone(-13, 0, 4.03);
        fixture.loudness.reset();
        fixture.playTone(-23, 4.03, 8);
        const level = expect.closeTo(-23, 1);
        expect(fixture.getFigures()).toMatchObject({ integrated: level, maxM: level, maxS: level, truePeak: level, unplayedSeconds: 0 });
    });

    test('Reset works while paused', () => {
        fixture.playTone(-23, 0, 1);
        fixture.configure({ isPaused: true });
        fixture.loudness.reset();
        expect(fixture.getReading()).toMatchObject({ recordState: 'paused', figures: { integrated: -Infinity, truePeak: -Infinity } });
    });

    test('undoing a reset restores the record, with what was played since', () => {
        fixture.playTone(-13, 0, 2.03);
        fixture.loudness.reset();
        fixture.playTone(-23, 2.03, 4);
        fixture.loudness.undoReset();
        fixture.playTone(-23, 4, 5);
        expect(fixture.getFigures()).toMatchObject({ maxM: expect.closeTo(-13, 1), measuredSeconds: 5, unplayedSeconds: 0 });
    });
});

test('a second reset with nothing recorded between can still be undone', () => {
    fixture.playTone(-23, 0, 1);
    fixture.loudness.reset();
    fixture.loudness.reset();
    fixture.loudness.undoReset();
    expect(fixture.getFigures().measuredSeconds).toBe(1);
});

test.each([[599, 0], [600, 10]])('after %d s more of recording, an undo leaves the programme starting at record %d', (seconds, start) => {
    fixture.playTone(-23, 0, 1);
    fixture.loudness.reset();
    fixture.play({}, 1, 1 + seconds, { frameSampleCount: 2048 });
    fixture.loudness.undoReset();
    expect(fixture.loudness.getExtent('master').start).toBe(start);
});
