// The kernel compiler's entry point. It exports only typed arrays and functions of numbers.
export * from './frame';
export * from './text';
export * from './wire';
export * from './demo';
export * from './level';
export * from './loudness';
export * from './spatial';
export * from './spectral';
export * from './listen';
