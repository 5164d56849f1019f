import { MAX_CHANNELS, PCM_STRIDE } from './limits';

/**
 * Planar samples of the frame being processed, full scale 1. Channel `c` starts at `c * PCM_STRIDE`.
 * A 24-bit sample is exact in an f32. A silent channel holds zeros.
 */
export const pcm: Float32Array = new Float32Array(MAX_CHANNELS * PCM_STRIDE);

/** CHANNEL_SILENT and CHANNEL_CLIPPED bits for each channel of the frame being processed. */
export const channelFlags: Uint8Array = new Uint8Array(MAX_CHANNELS);
