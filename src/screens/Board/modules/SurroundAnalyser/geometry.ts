import { type DirectionalSpeaker, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { clamp } from '@/utility/clamp';
import { getRoundLevels } from '../shared/plot';
import type { Glyph, Label } from '../shared/room/glyphs';
import { getPolarPoint, layOutPlanView, type PlanView } from '../shared/room/planView';
import { formatCircle, formatPolyline } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

export interface AnalyserLayout extends PlanView {
    earLevelSpeakers: DirectionalSpeaker[];
    heightSpeakers: DirectionalSpeaker[];
    /** Kept apart from their glyphs, because they are drawn over the polygons. */
    heightLabels: Label[];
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
    const heightSpeakers = speakers.filter(({ isHeight }) => isHeight);
    const isHeightGlyph = ({ channels }: Glyph): boolean => heightSpeakers.some(({ channel }) => channels.includes(channel));
    return {
        ...view,
        glyphs: view.glyphs.map((glyph) => (isHeightGlyph(glyph) ? { ...glyph, label: null } : glyph)),
        heightLabels: view.glyphs.filter(isHeightGlyph).flatMap(({ label }) => label ?? []),
        earLevelSpeakers: speakers.filter(({ isHeight }) => !isHeight),
        heightSpeakers,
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

/** The level rings, and a line from the listener to each ear-level speaker. */
export function formatGrid(context: ModuleContext, layout: AnalyserLayout): string {
    const { centre, unitRadius, earLevelSpeakers } = layout;
    const rings = getLevelRings(context, layout).map(({ radius }) => formatCircle(centre, radius));
    const spokes = earLevelSpeakers.map(({ azimuth }) => formatPolyline([centre, getPolarPoint(centre, unitRadius, azimuth)]));
    return [...rings, formatCircle(centre, unitRadius), ...spokes].join('');
}
