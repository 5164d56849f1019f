import { connectTablet } from '../../test/faults/fixtures';
import { startCommand } from '../../test/support/commandProcess';
import { createTone } from '../../test/support/signals';
import { encodeBextChunk, encodeSamples, encodeWav, writeTemporaryFile } from '../../test/support/wavFiles';

const TONE = createTone(1000, -23);
const STEREO_TONE = { signals: [TONE, TONE], seconds: 0.6 };

/** Runs the command to its end with a tablet connected, and returns the tablet. */
async function sendToTablet(args, standardInput = Buffer.alloc(0)) {
    const command = startCommand('companion/cli/send.ts', [...args, '--port', '0']);
    command.stdin.end(standardInput);
    const [, port] = await command.waitForOutput(/Sending on 127\.0\.0\.1:(\d+)\n/);
    const tablet = await connectTablet({ host: '127.0.0.1', port: Number(port) });
    expect(await command.exitCode).toBe(0);
    return tablet;
}

test('a master and a stem reach a tablet whole, with their timecode', async () => {
    const master = writeTemporaryFile(encodeWav({ ...STEREO_TONE, extraChunks: [encodeBextChunk(172800000)] }));
    const stem = writeTemporaryFile(encodeWav({ ...STEREO_TONE, signals: [TONE], bitCount: 16 }));
    const tablet = await sendToTablet([master, '--stem', `Dialogue=${stem}`, '--fps', '25']);
    const { session } = tablet.engine;

    expect(session).toMatchObject({
        startOffset: 172800000,
        frameRate: { numerator: 25 },
        sources: [{ role: 'master' }, { label: 'Dialogue' }],
    });
    expect(session.sources.map(({ id }) => tablet.getFigures(id))).toMatchObject([
        { integrated: expect.closeTo(-23, 1), measuredSeconds: 0.6 },
        { integrated: expect.closeTo(-26, 1), measuredSeconds: 0.6 },
    ]);
});

test('raw PCM on standard input reaches a tablet whole', async () => {
    const samples = encodeSamples({ ...STEREO_TONE, bitCount: 32, isFloat: true, sampleRate: 44100 });
    const tablet = await sendToTablet(['-', '--encoding', 'f32le', '--rate', '44100', '--channels', 'l,', 'r'], samples);
    const [master] = tablet.engine.session.sources;

    expect(tablet.getFigures(master.id)).toMatchObject({ integrated: expect.closeTo(-23, 1), measuredSeconds: 0.6 });
});
