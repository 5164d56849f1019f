import { VECTORSCOPE_INTERVAL_MS, VECTORSCOPE_TRACE_COUNT } from '@/dsp/kernels/spectral/constants';
import { defineVectorscope } from '@/metering/spectral/vectorscope';
import { formatSignedLevel, formatSignedNumber, roundToTenth } from '@/utility/formatNumber';
import { createFigureThrottle, NO_READING } from '../shared/figures';
import type { StartPainter } from '../types';

export const TRACE_NAMES: readonly string[] = Array.from({ length: VECTORSCOPE_TRACE_COUNT }, (_value, slot) => `trace-${slot}`);

/** A larger ratio would need a third digit, and is inaudible. */
const MAX_RATIO_DB = 99.9;

function formatRatio(ratioDb: number): string {
    if (Math.abs(ratioDb) > MAX_RATIO_DB) {
        return ratioDb > 0 ? '+∞ dB' : '−∞ dB';
    }
    return `${formatSignedLevel(ratioDb)} dB`;
}

/** Names the louder side, and says by how much. */
function formatBalance(balanceDb: number): string {
    const side = balanceDb > 0 ? 'R' : 'L';
    return roundToTenth(balanceDb) === 0 ? formatRatio(0) : `${side} ${formatRatio(Math.abs(balanceDb))}`;
}

/** Marks: the paths TRACE_NAMES, `newest-trace` (an index into them), and the texts `gain`, `balance` and `width`. */
export const startPainter: StartPainter = ({ source, settings, subscribe }, setMark) => {
    const isFigureDue = createFigureThrottle();
    let drawnTraces: readonly string[] = [];

    return subscribe(source.id, defineVectorscope(settings.vectorscopePair), ({ index, traces, gainDb, balanceDb, widthDb }) => {
        const hasSignal = traces.some((trace) => trace !== '');
        traces.forEach((trace, slot) => {
            if (trace !== drawnTraces[slot]) {
                setMark(TRACE_NAMES[slot], trace);
            }
        });
        drawnTraces = traces;
        setMark('newest-trace', hasSignal ? index % VECTORSCOPE_TRACE_COUNT : 0);
        if (isFigureDue(index * VECTORSCOPE_INTERVAL_MS)) {
            setMark('gain', hasSignal ? `${formatSignedNumber(Math.round(gainDb))} dB` : NO_READING);
            setMark('balance', hasSignal ? formatBalance(balanceDb) : NO_READING);
            setMark('width', hasSignal ? formatRatio(widthDb) : NO_READING);
        }
    });
};
