import { MAX_SOURCE_CHANNELS, MAX_SOURCES } from '../limits';
import { HandlePool, NO_HANDLE } from '../pool';
import { FIELD_PARTICLE_COUNT, HEIGHT_PARTICLE_COUNT, PARTICLE_STRIDE } from './constants';
import { DirectionSpectrum } from './DirectionSpectrum';
import { PairSpectrum } from './PairSpectrum';
import { ChannelHistory, SourceHistory } from './SourceHistory';

/** Each channel's mean power since the previous reading. A full-scale sine is 1. */
export const fieldPowersOutput: Float64Array = new Float64Array(MAX_SOURCE_CHANNELS);
export const fieldParticlesOutput: Float32Array = new Float32Array(FIELD_PARTICLE_COUNT * PARTICLE_STRIDE);
export const heightParticlesOutput: Float32Array = new Float32Array(HEIGHT_PARTICLE_COUNT * PARTICLE_STRIDE);

// Only the engine on screen has subscribers, so one session's worth of handles is enough.
const pool = new HandlePool(MAX_SOURCES);
const histories: SourceHistory[] = [];
for (let handle: i32 = 0; handle < MAX_SOURCES; handle++) {
    histories.push(new SourceHistory());
}

const pairSpectrum = new PairSpectrum();
const directionSpectrum = new DirectionSpectrum();
/** The partner of a channel that has none. */
const silentChannel = new ChannelHistory();

function addSpeakerPair(first: ChannelHistory, second: ChannelHistory, start: i32): void {
    pairSpectrum.transform(first.samples, second.samples, start);
    directionSpectrum.addSpeaker(pairSpectrum.firstPowers, first.x, first.y, first.z);
    if (second !== silentChannel) {
        directionSpectrum.addSpeaker(pairSpectrum.secondPowers, second.x, second.y, second.z);
    }
}

/** Adds the height speakers or the ear-level speakers to `directionSpectrum`, skipping the silent ones. */
function addSpeakerLayer(source: SourceHistory, isHeightLayer: boolean): void {
    let unpaired = silentChannel;
    for (let index: i32 = 0; index < source.channelCount; index++) {
        const channel = source.channels[index];
        if (!channel.hasDirection || (channel.z > 0) !== isHeightLayer || channel.samplesUntilEmpty <= 0) {
            continue;
        }
        if (unpaired === silentChannel) {
            unpaired = channel;
        } else {
            addSpeakerPair(unpaired, channel, source.writeIndex);
            unpaired = silentChannel;
        }
    }
    if (unpaired !== silentChannel) {
        addSpeakerPair(unpaired, silentChannel, source.writeIndex);
    }
}

export function acquireSoundField(channelCount: i32, sampleRate: f64): i32 {
    const handle: i32 = pool.acquire();
    if (handle !== NO_HANDLE) {
        histories[handle].reset(channelCount, sampleRate);
    }
    return handle;
}

export function releaseSoundField(handle: i32): void {
    pool.release(handle);
}

/** A channel that is given no direction is measured, but makes no particles. */
export function setSoundFieldDirection(handle: i32, channelIndex: i32, x: f64, y: f64, z: f64): void {
    const channel = histories[handle].channels[channelIndex];
    channel.hasDirection = true;
    channel.x = x;
    channel.y = y;
    channel.z = z;
}

export function processSoundField(handle: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    histories[handle].append(firstChannel, offset, sampleCount);
}

/** Fills the three outputs. `seed` must differ between readings, so that each samples other bins. */
export function readSoundField(handle: i32, seed: i32): void {
    const source = histories[handle];
    for (let index: i32 = 0; index < source.channelCount; index++) {
        const channel = source.channels[index];
        fieldPowersOutput[index] = 2 * channel.sumOfSquares / (source.sampleCount as f64);
        channel.sumOfSquares = 0;
    }
    source.sampleCount = 0;

    directionSpectrum.reset(source.sampleRate);
    addSpeakerLayer(source, true);
    directionSpectrum.sampleParticles(heightParticlesOutput, seed);
    addSpeakerLayer(source, false);
    directionSpectrum.sampleParticles(fieldParticlesOutput, seed);
}
