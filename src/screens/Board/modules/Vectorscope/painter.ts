import { VECTORSCOPE_INTERVAL_MS } from '@/dsp/kernels/spectral/constants';
import { defineVectorscope, TRACE_COUNT } from '@/metering/spectral/vectorscope';
import { formatSignedNumber } from '@/utility/formatNumber';
import { createFigureThrottle } from '../shared/figures';
import type { StartPainter } from '../types';

export const TRACE_NAMES: readonly string[] = Array.from({ length: TRACE_COUNT }, (_value, slot) => `trace-${slot}`);

/** Marks: the paths TRACE_NAMES, `newest-trace` (an index into them), and the text `gain`, which is empty in silence. */
export const startPainter: StartPainter = ({ source, settings, subscribe }, setMark) => {
    const isFigureDue = createFigureThrottle();

    return subscribe(source.id, defineVectorscope(settings.vectorscopePair), ({ index, traces, gainDb }) => {
        const hasSignal = traces.some((trace) => trace !== '');
        traces.forEach((trace, slot) => setMark(TRACE_NAMES[slot], trace));
        setMark('newest-trace', hasSignal ? index % TRACE_COUNT : 0);
        if (isFigureDue(index * VECTORSCOPE_INTERVAL_MS)) {
            setMark('gain', hasSignal ? `${formatSignedNumber(Math.round(gainDb))} dB` : '');
        }
    });
};
