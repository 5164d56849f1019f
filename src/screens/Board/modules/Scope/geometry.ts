import { getDirection } from '@/dsp/spatial/directions';
import { getPolarPoint, layOutPlanView, type PlanView } from '../shared/room/planView';
import { formatCircle, formatPolygon, formatPolyline, sampleCurve } from '../shared/room/shapes';
import type { ModuleContext } from '../types';

/** A speaker's cloud sits just in front of it, inside the wall. */
const UNIT_RADIUS_FRACTION = 0.88;
const SPOKE_STEP_DEGREES = 30;
const TICK_STEP_DEGREES = 5;
/** A ring marks where sound from each of these elevations appears. */
const RING_ELEVATIONS = [0, 45, 60];

export function layOutScope(context: ModuleContext): PlanView {
    return layOutPlanView(context, (wallRadius) => wallRadius * UNIT_RADIUS_FRACTION);
}

function formatRadialLines({ centre }: PlanView, stepDegrees: number, innerRadius: number, outerRadius: number): string {
    return Array.from({ length: 360 / stepDegrees }, (_value, index) => (
        formatPolyline([innerRadius, outerRadius].map((radius) => getPolarPoint(centre, radius, index * stepDegrees)))
    )).join('');
}

export function formatGrid(view: PlanView): string {
    const rings = RING_ELEVATIONS.map((elevation) => formatCircle(view.centre, view.unitRadius * getDirection(0, elevation).y));
    return rings.join('') + formatRadialLines(view, SPOKE_STEP_DEGREES, view.wallRadius * 0.14, view.wallRadius);
}

export function formatWallTicks(view: PlanView): string {
    const { wallRadius } = view;
    return formatRadialLines(view, TICK_STEP_DEGREES, wallRadius * 0.98, wallRadius)
        + formatRadialLines(view, SPOKE_STEP_DEGREES, wallRadius * 0.95, wallRadius);
}

/** A head seen from above, with its nose to the front. */
export function formatListener({ centre, wallRadius }: PlanView): string {
    const radius = 2 + wallRadius * 0.035;
    const head = sampleCurve(20, 340, (azimuth) => getPolarPoint(centre, radius, azimuth));
    return formatPolygon([...head, getPolarPoint(centre, radius * 1.4, 0)]);
}
