import { type DirectionalSpeaker, getDirection, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { clamp } from '@/utility/clamp';
import type { Plot } from '../shared/plot';
import {
    createLfeGlyphs, formatHeightSpeaker, getGlyphMetrics, type Glyph, type GlyphMetrics, placeLabel, removeCrowdedLabels,
} from '../shared/room/glyphs';
import { formatRoundedRectangle, type Point } from '../shared/room/shapes';
import type { ModuleContext } from '../types';
import { type Camera, fitCamera, type Orientation, type ProjectedPoint, SILHOUETTE_RADIUS } from './camera';

interface RoomSpeaker extends DirectionalSpeaker {
    point: ProjectedPoint;
    glowMark: string;
}

export interface Room {
    orientation: Orientation;
    camera: Camera;
    listener: Point;
    /** In order of ascending azimuth. */
    speakers: RoomSpeaker[];
    glyphs: Glyph[];
    fontSize: number;
    /** Null when the module has no room for the readouts. */
    readoutFontSize: number | null;
}

/** The ear-level plane is drawn as a plinth of this thickness, in units of the room. */
export const PLINTH_Z = -0.05;
/** Wide enough for `R 135°`. */
export const READOUT_WIDTH_EM = 3.6;
/** Width over height, at the default orientation. */
const DOME_ASPECT = 1.4;
const MIN_SIZE_FOR_READOUTS = 148;
const MIN_WIDTH_FOR_ALL_LABELS = 200;
/** Enough to tell which way the room faces. */
const ESSENTIAL_LABELS = ['M', 'L', 'R'];

function formatCabinet({ x, y }: Point, glyphSize: number): string {
    const width = glyphSize * 0.7;
    return formatRoundedRectangle({ x: x - width / 2, y: y - glyphSize / 2, width, height: glyphSize }, width / 4);
}

function createGlyph({ speaker, channel, isHeight, point }: RoomSpeaker, listener: Point, metrics: GlyphMetrics): Glyph {
    const distance = Math.hypot(point.x - listener.x, point.y - listener.y);
    const outward = isHeight ? { x: 0, y: -1 } : { x: (point.x - listener.x) / distance, y: (point.y - listener.y) / distance };
    const glyphSize = metrics.glyphSize * point.magnification;
    return {
        channels: [channel],
        centre: point,
        path: isHeight ? formatHeightSpeaker(point, glyphSize) : formatCabinet(point, glyphSize),
        label: placeLabel(speaker, point, outward, { ...metrics, glyphSize }),
    };
}

/** The readouts take the bottom corners, beside the dome in a wide module and under it in any other that is large enough. */
function layOutReadouts({ width, height, detail }: ModuleContext): { fontSize: number; reservedHeight: number } | null {
    const fontSize = clamp(Math.round(Math.min(width, height) / 16), 13, 32);
    const isBesideDome = width >= height * DOME_ASPECT + 2 * fontSize * READOUT_WIDTH_EM;
    if (detail === 'minimal' || (!isBesideDome && Math.min(width, height) < MIN_SIZE_FOR_READOUTS)) {
        return null;
    }
    return { fontSize, reservedHeight: isBesideDome ? 0 : Math.round(fontSize * 1.5) };
}

export function layOutRoom(context: ModuleContext, orientation: Orientation): Room {
    const { width, height, source } = context;
    const metrics = getGlyphMetrics(context);
    const { glyphSize, fontSize } = metrics;
    const readouts = layOutReadouts(context);
    const drawingHeight = height - (readouts?.reservedHeight ?? 0);
    const hasAllLabels = metrics.hasLabels && Math.min(width, drawingHeight * DOME_ASPECT) >= MIN_WIDTH_FOR_ALL_LABELS;

    // Seen from high above, the front and rear speakers and their labels reach the top and bottom of the drawing.
    const sideMargin = glyphSize / 2 + (hasAllLabels ? 2 * fontSize : 2);
    const endMargin = glyphSize / 2 + (hasAllLabels ? 2 + (fontSize + 2) * orientation.pitch / 90 : 0);
    const area = { x: sideMargin, y: endMargin, width: width - 2 * sideMargin, height: drawingHeight - 2 * endMargin };
    const camera = fitCamera(orientation, area, PLINTH_Z);
    const listener = camera.project({ x: 0, y: 0, z: 0 });

    const speakers = getDirectionalSpeakers(source.speakers).map((speaker) => (
        { ...speaker, point: camera.project(speaker.direction), glowMark: `glow-${speaker.speaker}` }
    ));
    const glyphs = speakers.map((speaker) => {
        const hasLabels = hasAllLabels || (metrics.hasLabels && ESSENTIAL_LABELS.includes(speaker.speaker));
        return createGlyph(speaker, listener, { ...metrics, hasLabels });
    });

    return {
        orientation,
        camera,
        listener,
        speakers,
        glyphs: removeCrowdedLabels([...glyphs, ...createLfeGlyphs(source.speakers, { x: 0, y: 0 }, metrics)], context),
        fontSize,
        readoutFontSize: readouts?.fontSize ?? null,
    };
}

/** The smallest rectangle that the energy vector stays within. */
export function getVectorBounds({ orientation, camera, listener }: Room): Plot {
    const margin = 8 + camera.scale / 20;
    const radius = Math.ceil(camera.scale * SILHOUETTE_RADIUS + margin);
    const depthBelow = Math.ceil(camera.project(getDirection(180 - orientation.yaw)).y - listener.y + margin);
    return { x: Math.round(listener.x) - radius, y: Math.round(listener.y) - radius, width: 2 * radius, height: radius + depthBelow };
}
