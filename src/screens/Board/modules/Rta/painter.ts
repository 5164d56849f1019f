import { SPECTRUM_FLOOR_DB, SPECTRUM_INTERVAL_MS } from '@/dsp/kernels/spectral/constants';
import { getWeightingDb } from '@/dsp/level/weightingCurves';
import { getFirstBandIndex, getNominalFrequencyHz } from '@/dsp/spectral/octaveBands';
import { SPECTRUM } from '@/metering/spectral/spectrum';
import { formatLevel } from '@/utility/formatNumber';
import { createFigureThrottle } from '../shared/figures';
import { formatCoordinate } from '../shared/pathData';
import type { ModuleContext, StartPainter } from '../types';
import { getRtaGeometry, type RtaGeometry } from './geometry';

/** What does not change from one reading to the next. A shape's path data is `start`, its top edge, then its end. */
interface Bar {
    weightDb: number;
    frequencyText: string;
    start: string;
    barEnd: string;
    peakEnd: string;
}

const PEAK_THICKNESS = 1.5;
const MAX_GAP = 4;
const GAP_FRACTION = 0.14;

function formatFrequency(frequencyHz: number): string {
    return frequencyHz < 1000 ? `${frequencyHz} Hz` : `${frequencyHz / 1000} kHz`;
}

function createBars({ plot, bands, getX }: RtaGeometry, { settings }: ModuleContext): Bar[] {
    const gap = Math.min(MAX_GAP, Math.round(2 * GAP_FRACTION * plot.width / bands.length) / 2);
    return bands.map(({ lowerHz, centreHz, upperHz }) => {
        const left = formatCoordinate(getX(lowerHz) + gap / 2);
        const right = formatCoordinate(getX(upperHz) - gap / 2);
        return {
            weightDb: getWeightingDb(settings.weighting, centreHz),
            frequencyText: formatFrequency(getNominalFrequencyHz(centreHz)),
            start: `M${left} `,
            barEnd: `H${right}V${plot.height}H${left}z`,
            peakEnd: `H${right}v${PEAK_THICKNESS}H${left}z`,
        };
    });
}

/** Marks: the paths `bands`, `crossing-bands` and `peaks`, and the text `loudest-band`. */
export const startPainter: StartPainter = (context, setMark) => {
    const { rtaFraction, rtaRefDb, scaleMinDb, peakHold } = context.settings;
    const geometry = getRtaGeometry(context);
    const { getY } = geometry;
    const bars = createBars(geometry, context);
    const firstBand = getFirstBandIndex(rtaFraction);
    const isFigureDue = createFigureThrottle();

    return context.subscribe(context.source.id, SPECTRUM, ({ index, levelsDb, peaksDb }) => {
        let bands = '';
        let crossingBands = '';
        let peaks = '';
        let loudestBar = bars[0];
        let loudestDb = SPECTRUM_FLOOR_DB;

        for (let band = 0; band < bars.length; band++) {
            const bar = bars[band];
            const levelDb = levelsDb[firstBand + band] + bar.weightDb;
            const peakDb = peaksDb[firstBand + band] + bar.weightDb;
            if (peakHold && peakDb > scaleMinDb) {
                peaks += bar.start + formatCoordinate(getY(peakDb)) + bar.peakEnd;
            }
            if (levelDb <= scaleMinDb) {
                continue;
            }
            const shape = bar.start + formatCoordinate(getY(levelDb)) + bar.barEnd;
            if (levelDb > rtaRefDb) {
                crossingBands += shape;
            } else {
                bands += shape;
            }
            if (levelDb > loudestDb) {
                loudestBar = bar;
                loudestDb = levelDb;
            }
        }

        setMark('bands', bands);
        setMark('crossing-bands', crossingBands);
        setMark('peaks', peaks);
        if (isFigureDue(index * SPECTRUM_INTERVAL_MS)) {
            setMark('loudest-band', loudestDb > scaleMinDb ? `${loudestBar.frequencyText}  ${formatLevel(loudestDb)} dB` : '');
        }
    });
};
