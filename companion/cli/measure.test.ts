import { dirname } from 'node:path';
import { registerCleanUp } from '../../test/support/cleanUp';
import { startCommand } from '../../test/support/commandProcess';
import { kernels } from '../../test/support/kernels';
import { createTone, silence } from '../../test/support/signals';
import { encodeWav, writeTemporaryFile } from '../../test/support/wavFiles';
import { AudioInput } from './audio/AudioInput';
import { measureInput } from './measureInput';

const TONE = createTone(1000, -23);

async function measureWav(options) {
    const input = await AudioInput.open(writeTemporaryFile(encodeWav({ seconds: 0.5, ...options })));
    registerCleanUp(input.source.close);
    return measureInput(kernels, input, input.getLayout());
}

test.each([['back', 4, -26.0], ['side', 6, -24.5]])('a tone on the %s pair of a 7.1 file has its BS.1770 weight', async (_, channel, expected) => {
    const { figures } = await measureWav({ signals: Array(8).fill(silence).with(channel, TONE), channelMask: 0x63f });
    expect(figures.integrated).toBeCloseTo(expected, 1);
});

test('a float file above full scale is measured unclipped', async () => {
    expect(await measureWav({ signals: [createTone(1000, 4)], bitCount: 32, isFloat: true })).toMatchObject({
        figures: { integrated: expect.closeTo(1, 1), truePeak: expect.closeTo(4, 1), isClipped: false },
        overDb: expect.closeTo(4, 3),
    });
});

test('a peak in the last sample counts', async () => {
    const { figures } = await measureWav({ signals: [(seconds) => (Math.round(seconds * 48000) === 26399 ? 0.5 : 0)], seconds: 0.55 });
    expect(figures.truePeak).toBeCloseTo(-6.02, 1);
});

test.each([[NaN, /near 0.3 s is not a number/], [-Infinity, /near 0.3 s is infinite/]])('a sample of %f is refused', async (value, expectedMessage) => {
    const signals = [(seconds) => (seconds === 0.3 ? value : TONE(seconds))];
    await expect(measureWav({ signals, bitCount: 32, isFloat: true })).rejects.toThrow(expectedMessage);
});

test('the command prints one line of JSON for a path relative to where npm was run', async () => {
    const path = writeTemporaryFile(encodeWav({ signals: [TONE, TONE], seconds: 0.5 }));
    const command = startCommand('companion/cli/measure.ts', ['mix.wav', '--json'], { INIT_CWD: dirname(path) });
    const level = expect.closeTo(-23, 1);

    expect(await command.exitCode).toBe(0);
    expect(command.output).toEqual({ stdout: expect.stringMatching(/^.*\n$/), stderr: '' });
    expect(JSON.parse(command.output.stdout)).toEqual({ format: 'stereo', integrated: level, lra: 0, maxM: level, maxS: null, truePeak: level });
});

test('a file shorter than a window is not reported as silent', async () => {
    const command = startCommand('companion/cli/measure.ts', [writeTemporaryFile(encodeWav({ signals: [TONE, TONE], seconds: 0.5 }))]);
    await command.exitCode;
    expect(command.output.stdout.split('\n')).toEqual([
        'mix.wav: stereo, 48000 Hz, 0.5 s',
        'Integrated      −23.0 LUFS',
        'Loudness range      — (needs 3 s of audio)',
        'Max momentary   −23.0 LUFS',
        'Max short-term      — (needs 3 s of audio)',
        'True peak       −23.0 dBTP',
        '',
    ]);
});

test('the command fails with one line, free of control characters, for a missing file', async () => {
    const command = startCommand('companion/cli/measure.ts', ['\u001b[2Jmissing.wav']);
    expect(await command.exitCode).toBe(1);
    expect(command.output).toEqual({ stdout: '', stderr: expect.stringMatching(/^\ufffd\[2Jmissing.wav: There is no such file.*\n$/) });
});
