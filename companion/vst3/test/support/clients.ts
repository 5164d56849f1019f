import type { Source } from '@/stream/session';
import { getExpectedSample } from '../../../../test/protocol/programme';
import { registerCleanUp } from '../../../../test/support/cleanUp';
import { RecordingClient, type RecordedFrame } from './RecordingClient';
import { TestHost, type TrackOptions } from './TestHost';

/** Starts a client that is stopped when the test ends. */
export function startClient(...args: ConstructorParameters<typeof RecordingClient>) {
    const client = new RecordingClient(...args);
    registerCleanUp(() => client.stop());
    client.start();
    return client;
}

/** Adds a master to `host`, which is not yet processing, and connects a client to it. */
export async function connectToMaster(masterOptions: TrackOptions = {}, host = new TestHost()) {
    await host.addMaster(masterOptions);
    const client = startClient(await host.waitForAddress());
    return { host, client, session: await client.waitForSources('Master') };
}

type GetSample = (source: Source, channel: number, position: number) => number;

/** What a track of the test host plays by default. */
const getRampSample: GetSample = (_source, channel, position) => getExpectedSample(channel, position);

export function countWrongSamples(frames: RecordedFrame[], getSample = getRampSample) {
    let wrongCount = 0;
    for (const { session, position, channels } of frames) {
        for (const source of session.sources) {
            for (let channel = 0; channel < source.speakers.length; channel++) {
                const samples = channels[source.firstChannel + channel];
                wrongCount += samples.filter((sample, offset) => sample !== getSample(source, channel, position + offset)).length;
            }
        }
    }
    return wrongCount;
}
