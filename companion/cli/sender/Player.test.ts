import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { registerCleanUp } from '../../../test/support/cleanUp';
import { kernels } from '../../../test/support/kernels';
import { createSession } from '../../../test/support/sessions';
import { encodeBextChunk, encodeWav, writeTemporaryFile } from '../../../test/support/wavFiles';
import { parseSendArguments } from './options';
import { Player } from './Player';
import { openTracks } from './tracks';

const ONE_HOUR = 172800000;

/** A file of constant samples. */
function writeFile({ sampleCount = 1000, startTime = undefined, sampleRate = 48000, channelCount = 1 } = {}) {
    const extraChunks = startTime === undefined ? [] : [encodeBextChunk(startTime)];
    const signals = Array(channelCount).fill(() => 0.5);
    return writeTemporaryFile(encodeWav({ signals, seconds: sampleCount / sampleRate, sampleRate, extraChunks }));
}

async function openArguments(...args) {
    const tracks = await openTracks(parseSendArguments(args));
    tracks.forEach(({ input }) => registerCleanUp(input.source.close));
    return tracks;
}

/** Plays one pass, and returns for each mono track the position of its first non-zero sample and their count. */
async function findAudibleSpans(tracks) {
    const positions = tracks.map(() => []);
    for await (const frame of new Player(kernels, createSession(tracks.map(({ source }) => source)), tracks).readFrames()) {
        positions.forEach((list, channel) => {
            const samples = kernels.pcm.subarray(channel * PCM_STRIDE, channel * PCM_STRIDE + frame.sampleCount);
            samples.forEach((sample, offset) => sample !== 0 && list.push(frame.position + offset));
        });
    }
    return positions.map((list) => ({ start: list[0], count: list.length }));
}

test.each([
    ['starts later and ends earlier', { startTime: ONE_HOUR + 500, sampleCount: 100 }, 500],
    ['starts earlier and ends later', { startTime: ONE_HOUR - 701, sampleCount: 3000 }, -701],
    ['has no start time', { sampleCount: 1441 }, 0],
])('a stem that %s is lined up to the sample', async (_, stemOptions, expectedStart) => {
    const tracks = await openArguments(writeFile({ startTime: ONE_HOUR }), '--stem', `FX=${writeFile(stemOptions)}`);
    expect(await findAudibleSpans(tracks)).toEqual([{ start: 0, count: 1000 }, { start: expectedStart, count: stemOptions.sampleCount }]);
});

test('a stem that never overlaps the master is refused', async () => {
    await expect(openArguments(writeFile({ startTime: ONE_HOUR }), '--stem', `FX=${writeFile({ startTime: 0 })}`))
        .rejects.toThrow(/start time is 00:00:00 and the master's is 01:00:00.*--ignore-start-times/);
});

test('--ignore-start-times starts a stem with the master', async () => {
    const tracks = await openArguments(writeFile({ startTime: ONE_HOUR }), '--stem', `FX=${writeFile({ startTime: 0 })}`, '--ignore-start-times');
    expect(await findAudibleSpans(tracks)).toEqual([{ start: 0, count: 1000 }, { start: 0, count: 1000 }]);
});

test('a stem at another sample rate is refused', async () => {
    await expect(openArguments(writeFile(), '--stem', `FX=${writeFile({ sampleRate: 44100 })}`))
        .rejects.toThrow("Its sample rate is 44100 Hz, but the master's is 48000 Hz.");
});

test('a session of more than 256 channels is refused', async () => {
    const path = writeFile({ channelCount: 6 });
    const stemArguments = Array.from({ length: 42 }, (_, index) => `--stem=${index}=${path}`);
    await expect(openArguments(path, ...stemArguments)).rejects.toThrow('limit of 256 channels');
});

test("the master's channel list applies to stems like it that have none of their own", async () => {
    const path = writeFile({ channelCount: 3 });
    const stemArguments = [`--stem=DX=${path}`, `--stem=FX=${path}`, `--stem=VO=${writeFile()}`];
    const tracks = await openArguments(path, ...stemArguments, '--channels', 'L,C,R', '--channels', 'fx=C,L,R');
    expect(tracks.map(({ source }) => source.speakers.join())).toEqual(['L,C,R', 'L,C,R', 'C,L,R', 'M']);
});

test('a source keeps its id only for the same file', async () => {
    const path = writeFile();
    const [[first], [again], [other]] = await Promise.all([path, path, writeFile()].map((master) => openArguments(master)));
    expect(again.source.id).toBe(first.source.id);
    expect(other.source.id).not.toBe(first.source.id);
});

test('the master has a new id when a stem moves', async () => {
    const args = [writeFile({ startTime: ONE_HOUR }), '--stem', `FX=${writeFile({ startTime: ONE_HOUR + 500 })}`];
    const [[aligned], [unaligned]] = await Promise.all([openArguments(...args), openArguments(...args, '--ignore-start-times')]);
    expect(unaligned.source.id).not.toBe(aligned.source.id);
});

test('the master has a new id when a raw file is read in another encoding', async () => {
    const args = [writeTemporaryFile(Buffer.alloc(600), 'mix.raw'), '--rate', '48000', '--channels', 'M', '--encoding'];
    const [[first], [second]] = await Promise.all([openArguments(...args, 's16le'), openArguments(...args, 's24le')]);
    expect(second.source.id).not.toBe(first.source.id);
});

test('a stem keeps its id when its file is replaced', async () => {
    const master = writeFile();
    const [[, first], [, second]] = await Promise.all([writeFile(), writeFile()].map((stem) => openArguments(master, `--stem=FX=${stem}`)));
    expect(second.source.id).toBe(first.source.id);
});
