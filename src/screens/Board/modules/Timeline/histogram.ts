import { HISTOGRAM_BIN_LU, HISTOGRAM_FLOOR_LUFS } from '@/metering/loudness/types';
import type { LoudnessScale } from '../shared/loudness/scale';
import { formatRectangle } from '../shared/pathData';
import type { TimelineGeometry } from './geometry';

const RIGHT_MARGIN = 4;
const MIN_BIN_HEIGHT_FOR_GAP = 4;

/** One bar for each bin on the scale, as long as its share of the fullest. */
export function formatHistogram(counts: ArrayLike<number>, geometry: TimelineGeometry, scale: LoudnessScale): string {
    const { histogramLeft, histogramWidth, loudnessHeight } = geometry;
    const firstBin = (scale.minimumLufs - HISTOGRAM_FLOOR_LUFS) / HISTOGRAM_BIN_LU;
    const endBin = (scale.maximumLufs - HISTOGRAM_FLOOR_LUFS) / HISTOGRAM_BIN_LU;
    const binHeight = loudnessHeight / (endBin - firstBin);
    const barHeight = binHeight >= MIN_BIN_HEIGHT_FOR_GAP ? binHeight - 1 : binHeight;

    let maxCount = 0;
    for (let bin = firstBin; bin < endBin; bin++) {
        maxCount = Math.max(maxCount, counts[bin]);
    }
    let path = '';
    for (let bin = firstBin; bin < endBin; bin++) {
        if (counts[bin] > 0) {
            const bottom = loudnessHeight - (bin - firstBin) * binHeight;
            const length = Math.max(1, (histogramWidth - RIGHT_MARGIN) * counts[bin] / maxCount);
            path += formatRectangle(histogramLeft, bottom - barHeight, histogramLeft + length, bottom);
        }
    }
    return path;
}
