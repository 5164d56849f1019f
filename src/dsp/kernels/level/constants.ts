/** Values for each channel in `levelOutput`: the peak, the RMS and the held peak. */
export const LEVEL_FIELD_COUNT: i32 = 3;
export const LEVEL_PEAK: i32 = 0;
export const LEVEL_RMS: i32 = 1;
export const LEVEL_HOLD: i32 = 2;

/** Levels are whole hundredths of a dB, relative to full scale. */
export const LEVEL_STEPS_PER_DB: i32 = 100;
/** Stands for minus infinity. */
export const LEVEL_SILENT: i32 = -32768;

export const MAX_WEIGHTING_STAGES: i32 = 3;
/** The RMS window is a ring of this many equal bins, and slides one bin at a time. */
export const RMS_BIN_COUNT: i32 = 15;

/** -160 dBFS, below the smallest 24-bit sample. Decaying state under it becomes zero, and so never denormal. */
export const AMPLITUDE_FLOOR: f64 = 1e-8;
