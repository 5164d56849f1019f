import { requireHandle } from '@/dsp/kernelInterface';
import { SPECTRUM_INTERVAL_MS } from '@/dsp/kernels/spectral/constants';
import { designSpectrum } from '@/dsp/spectral/spectrumDesign';
import type { AnalysisDefinition } from '../Analysis';
import { SpectrogramHistory } from './SpectrogramHistory';

/** Levels are unweighted, summed in power over the source's channels, and in dB relative to one full-scale sine. */
export interface SpectrumReading {
    /** Readings before this one, which is also the index of its column in `history`. */
    index: number;
    /** The bands of every resolution; see `getFirstBandIndex`. */
    levelsDb: Float32Array;
    peaksDb: Float32Array;
    history: SpectrogramHistory;
}

/** Serves every RTA and spectrogram of a source. */
export const SPECTRUM: AnalysisDefinition<SpectrumReading> = {
    key: 'spectrum',
    intervalMs: SPECTRUM_INTERVAL_MS,
    create({ kernels, sampleRate, speakers }) {
        const { inputHalvings, hopSampleCount, rtaBands, rows } = designSpectrum(sampleRate);
        const handle = requireHandle(kernels.acquireSpectrum(speakers.length, inputHalvings, hopSampleCount), 'spectrum');
        [...rtaBands, ...rows].forEach((band, index) => kernels.setSpectrumBand(handle, index, band.stage, band.lowerBin, band.upperBin));
        rtaBands.forEach((band, index) => kernels.setSpectrumAveraging(handle, index, band.averagedReadingCount));
        const history = new SpectrogramHistory(kernels, rows.map((row) => row.delayReadingCount));

        return {
            process: (firstChannel, offset, sampleCount) => kernels.processSpectrum(handle, firstChannel, offset, sampleCount),
            read(): SpectrumReading {
                kernels.readSpectrum(handle);
                const index = history.appendColumn();
                return { index, levelsDb: kernels.rtaLevelOutput.slice(), peaksDb: kernels.rtaPeakOutput.slice(), history };
            },
            release: () => kernels.releaseSpectrum(handle),
        };
    },
};
