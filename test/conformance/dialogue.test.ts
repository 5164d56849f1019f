import { dbToAmplitude } from '@/dsp/decibels';
import { expectWithin } from '../support/expectWithin';
import { createSampledSignal, LoudnessFixture } from '../support/LoudnessFixture';
import { createSession } from '../support/sessions';
import { convertFile, describeWithFiles } from './manifest';

const SESSION = createSession([{ format: 'mono' }, { id: 'dialogue', format: 'mono' }]);
const MUSIC_SECONDS = 4;

/** The first channel of a recording, as a signal that starts at `startSeconds`. */
function decodeRecording(file: string, gainDb: number, startSeconds: number) {
    const bytes = convertFile(file, '-af', 'pan=mono|c0=c0', '-ar', '48000', '-f', 'f32le', '-');
    const samples = new Float32Array(new Uint8Array(bytes).buffer).map((sample) => sample * dbToAmplitude(gainDb));
    const signal = createSampledSignal(samples);
    return { signal: (seconds: number) => signal(seconds - startSeconds), endSeconds: startSeconds + samples.length / 48000 };
}

describeWithFiles('the dialogue estimate', () => {
    test.each(['real/speech-librispeech-198.ogg', 'real/dialogue-stereo.wav'])('of %s between louder music is its own loudness', (file) => {
        const music = { M: decodeRecording('real/music-vibe-ace.ogg', 9, 0).signal };
        const { signal, endSeconds } = decodeRecording(file, 0, MUSIC_SECONDS);
        const fixture = new LoudnessFixture(SESSION);
        fixture.configure({ dialogueSourceId: 'dialogue' });
        fixture.play({ master: music }, 0, MUSIC_SECONDS);
        fixture.play({ master: { M: signal }, dialogue: { M: signal } }, MUSIC_SECONDS, endSeconds);
        fixture.play({ master: music }, endSeconds, endSeconds + MUSIC_SECONDS);

        const speechLoudness = fixture.getFigures('dialogue').integrated;
        expect(fixture.getFigures('master').integrated).toBeGreaterThan(speechLoudness + 3);
        expectWithin(fixture.loudness.getDialogueEstimate('master').loudness, speechLoudness, 0.5);
    });
});
