/** Stage 0 covers the audible range, at the stream's rate halved for as long as it stays at 44.1 kHz or more. */
export const FAST_FFT_SIZE: i32 = 2048;
export const MAX_INPUT_HALVINGS: i32 = 2;

/** Each later stage has bins half as wide as the one before. Stage 1 runs at a sixteenth of the rate of stage 0. */
export const SLOW_FFT_SIZE: i32 = 256;
export const FIRST_SLOW_STAGE_HALVINGS: i32 = 4;
export const STAGE_COUNT: i32 = 7;

/** 10, 31, 60 and 120 bands at 1/1, 1/3, 1/6 and 1/12 octave. */
export const RTA_BAND_COUNT: i32 = 221;
export const SPECTROGRAM_ROW_COUNT: i32 = 321;
/** The RTA's bands, then the spectrogram's rows. */
export const SPECTRUM_BAND_COUNT: i32 = RTA_BAND_COUNT + SPECTROGRAM_ROW_COUNT;

/** The level of an empty band. It is below the bottom of every scale. */
export const SPECTRUM_FLOOR_DB: f64 = -130;
export const SPECTRUM_INTERVAL_MS: i32 = 40;
export const MAX_AVERAGED_READINGS: i32 = 32;

export const MAX_CONTOUR_COLUMNS: i32 = 32;
/** Path units between neighbouring columns, and between neighbouring rows. */
export const CONTOUR_CELL_SIZE: i32 = 8;

export const VECTORSCOPE_INTERVAL_MS: i32 = 40;
/** How many readings stay on screen. */
export const VECTORSCOPE_TRACE_COUNT: i32 = 8;
/** Path units from the centre of the vectorscope to its rim. */
export const VECTORSCOPE_RADIUS: i32 = 500;
