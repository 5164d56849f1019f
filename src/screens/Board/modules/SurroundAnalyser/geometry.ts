import { type DirectionalSpeaker, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { clamp } from '@/utility/clamp';
import { getRoundLevels } from '../shared/plot';
import { getPolarPoint, layOutPlanView, type PlanView } from '../shared/room/planView';
import { formatPolyline } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

export interface AnalyserLayout extends PlanView {
    earLevelSpeakers: DirectionalSpeaker[];
    heightSpeakers: DirectionalSpeaker[];
    /** The bezel runs from here to `wallRadius`. */
    bezelInnerRadius: number;
}

const MIN_RING_SPACING = 14;
const MAX_RING_COUNT = 7;

function getBezelWidth(wallRadius: number): number {
    return clamp(Math.round(wallRadius / 15), 4, 16);
}

export function layOutAnalyser(context: ModuleContext): AnalyserLayout {
    const view = layOutPlanView(context, (wallRadius) => wallRadius - Math.round(getBezelWidth(wallRadius) * 1.5));
    const speakers = getDirectionalSpeakers(context.source.speakers);
    return {
        ...view,
        earLevelSpeakers: speakers.filter(({ isHeight }) => !isHeight),
        heightSpeakers: speakers.filter(({ isHeight }) => isHeight),
        bezelInnerRadius: view.wallRadius - getBezelWidth(view.wallRadius),
    };
}

/** Rings at round levels between the centre, which is the bottom of the scale, and the rim. The outermost is first. */
export function getLevelRings({ settings }: ModuleContext, { unitRadius }: AnalyserLayout): Array<{ levelDb: number; radius: number }> {
    const { scaleMinDb, scaleMaxDb } = settings;
    const pointsPerDb = unitRadius / (scaleMaxDb - scaleMinDb);
    const minSpacing = Math.max(MIN_RING_SPACING, unitRadius / MAX_RING_COUNT);
    return getRoundLevels(scaleMinDb, scaleMaxDb, unitRadius, minSpacing)
        .map((levelDb) => ({ levelDb, radius: (levelDb - scaleMinDb) * pointsPerDb }))
        .filter(({ radius }) => radius > MIN_RING_SPACING / 2 && radius < unitRadius - MIN_RING_SPACING / 2);
}

/** A line from the listener to each ear-level speaker. */
export function formatSpokes({ centre, unitRadius, earLevelSpeakers }: AnalyserLayout): string {
    return earLevelSpeakers.map(({ azimuth }) => formatPolyline([centre, getPolarPoint(centre, unitRadius, azimuth)])).join('');
}
