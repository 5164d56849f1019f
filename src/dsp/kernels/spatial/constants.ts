/** Samples in the window that directions are found from. */
export const FIELD_WINDOW_SIZE: i32 = 2048;
export const FIELD_BIN_COUNT: i32 = FIELD_WINDOW_SIZE >> 1;

/** Particles are coloured by range. Each is two octaves wide, centred on 63 Hz, 250 Hz, 1, 4 and 16 kHz. */
export const FREQUENCY_RANGE_COUNT: i32 = 5;

/** Offsets of a particle's fields. Its position is x (right), y (front) and z (up), within the unit sphere. */
export const PARTICLE_X: i32 = 0;
export const PARTICLE_Y: i32 = 1;
export const PARTICLE_Z: i32 = 2;
/** The power of the particle's half-octave band. A full-scale sine is 1. */
export const PARTICLE_POWER: i32 = 3;
export const PARTICLE_RANGE: i32 = 4;
export const PARTICLE_STRIDE: i32 = 5;

export const FIELD_PARTICLE_COUNT: i32 = 96;
export const HEIGHT_PARTICLE_COUNT: i32 = 32;

/** Offsets of the sums that a correlation is computed from. */
export const SUM_LEFT_SQUARED: i32 = 0;
export const SUM_RIGHT_SQUARED: i32 = 1;
export const SUM_PRODUCT: i32 = 2;
export const SUM_LEFT: i32 = 3;
export const SUM_RIGHT: i32 = 4;
export const SUM_STRIDE: i32 = 5;
