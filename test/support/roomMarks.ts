import type { Glyph } from '@/screens/Board/modules/shared/room/glyphs';
import { PARTICLE_MARKS } from '@/screens/Board/modules/shared/room/particlePainter';
import type { Point } from '@/screens/Board/modules/shared/room/shapes';
import type { MarkValue } from '@/screens/Board/modules/types';
import { FORMAT_SPEAKERS, FORMATS, SPEAKER_POSITIONS, type Format } from '@/stream/formats';
import { createNoise } from './signals';

/** Every speaker of every format, but for the LFE. */
export const SPEAKER_CASES = FORMATS.flatMap((format) => FORMAT_SPEAKERS[format].flatMap((speaker, channel) => (
    speaker === 'LFE' ? [] : [{ format, speaker, channel, ...SPEAKER_POSITIONS[speaker] }]
)));

/** Independent noise of equal level on every speaker. */
export function createDiffuseField(format: Format) {
    return Object.fromEntries(FORMAT_SPEAKERS[format].map((speaker, channel) => [speaker, createNoise(channel, -20)]));
}

/** Returns the points of the absolute `M` and `L` commands of `path`. */
export function parseVertices(path: MarkValue): Point[] {
    return [...String(path).matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** The smallest particles are squares, which are returned with a radius of 0. */
export function parseDiscs(path: MarkValue) {
    return [...String(path).matchAll(/M(-?[\d.]+) (-?[\d.]+)(?:a([\d.]+))?/g)].map(([, x, top, radius = 0]) => (
        { x: Number(x), y: Number(top) + Number(radius), radius: Number(radius) }
    ));
}

export function parseParticles(marks: Record<string, MarkValue>) {
    return PARTICLE_MARKS.flatMap(({ particles }) => parseDiscs(marks[particles]));
}

/** NaN if there are no points, which fails any comparison. */
export function getMeanPoint(points: readonly Point[]): Point {
    const getMean = (axis: 'x' | 'y') => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
    return { x: getMean('x'), y: getMean('y') };
}

export function getDistance(first: Point, second: Point) {
    return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Degrees from straight up the screen, positive to the left. */
export function getScreenAzimuth(centre: Point, point: Point) {
    return Math.atan2(centre.x - point.x, centre.y - point.y) * 180 / Math.PI;
}

export function findNearestGlyph(glyphs: readonly Glyph[], point: Point) {
    return [...glyphs].sort((first, second) => getDistance(first.centre, point) - getDistance(second.centre, point))[0];
}

/** The names of the marks that draw or show something. */
export function listVisibleMarks(marks: Record<string, MarkValue>) {
    return Object.keys(marks).filter((name) => !['', 0, '—'].includes(marks[name]));
}
