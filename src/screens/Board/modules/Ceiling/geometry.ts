import { type DirectionalSpeaker, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { clamp } from '@/utility/clamp';
import type { Plot } from '../shared/plot';
import { formatHeightSpeaker, getGlyphMetrics, type Glyph } from '../shared/room/glyphs';
import { chooseLegendDirection, LEGEND_ROW_HEIGHT, type LegendPlacement } from '../shared/room/legendPlacement';
import type { ParticleView } from '../shared/room/particlePainter';
import type { ModuleContext } from '../types';

/** The part of the ceiling that belongs to one height speaker, which is at its centre. */
export interface Tile extends DirectionalSpeaker {
    bounds: Plot;
    glyph: Glyph;
    glowMark: string;
    shareMark: string;
}

export interface CeilingLayout {
    /** Null when auto scale hides the labels. */
    summary: { bounds: Plot; fontSize: number; isBesidePanel: boolean } | null;
    panel: Plot;
    tiles: Tile[];
    particleView: ParticleView;
    legend: LegendPlacement | null;
}

/** Wide enough for `100%`. */
export const SHARE_WIDTH_EM = 3.1;
const TILE_GAP = 3;
/** The nominal height speakers are this far to each side, and this far in front and behind, in units of the room. */
const SPEAKER_OFFSET = 0.5;
/** Particles keep to the middle of the panel, between the speakers. */
const PARTICLE_RADIUS_FACTOR = 0.42;
const GLYPH_SIZE_FACTOR = 1.4;
const MIN_ASPECT_FOR_SIDE_SUMMARY = 2;
const MIN_WIDTH_FOR_SIDE_SUMMARY = 200;
const MIN_HEIGHT_FOR_LEGEND = 220;

export function getHeightSpeakers({ source }: ModuleContext): DirectionalSpeaker[] {
    return getDirectionalSpeakers(source.speakers).filter(({ isHeight }) => isHeight);
}

function splitArea({ width, detail }: ModuleContext, height: number): Pick<CeilingLayout, 'summary' | 'panel'> {
    if (detail === 'minimal') {
        return { summary: null, panel: { x: 0, y: 0, width, height } };
    }
    if (width >= MIN_WIDTH_FOR_SIDE_SUMMARY && width >= height * MIN_ASPECT_FOR_SIDE_SUMMARY) {
        const fontSize = clamp(Math.round(Math.min(height / 3, width / 11)), 18, 56);
        const summaryWidth = Math.round(fontSize * (SHARE_WIDTH_EM + 0.3));
        return {
            summary: { bounds: { x: 0, y: 0, width: summaryWidth, height }, fontSize, isBesidePanel: true },
            panel: { x: summaryWidth, y: 0, width: width - summaryWidth, height },
        };
    }
    const fontSize = clamp(Math.round(Math.min(width, height) / 9), 16, 48);
    const summaryHeight = Math.round(fontSize * 1.4);
    return {
        summary: { bounds: { x: 0, y: 0, width, height: summaryHeight }, fontSize, isBesidePanel: false },
        panel: { x: 0, y: summaryHeight, width, height: height - summaryHeight },
    };
}

/** The ceiling from above, with the front at the top. The source must have height speakers. */
export function layOutCeiling(context: ModuleContext): CeilingLayout {
    const hasLegend = chooseLegendDirection(context, context.width) !== null && context.height >= MIN_HEIGHT_FOR_LEGEND;
    const drawingHeight = context.height - (hasLegend ? LEGEND_ROW_HEIGHT : 0);
    const { summary, panel } = splitArea(context, drawingHeight);
    const speakers = getHeightSpeakers(context);
    const rowCount = speakers.length / 2;
    const tileWidth = (panel.width - TILE_GAP) / 2;
    const tileHeight = (panel.height - TILE_GAP * (rowCount - 1)) / rowCount;

    const origin = { x: panel.x + panel.width / 2, y: panel.y + panel.height / 2 };
    const horizontalScale = (panel.width - tileWidth) / 2 / SPEAKER_OFFSET;
    const verticalScale = (panel.height - tileHeight) / 2 / SPEAKER_OFFSET;
    const radius = Math.min(Math.sqrt(panel.width * panel.height) * PARTICLE_RADIUS_FACTOR, panel.width, panel.height);
    const glyphSize = getGlyphMetrics(context).glyphSize * GLYPH_SIZE_FACTOR;

    const tiles = speakers.map((speaker): Tile => {
        const centre = { x: origin.x + speaker.direction.x * horizontalScale, y: origin.y - speaker.direction.y * verticalScale };
        return {
            ...speaker,
            bounds: { x: centre.x - tileWidth / 2, y: centre.y - tileHeight / 2, width: tileWidth, height: tileHeight },
            glyph: { channels: [speaker.channel], centre, path: formatHeightSpeaker(centre, glyphSize), label: null },
            glowMark: `glow-${speaker.speaker}`,
            shareMark: `share-${speaker.speaker}`,
        };
    });

    return {
        summary,
        panel,
        tiles,
        particleView: { origin, horizontalScale, verticalScale, verticalAxis: 'y', radius, particleSet: 'heightParticles' },
        legend: hasLegend ? { direction: 'row', top: drawingHeight } : null,
    };
}
