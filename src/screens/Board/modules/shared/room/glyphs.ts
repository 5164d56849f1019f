import type { Speaker } from '@/stream/formats';
import { clamp } from '@/utility/clamp';
import type { ModuleContext } from '../../types';
import { formatPolygon, formatRing, formatRoundedRectangle, type Point } from './shapes';

export interface Label extends Point {
    text: string;
}

export interface Glyph {
    /** The channels that light it. Speakers that a view puts at one point share a glyph. */
    channels: number[];
    centre: Point;
    path: string;
    /** Null where there is no room for one. */
    label: Label | null;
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

/** A ring, so that it cannot be taken for a particle or a centroid. */
export function formatHeightSpeaker(centre: Point, glyphSize: number): string {
    return formatRing(centre, glyphSize * 0.5, glyphSize * 0.28);
}

/** Returns a label beside the glyph at `centre`, in the direction of the unit vector `outward`. */
export function placeLabel(text: string, centre: Point, outward: Point, { glyphSize, fontSize, hasLabels }: GlyphMetrics): Label | null {
    if (!hasLabels) {
        return null;
    }
    const labelExtent = Math.abs(outward.x) * estimateLabelWidth(text, fontSize) + Math.abs(outward.y) * fontSize;
    const distance = (glyphSize + labelExtent) / 2 + LABEL_GAP;
    return { text, x: centre.x + outward.x * distance, y: centre.y + outward.y * distance };
}

/** Removes each label that leaves the module, or that touches another label or another glyph. */
export function removeCrowdedLabels(glyphs: readonly Glyph[], context: ModuleContext): Glyph[] {
    const { glyphSize, fontSize } = getGlyphMetrics(context);
    const hasRoom = (glyph: Glyph, label: Label): boolean => {
        const width = estimateLabelWidth(label.text, fontSize);
        const touches = (centre: Point, otherWidth: number, otherHeight: number): boolean => (
            Math.abs(centre.x - label.x) < (width + otherWidth) / 2 && Math.abs(centre.y - label.y) < (fontSize + otherHeight) / 2
        );
        const touchesOther = (other: Glyph): boolean => touches(other.centre, glyphSize, glyphSize)
            || (other.label !== null && touches(other.label, estimateLabelWidth(other.label.text, fontSize) + LABEL_GAP, fontSize));
        const isInside = Math.min(label.x, context.width - label.x) >= width / 2
            && Math.min(label.y, context.height - label.y) >= fontSize / 2 - 1;
        return isInside && !glyphs.some((other) => other !== glyph && touchesOther(other));
    };
    return glyphs.map((glyph) => (glyph.label && hasRoom(glyph, glyph.label) ? glyph : { ...glyph, label: null }));
}

/** The LFE has no direction, so its glyph is a lamp outside the room. Returns no glyph for a format without one. */
export function createLfeGlyphs(speakers: readonly Speaker[], topLeft: Point, metrics: GlyphMetrics): Glyph[] {
    if (!speakers.includes('LFE')) {
        return [];
    }
    const size = metrics.glyphSize * 0.8;
    const centre = { x: topLeft.x + size / 2 + 1, y: topLeft.y + Math.max(size, metrics.fontSize) / 2 + 1 };
    const path = formatRoundedRectangle({ x: centre.x - size / 2, y: centre.y - size / 2, width: size, height: size }, size / 5);
    return [{ channels: [speakers.indexOf('LFE')], centre, path, label: placeLabel('LFE', centre, { x: 1, y: 0 }, metrics) }];
}
