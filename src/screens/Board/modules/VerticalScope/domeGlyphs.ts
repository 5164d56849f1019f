import { type DirectionalSpeaker, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { SPEAKERS } from '@/stream/formats';
import {
    estimateLabelWidth, formatHeightSpeaker, formatLoudspeaker, getGlyphMetrics, type Glyph, type GlyphMetrics,
    placeLabel, removeCrowdedLabels,
} from '../shared/room/glyphs';
import type { ModuleContext } from '../types';
import { type Dome, projectOnDome } from './geometry';

const DOWN = { x: 0, y: 1 };

/** Seen from the front, a top rear speaker is exactly behind its top front speaker, so the two share a glyph. */
function createHeightGlyphs(speakers: readonly DirectionalSpeaker[], dome: Dome, metrics: GlyphMetrics): Glyph[] {
    return speakers.filter(({ azimuth }) => Math.abs(azimuth) <= 90).map((front) => {
        const behind = speakers.filter((other) => other !== front && Math.abs(other.azimuth + front.azimuth) === 180);
        const members = [front, ...behind];
        const centre = projectOnDome(dome, front.direction);
        const inward = { x: 0.9 * Math.sign(front.azimuth), y: -0.35 };
        return {
            channels: members.map(({ channel }) => channel),
            centre,
            path: formatHeightSpeaker(centre, metrics.glyphSize),
            label: placeLabel(members.map(({ speaker }) => speaker).join(' '), centre, inward, metrics),
        };
    });
}

/** A label moves to the next row if it would touch an earlier one, and is left out if no row has room. */
function createEarLevelGlyphs(speakers: readonly DirectionalSpeaker[], dome: Dome, metrics: GlyphMetrics): Glyph[] {
    const { glyphSize, fontSize } = metrics;
    const rows = Array.from({ length: dome.labelRowCount }, (): Array<{ x: number; width: number }> => []);
    const byPriority = [...speakers].sort((first, second) => SPEAKERS.indexOf(first.speaker) - SPEAKERS.indexOf(second.speaker));

    return byPriority.map(({ speaker, channel, direction }) => {
        const centre = { x: projectOnDome(dome, direction).x, y: dome.floorY + 2 + glyphSize / 2 };
        const width = estimateLabelWidth(speaker, fontSize) + 4;
        const rowIndex = rows.findIndex((row) => row.every((other) => Math.abs(other.x - centre.x) >= (other.width + width) / 2));
        rows[rowIndex]?.push({ x: centre.x, width });
        const label = rowIndex >= 0 ? placeLabel(speaker, { x: centre.x, y: centre.y + rowIndex * (fontSize + 2) }, DOWN, metrics) : null;
        return { channels: [channel], centre, path: formatLoudspeaker(centre, DOWN, glyphSize), label };
    });
}

export function createDomeGlyphs(context: ModuleContext, dome: Dome): Glyph[] {
    const metrics = getGlyphMetrics(context);
    const speakers = getDirectionalSpeakers(context.source.speakers);
    return [
        ...createEarLevelGlyphs(speakers.filter(({ isHeight }) => !isHeight), dome, metrics),
        ...removeCrowdedLabels(createHeightGlyphs(speakers.filter(({ isHeight }) => isHeight), dome, metrics), context),
    ];
}
