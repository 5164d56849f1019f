import type { Correlation } from '@/dsp/spatial/CorrelationWindow';
import type { AnalysisDefinition } from '@/metering/Analysis';
import { type CorrelationReading, defineDownmixCorrelation, definePairCorrelation } from '@/metering/spatial/correlation';
import { findSpeakerPairs } from '@/stream/speakerPairs';
import { clamp } from '@/utility/clamp';
import { createFigureThrottle, NO_READING } from '../shared/figures';
import { formatRectangle } from '../shared/pathData';
import type { Plot } from '../shared/plot';
import type { ModuleContext, SetMark, StartPainter } from '../types';
import { getCorrelationX, layOutCorrelation, type RowLayout } from './geometry';
import { getDownmixRows, getRows } from './rows';

const MARKER_HALF_WIDTH = 1;
const MARKER_OVERHANG = 1;

export function getFigureMark(rowIndex: number): string {
    return `correlation-${rowIndex}`;
}

/** Two decimals with a sign. Built from integers, which Hermes prints much faster. */
function formatCorrelation(correlation: Correlation | null): string {
    if (!correlation) {
        return NO_READING;
    }
    const hundredths = Math.round(Math.abs(correlation.value) * 100);
    const sign = correlation.value < 0 ? '−' : '+';
    return `${hundredths === 0 ? '' : sign}${Math.floor(hundredths / 100)}.${Math.floor(hundredths / 10) % 10}${hundredths % 10}`;
}

function formatSpan(bar: Plot, from: number, to: number): string {
    return formatRectangle(getCorrelationX(bar, from), bar.y, getCorrelationX(bar, to), bar.y + bar.height);
}

function formatMarker(bar: Plot, correlation: number): string {
    const x = clamp(getCorrelationX(bar, correlation), bar.x + MARKER_HALF_WIDTH, bar.x + bar.width - MARKER_HALF_WIDTH);
    return formatRectangle(x - MARKER_HALF_WIDTH, bar.y - MARKER_OVERHANG, x + MARKER_HALF_WIDTH, bar.y + bar.height + MARKER_OVERHANG);
}

function paintBars(rows: readonly RowLayout[], correlations: CorrelationReading['correlations'], setMark: SetMark): void {
    const paths = { positive: '', negative: '', minimum: '' };
    rows.forEach(({ bar }, index) => {
        const correlation = correlations[index];
        if (correlation) {
            paths[correlation.value < 0 ? 'negative' : 'positive'] += formatSpan(bar, 0, correlation.value);
            paths.minimum += formatMarker(bar, correlation.recentMinimum);
        }
    });
    setMark('positive', paths.positive);
    setMark('negative', paths.negative);
    setMark('minimum', paths.minimum);
}

function defineAnalysis(context: ModuleContext): AnalysisDefinition<CorrelationReading> {
    if (context.settings.correlationRows === 'groups') {
        return defineDownmixCorrelation(getDownmixRows(context.source, context.sources).map(({ sources }) => sources));
    }
    const pairs = findSpeakerPairs(context.source.speakers);
    return definePairCorrelation(pairs.map(({ leftChannel, rightChannel }) => [leftChannel, rightChannel]));
}

export const startPainter: StartPainter = (context, setMark) => {
    const rowCount = getRows(context).length;
    if (rowCount === 0) {
        return () => {};
    }
    const { rows } = layOutCorrelation(context, rowCount);
    const figureMarks = rows.map((_row, index) => getFigureMark(index));
    const isFigureDue = createFigureThrottle();

    return context.subscribe(context.source.id, defineAnalysis(context), ({ timeMs, correlations }) => {
        paintBars(rows, correlations, setMark);
        if (isFigureDue(timeMs)) {
            figureMarks.forEach((name, index) => setMark(name, formatCorrelation(correlations[index])));
        }
    });
};
