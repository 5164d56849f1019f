import { RADIANS_PER_DEGREE } from '@/dsp/spatial/directions';
import { getPolarPoint } from '../shared/room/planView';
import { formatPolygon, formatPrecisePoint } from '../shared/room/shapes';
import type { AnalyserLayout } from './geometry';
import { canFormImage, getNeighbours } from './neighbours';

/** The phase meter between two neighbouring ear-level speakers. It fills from its middle towards both. */
interface BezelSegment {
    channels: [number, number];
    /** A tick at the middle. */
    uncorrelatedPath: string;
    /** Returns the solid band for a correlation from 0 to 1. */
    formatInPhase(magnitude: number): string;
    /** Returns the broken band for a correlation from 0 to -1, given its magnitude. */
    formatOutOfPhase(magnitude: number): string;
}

const SEGMENT_GAP = 4;
const STEP_COUNT = 20;
const TOOTH_FILL_FRACTION = 0.55;

/** Rounds the magnitude to a step, and formats each step at most once. */
function memoiseBySteps(format: (magnitude: number) => string): (magnitude: number) => string {
    const paths = new Array<string | undefined>(STEP_COUNT + 1).fill(undefined);
    return (magnitude) => {
        const step = Math.round(magnitude * STEP_COUNT);
        paths[step] ??= format(step / STEP_COUNT);
        return paths[step];
    };
}

function formatBand({ centre, wallRadius, bezelInnerRadius }: AnalyserLayout, fromAzimuth: number, toAzimuth: number): string {
    const formatCorner = (radius: number, azimuth: number): string => formatPrecisePoint(getPolarPoint(centre, radius, azimuth));
    return `M${formatCorner(wallRadius, fromAzimuth)}A${wallRadius} ${wallRadius} 0 0 0 ${formatCorner(wallRadius, toAzimuth)}`
        + `L${formatCorner(bezelInnerRadius, toAzimuth)}A${bezelInnerRadius} ${bezelInnerRadius} 0 0 1 ${formatCorner(bezelInnerRadius, fromAzimuth)}z`;
}

function formatTeeth({ centre, wallRadius, bezelInnerRadius }: AnalyserLayout, middleAzimuth: number, halfSpanDegrees: number): string {
    const pitchDegrees = (2 + (wallRadius - bezelInnerRadius) / 2) / wallRadius / RADIANS_PER_DEGREE;
    const halfToothDegrees = pitchDegrees * TOOTH_FILL_FRACTION / 2;
    const sideCount = Math.max(0, Math.floor((halfSpanDegrees - halfToothDegrees) / pitchDegrees));
    return Array.from({ length: 2 * sideCount + 1 }, (_value, index) => {
        const azimuth = middleAzimuth + (index - sideCount) * pitchDegrees;
        return formatPolygon([
            getPolarPoint(centre, wallRadius, azimuth - halfToothDegrees),
            getPolarPoint(centre, wallRadius, azimuth + halfToothDegrees),
            getPolarPoint(centre, bezelInnerRadius, azimuth + halfToothDegrees),
            getPolarPoint(centre, bezelInnerRadius, azimuth - halfToothDegrees),
        ]);
    }).join('');
}

export function createBezelSegments(layout: AnalyserLayout): BezelSegment[] {
    const gapDegrees = SEGMENT_GAP / layout.wallRadius / RADIANS_PER_DEGREE;
    return getNeighbours(layout.earLevelSpeakers).filter(canFormImage).map(({ first, second, spanDegrees }) => {
        const middle = first.azimuth + spanDegrees / 2;
        const halfSpan = (spanDegrees - gapDegrees) / 2;
        return {
            channels: [first.channel, second.channel],
            uncorrelatedPath: formatTeeth(layout, middle, 0),
            formatInPhase: memoiseBySteps((magnitude) => formatBand(layout, middle - halfSpan * magnitude, middle + halfSpan * magnitude)),
            formatOutOfPhase: memoiseBySteps((magnitude) => formatTeeth(layout, middle, halfSpan * magnitude)),
        };
    });
}
