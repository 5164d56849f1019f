import { expectWithin } from '../../../../test/support/expectWithin';
import { createStereoTone, LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { createSession } from '../../../../test/support/sessions';

const SESSION = createSession([{ format: 'stereo' }, { id: 'dialogue', format: 'stereo' }]);
const SPEECH = { master: createStereoTone(-27), dialogue: createStereoTone(-30) };

let fixture: LoudnessFixture;

beforeEach(() => {
    fixture = new LoudnessFixture(SESSION);
    fixture.configure({ dialogueSourceId: 'dialogue' });
});

/** Three 2 s phrases with the master at -27, each followed by 2 s with the master at -18. */
function playPhrases(fromSeconds: number, roomTone = {}) {
    for (let start = fromSeconds; start < fromSeconds + 11; start += 4) {
        fixture.play(SPEECH, start, start + 2);
        fixture.play({ master: createStereoTone(-18), dialogue: roomTone }, start + 2, start + 4);
    }
}

function getEstimate() {
    return fixture.loudness.getDialogueEstimate('master');
}

test.each([0, 0.013, 0.05, 0.097])('only the master\'s blocks inside phrases count, with phrases %d s into a record', (fromSeconds) => {
    playPhrases(fromSeconds);
    expectWithin(getEstimate().loudness, -27, 0.1);
});

test('the share is the time in phrases', () => {
    playPhrases(0);
    expectWithin(getEstimate().share, 0.5, 0.02);
});

test('room tone is not dialogue', () => {
    playPhrases(0, createStereoTone(-58));
    expectWithin(getEstimate().loudness, -27, 0.1);
});

test('short pauses between words belong to their phrase', () => {
    for (let start = 0; start < 5; start += 0.5) {
        fixture.play(SPEECH, start, start + 0.3);
        fixture.play({ master: SPEECH.master }, start + 0.3, start + 0.5);
    }
    expect(getEstimate()).toMatchObject({ loudness: expect.closeTo(-27, 1), share: 4.8 / 5 });
});

test('a stem marked after playback keys what is already stored', () => {
    fixture.configure({ dialogueSourceId: null });
    playPhrases(0);
    fixture.configure({ dialogueSourceId: 'dialogue' });
    expectWithin(getEstimate().loudness, -27, 0.1);
});

test('a replay replaces the estimate', () => {
    playPhrases(0);
    getEstimate();
    fixture.playTone(-24, -1, 13);
    expect(getEstimate()).toEqual({ loudness: expect.closeTo(-24, 1), share: 1, unkeyedSeconds: 0 });
});

test('the in point applies', () => {
    fixture.playTones([-20, 3], [-27, 3]);
    fixture.configure({ inRecord: 30 });
    expect(getEstimate().loudness).toBeCloseTo(-27, 1);
});

test('a silent dialogue stem gives no loudness', () => {
    fixture.play({ master: SPEECH.master }, 0, 2);
    expect(getEstimate()).toEqual({ loudness: -Infinity, share: 0, unkeyedSeconds: 0 });
});

test('programme that the dialogue stem missed is reported', () => {
    fixture.session = createSession([{ format: 'stereo' }]);
    fixture.play(SPEECH, 0, 2);
    fixture.session = SESSION;
    fixture.play(SPEECH, 2, 3);
    expect(getEstimate().unkeyedSeconds).toBe(2);
});

test.each([null, 'absent'])('there is no estimate when the dialogue source is %s', (dialogueSourceId) => {
    fixture.play(SPEECH, 0, 1);
    fixture.configure({ dialogueSourceId });
    expect(getEstimate()).toBeNull();
});
