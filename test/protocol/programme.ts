// What every sender under test plays: a 5.1 master on channels 0 to 5, and a stereo stem on channels 6 and 7.
import type { Signal } from '../support/signals';

export const SAMPLE_RATE = 48000;
export const CHANNEL_COUNT = 8;
export const STEM_LABEL = 'Unreleased Dialogue';

/** A 24-bit ramp that repeats every second and differs on each channel, so that any lost or misplaced sample shows. */
export function getExpectedSample(channel: number, position: number) {
    return (((position % SAMPLE_RATE) * 173 + channel * 1000003) % 16777216 - 8388608) / 8388608;
}

function createChannelSignal(channel: number): Signal {
    return (seconds) => getExpectedSample(channel, Math.round(seconds * SAMPLE_RATE));
}

export const MASTER_SIGNALS = [0, 1, 2, 3, 4, 5].map(createChannelSignal);
export const STEM_SIGNALS = [6, 7].map(createChannelSignal);
