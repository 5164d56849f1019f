import { getDirection, getDirectionalSpeakers } from '@/dsp/spatial/directions';
import { createLfeGlyphs, formatHeightSpeaker, getGlyphMetrics, type Glyph, placeLabel } from '../shared/room/glyphs';
import { formatPolygon, formatPolyline, type Point, type Rectangle, sampleCurve } from '../shared/room/shapes';
import type { ModuleContext } from '../types';
import { type Camera, fitCamera, type Orientation, type ProjectedPoint, SILHOUETTE_RADIUS } from './camera';

export interface RoomSpeaker {
    channel: number;
    isHeight: boolean;
    point: ProjectedPoint;
    glowMark: string;
}

export interface Room {
    camera: Camera;
    listener: Point;
    /** In order of ascending azimuth. */
    speakers: RoomSpeaker[];
    glyphs: Glyph[];
    fontSize: number;
    bounds: Rectangle;
}

/** The ear-level plane is drawn as a plinth of this thickness, in units of the room. */
const PLINTH_Z = -0.05;
const RIB_STEP_DEGREES = 30;
const HOOP_ELEVATIONS = [22.5, 45, 67.5];
const MIN_SCALE_FOR_ALL_LABELS = 75;
const ESSENTIAL_LABELS = ['M', 'L', 'C', 'R'];

/** A cabinet: an upright rectangle with rounded corners. */
function formatCabinet({ x, y }: Point, size: number): string {
    return formatPolygon([[-1, -1], [1, -1], [1, 1], [-1, 1]].map(([right, down]) => ({ x: x + right * size * 0.36, y: y + down * size * 0.52 })));
}

export function layOutRoom(context: ModuleContext, orientation: Orientation): Room {
    const { width, height, source } = context;
    const metrics = getGlyphMetrics(context);
    const { glyphSize, fontSize, hasLabels } = metrics;
    const sideMargin = glyphSize / 2 + (hasLabels ? 2 * fontSize : 0);
    const endMargin = hasLabels ? glyphSize / 2 + 2 + (fontSize + 2) * Math.max(0, orientation.pitch / 45 - 1) : 2;
    const camera = fitCamera(orientation, { x: sideMargin, y: endMargin, width: width - 2 * sideMargin, height: height - 2 * endMargin }, PLINTH_Z);
    const listener = camera.project({ x: 0, y: 0, z: 0 });

    const placedSpeakers = getDirectionalSpeakers(source.speakers).map((speaker) => (
        { ...speaker, point: camera.project(speaker.direction), glowMark: `glow-${speaker.speaker}` }
    ));
    const glyphs = placedSpeakers.map(({ speaker, channel, isHeight, point }): Glyph => {
        const distance = Math.hypot(point.x - listener.x, point.y - listener.y);
        const outward = isHeight ? { x: 0, y: -1 } : { x: (point.x - listener.x) / distance, y: (point.y - listener.y) / distance };
        const size = glyphSize * point.magnification;
        const hasLabel = camera.scale >= MIN_SCALE_FOR_ALL_LABELS || ESSENTIAL_LABELS.includes(speaker);
        return {
            channels: [channel],
            centre: point,
            path: isHeight ? formatHeightSpeaker(point, size) : formatCabinet(point, size),
            label: hasLabel ? placeLabel(speaker, point, outward, { ...metrics, glyphSize: size }) : null,
        };
    });

    const halfWidth = Math.min(width / 2, camera.scale * SILHOUETTE_RADIUS + sideMargin);
    const top = Math.max(0, listener.y - camera.scale * SILHOUETTE_RADIUS - endMargin);
    const bounds = { x: Math.floor(listener.x - halfWidth), y: Math.floor(top), width: Math.ceil(2 * halfWidth), height: Math.ceil(height - 2 * top) };
    return { camera, listener, speakers: placedSpeakers, glyphs: [...glyphs, ...createLfeGlyphs(source.speakers, bounds, metrics)], fontSize, bounds };
}

/** A horizontal circle around the listener, in units of the room. */
function formatHoop({ camera }: Room, radius: number, z: number): string {
    return formatPolygon(sampleCurve(0, 360, (azimuth) => {
        const { x, y } = getDirection(azimuth);
        return camera.project({ x: x * radius, y: y * radius, z });
    }));
}

/** Path data for the parts of the room that do not move with the audio. */
export function formatRoom(room: Room): Record<'plinth' | 'floor' | 'floorGrid' | 'dome' | 'heightLayer', string> {
    const { camera, listener, speakers } = room;
    const ribAzimuths = Array.from({ length: 360 / RIB_STEP_DEGREES }, (_value, index) => index * RIB_STEP_DEGREES);
    const topElevation = Math.max(...HOOP_ELEVATIONS);
    const ribs = ribAzimuths.map((azimuth) => sampleCurve(0, topElevation, (elevation) => camera.project(getDirection(azimuth, elevation))));
    const hoops = HOOP_ELEVATIONS.map((elevation) => getDirection(0, elevation)).map(({ y, z }) => formatHoop(room, y, z));
    const spokes = ribAzimuths.map((azimuth) => [listener, camera.project(getDirection(azimuth))]);
    const heightPoints = speakers.filter(({ isHeight }) => isHeight).map(({ point }) => point);
    return {
        plinth: formatHoop(room, 1, PLINTH_Z),
        floor: formatHoop(room, 1, 0),
        floorGrid: spokes.map(formatPolyline).join('') + formatHoop(room, 1 / 3, 0) + formatHoop(room, 2 / 3, 0),
        dome: ribs.map(formatPolyline).join('') + hoops.join(''),
        heightLayer: heightPoints.length > 0 ? formatPolygon(heightPoints) : '',
    };
}
