import { MAX_CHANNELS, MAX_FRAME_SAMPLES } from '../limits';

export const BYTES_PER_SAMPLE: i32 = 3;

/** The magnitude of the most negative 24-bit sample. */
export const FULL_SCALE: f64 = 8388608;

/** The flag bytes and samples of the largest frame. */
export const MAX_PACKED_BYTES: i32 = MAX_CHANNELS * (1 + MAX_FRAME_SAMPLES * BYTES_PER_SAMPLE);
