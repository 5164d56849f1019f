import { MAX_FRAME_SAMPLES } from '../limits';

/** The furthest that playback speed may be from 1: 3.5 cents of pitch, and twenty times a poor crystal's error. */
export const MAX_SPEED_DEVIATION: f64 = 0.002;
/** The most stereo frames that one call produces: a full frame played at the lowest speed. */
export const MAX_OUTPUT_FRAMES: i32 = MAX_FRAME_SAMPLES + 8;

/** The limiter's look-ahead, which is also the length of a fade out. At 192 kHz it must fit in MAX_OUTPUT_FRAMES. */
export const LOOK_AHEAD_SECONDS: f64 = 0.01;
/** -1 dBFS, which leaves room for peaks between samples. */
export const LIMITER_CEILING: f64 = 0.891;
