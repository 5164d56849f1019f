import { SPECTROGRAM_ROW_COUNT } from '../kernels/spectral/constants';

export const SPECTROGRAM_MIN_HZ = 20;
export const SPECTROGRAM_MAX_HZ = 20000;

/** Lowest first, evenly spaced in log frequency. */
export const ROW_FREQUENCIES_HZ: readonly number[] = Array.from({ length: SPECTROGRAM_ROW_COUNT }, (_value, row) => {
    return SPECTROGRAM_MIN_HZ * (SPECTROGRAM_MAX_HZ / SPECTROGRAM_MIN_HZ) ** (row / (SPECTROGRAM_ROW_COUNT - 1));
});
