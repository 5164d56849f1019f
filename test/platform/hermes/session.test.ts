import path from 'node:path';
import { amplitudeToDb } from '@/dsp/decibels';
import { encodeControl } from '@/stream/wire/control';
import { encodeAudioFrame, encodeSession } from '../../../companion/cli/wire/encoder';
import { kernels } from '../../support/kernels';
import { createSession, playSignals } from '../../support/sessions';
import { createTone } from '../../support/signals';
import { runOnHermes } from './runOnHermes';

const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');

describe('on Hermes, with a 1 kHz tone at -23 dBFS on L and R', () => {
    let result;

    beforeAll(async () => {
        const session = createSession([{ format: '7.1.4', label: 'Début 🎬' }]);
        const accepted = encodeControl({ type: 'accepted', senderId: session.senderId, streamId: 'stream', sequence: 0 });
        const tone = createTone(1000, -23);
        const audio = [];
        const recorder = { processFrame: (frame) => audio.push(toBase64(encodeAudioFrame(kernels, frame, frame.position))) };
        playSignals(recorder, session, { master: { L: tone, R: tone } });

        const input = { handshake: [accepted, encodeSession(session)].map(toBase64), audio };
        result = JSON.parse(await runOnHermes(path.join(__dirname, 'session.hermes.ts'), input));
    }, 300_000);

    test('the demo plays', () => {
        expect(result.demoFormat).toBe('7.1.4');
    });

    test('the sender takes over, and its label is decoded', () => {
        expect(result.liveLabel).toBe('Début 🎬');
    });

    test('the master reads -23 LUFS and -23 dBTP', () => {
        expect(result.figures).toMatchObject({ integrated: expect.closeTo(-23, 1), truePeak: expect.closeTo(-23, 1) });
    });

    test('all thirteen modules draw', () => {
        expect(result.drawnModules).toHaveLength(13);
    });

    test('Listen plays the tone at its own level', () => {
        expect(amplitudeToDb(result.listenPeak / 32768)).toBeCloseTo(-23, 1);
    });

    test('a saved layout survives a relaunch', () => {
        expect(result.layoutNames).toContain('Régie 🎬');
    });
});
