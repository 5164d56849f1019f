import type { Speaker } from '@/stream/formats';
import { clamp } from '@/utility/clamp';
import type { ModuleContext } from '../../types';
import { formatDisc, formatPolygon, type Point } from './shapes';

export interface Glyph {
    /** The channels that light it. Speakers that a view puts at one point share a glyph. */
    channels: number[];
    centre: Point;
    path: string;
    /** Null where there is no room for one. */
    label: (Point & { text: string }) | null;
}

export interface GlyphMetrics {
    glyphSize: number;
    fontSize: number;
    hasLabels: boolean;
}

/** A loudspeaker in profile, in glyph sizes: distance towards the listener, then distance from its axis. */
const LOUDSPEAKER_OUTLINE = [[-0.4, -0.26], [-0.08, -0.26], [0.4, -0.62], [0.4, 0.62], [-0.08, 0.26], [-0.4, 0.26]];
const CHARACTER_WIDTH_EM = 0.54;
const LABEL_GAP = 3;

export function getGlyphMetrics({ width, height, detail }: ModuleContext): GlyphMetrics {
    const size = Math.min(width, height);
    return { glyphSize: clamp(Math.round(3 + size / 36), 6, 20), fontSize: size > 440 ? 13 : 11, hasLabels: detail !== 'minimal' };
}

export function estimateLabelWidth(text: string, fontSize: number): number {
    return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** `outward` is a unit vector on the screen, pointing away from the listener. */
export function formatLoudspeaker(centre: Point, outward: Point, glyphSize: number): string {
    return formatPolygon(LOUDSPEAKER_OUTLINE.map(([along, across]) => ({
        x: centre.x - glyphSize * (along * outward.x + across * outward.y),
        y: centre.y - glyphSize * (along * outward.y - across * outward.x),
    })));
}

export function formatHeightSpeaker(centre: Point, glyphSize: number): string {
    return formatDisc(centre, glyphSize * 0.45);
}

/** Returns a label beside the glyph at `centre`, in the direction of the unit vector `outward`. */
export function placeLabel(text: string, centre: Point, outward: Point, { glyphSize, fontSize, hasLabels }: GlyphMetrics): Glyph['label'] {
    if (!hasLabels) {
        return null;
    }
    const distance = glyphSize / 2 + LABEL_GAP + (Math.abs(outward.x) * estimateLabelWidth(text, fontSize) + Math.abs(outward.y) * fontSize) / 2;
    return { text, x: centre.x + outward.x * distance, y: centre.y + outward.y * distance };
}

/** The LFE has no direction, so its glyph is a lamp outside the room. Returns no glyph for a format without one. */
export function createLfeGlyphs(speakers: readonly Speaker[], topLeft: Point, metrics: GlyphMetrics): Glyph[] {
    if (!speakers.includes('LFE')) {
        return [];
    }
    const halfSize = metrics.glyphSize * 0.45;
    const centre = { x: topLeft.x + halfSize + 1, y: topLeft.y + Math.max(halfSize, metrics.fontSize / 2) + 1 };
    const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1]].map(([x, y]) => ({ x: centre.x + x * halfSize, y: centre.y + y * halfSize }));
    const label = placeLabel('LFE', centre, { x: 1, y: 0 }, metrics);
    return [{ channels: [speakers.indexOf('LFE')], centre, path: formatPolygon(corners), label: label && { ...label, x: label.x + 2 } }];
}
