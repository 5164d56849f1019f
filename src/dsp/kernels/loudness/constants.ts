/** Energy is summed in hops of 10 ms. Hop `n` of a second starts at sample `ceil(n * sampleRate / HOPS_PER_SECOND)`. */
export const HOPS_PER_SECOND: i32 = 100;
export const HOPS_PER_RECORD: i32 = 10;
export const MOMENTARY_HOP_COUNT: i32 = 40;
export const SHORT_TERM_HOP_COUNT: i32 = 300;

/** The points that the interpolator yields at sample `n` lie between sample `n - TRUE_PEAK_DELAY` and the next. */
export const TRUE_PEAK_DELAY: i32 = 6;

// Indexes into `loudnessOutput`.
export const OUTPUT_POWER: i32 = 0;
export const OUTPUT_MAX_MOMENTARY_POWER: i32 = 1;
export const OUTPUT_PEAK: i32 = 2;
export const OUTPUT_PEAK_CHANNEL: i32 = 3;
export const OUTPUT_IS_CLIPPED: i32 = 4;
export const OUTPUT_DELAYED_PEAK: i32 = 5;
export const OUTPUT_DELAYED_PEAK_CHANNEL: i32 = 6;
export const OUTPUT_LENGTH: i32 = 7;
