import { definePairCorrelation } from '@/metering/spatial/correlation';
import { soundFieldAnalysis } from '@/metering/spatial/soundField';
import { combineUnsubscribes, type Unsubscribe } from '@/utility/Emitter';
import { createLampPainter } from '../shared/room/lampPainter';
import { getLevelFraction, isOnScale } from '../shared/room/levelScale';
import { projectFromAbove } from '../shared/room/planView';
import { formatDisc } from '../shared/room/shapes';
import type { ModuleContext, SetMark, StartPainter } from '../types';
import { createBezelSegments } from './bezel';
import { createPolygonFormatter } from './energyPolygon';
import { type AnalyserLayout, layOutAnalyser } from './geometry';

/** Unrelated sounds wander this far from zero by chance, which must not flash a warning. */
const UNCORRELATED_LIMIT = 0.15;

function startFieldPainter(context: ModuleContext, layout: AnalyserLayout, setMark: SetMark): Unsubscribe {
    const { settings, source } = context;
    const { centre, unitRadius } = layout;
    const formatEarLevelPolygon = createPolygonFormatter(layout.earLevelSpeakers, centre);
    const formatHeightPolygon = createPolygonFormatter(layout.heightSpeakers, centre);
    const centroidRadius = 2.5 + unitRadius / 50;

    return context.subscribe(source.id, soundFieldAnalysis, ({ channelPowers, snapshots }) => {
        const channelRadii = channelPowers.map((power) => unitRadius * getLevelFraction(power, settings));
        setMark('ear-level-polygon', formatEarLevelPolygon(channelRadii));
        setMark('height-polygon', formatHeightPolygon(channelRadii));

        const { totalPower, energyVector } = snapshots[0];
        const hasSignal = isOnScale(totalPower, settings);
        setMark('centroid', hasSignal ? formatDisc(projectFromAbove(centre, unitRadius, energyVector), centroidRadius) : '');
    });
}

function startBezelPainter(context: ModuleContext, layout: AnalyserLayout, setMark: SetMark): Unsubscribe {
    const segments = createBezelSegments(layout);
    const definition = definePairCorrelation(segments.map(({ channels }) => channels));

    return context.subscribe(context.source.id, definition, ({ correlations }) => {
        const paths = { inPhase: '', outOfPhase: '', uncorrelated: '' };
        segments.forEach((segment, index) => {
            const value = correlations[index]?.value;
            if (value === undefined) {
                return;
            }
            if (value >= UNCORRELATED_LIMIT) {
                paths.inPhase += segment.formatInPhase(value);
            } else if (value <= -UNCORRELATED_LIMIT) {
                paths.outOfPhase += segment.formatOutOfPhase(-value);
            } else {
                paths.uncorrelated += segment.uncorrelatedPath;
            }
        });
        setMark('in-phase', paths.inPhase);
        setMark('out-of-phase', paths.outOfPhase);
        setMark('uncorrelated', paths.uncorrelated);
    });
}

export const startPainter: StartPainter = (context, setMark) => {
    const { settings, source } = context;
    const layout = layOutAnalyser(context);
    const unsubscribes = [startFieldPainter(context, layout, setMark)];
    if (settings.partAlpha.glyphs !== 'hidden') {
        unsubscribes.push(context.subscribe(source.id, soundFieldAnalysis, createLampPainter(layout.glyphs, settings, setMark)));
    }
    if (settings.partAlpha.phase !== 'hidden') {
        unsubscribes.push(startBezelPainter(context, layout, setMark));
    }
    return combineUnsubscribes(unsubscribes);
};
