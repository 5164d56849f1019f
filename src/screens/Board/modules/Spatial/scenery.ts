import { getDirection } from '@/dsp/spatial/directions';
import { getPolarPoint } from '../shared/room/planView';
import { formatPolygon, formatPolyline, type Point, sampleCurve } from '../shared/room/shapes';
import { SILHOUETTE_RADIUS } from './camera';
import { PLINTH_Z, type Room } from './geometry';

type SceneryPart = 'shell' | 'farRibs' | 'nearRibs' | 'plinth' | 'floor' | 'floorGrid' | 'screen' | 'heightLayer';

const RIB_AZIMUTHS = Array.from({ length: 12 }, (_value, index) => index * 30);
const HOOP_ELEVATIONS = [22.5, 45];
/** The picture screen marks the front of the room. */
const SCREEN_HALF_WIDTH_DEGREES = 24;
const SCREEN_HEIGHT = 0.36;

/** Part of a horizontal circle around the listener. `radius` and `z` are in units of the room. */
function sampleHoop({ camera }: Room, radius: number, z: number, fromAzimuth = 0, toAzimuth = 360): Point[] {
    return sampleCurve(fromAzimuth, toAzimuth, (azimuth) => {
        const { x, y } = getDirection(azimuth);
        return camera.project({ x: x * radius, y: y * radius, z });
    });
}

/** The ribs and hoops of the half of the dome that is centred on `middleAzimuth`. */
function formatDomeHalf(room: Room, middleAzimuth: number): string {
    const ribs = RIB_AZIMUTHS
        .filter((azimuth) => getDirection(azimuth - middleAzimuth).y > -1e-9)
        .map((azimuth) => sampleCurve(0, 90, (elevation) => room.camera.project(getDirection(azimuth, elevation))));
    const hoops = HOOP_ELEVATIONS
        .map((elevation) => getDirection(0, elevation))
        .map(({ y: radius, z }) => sampleHoop(room, radius, z, middleAzimuth - 90, middleAzimuth + 90));
    return [...ribs, ...hoops].map(formatPolyline).join('');
}

/** Path data for the parts of the room that do not move with the audio. */
export function formatScenery(room: Room): Record<SceneryPart, string> {
    const { orientation, camera, listener, speakers } = room;
    const spokes = RIB_AZIMUTHS.map((azimuth) => [listener, camera.project(getDirection(azimuth))]);
    const heightPoints = speakers.filter(({ isHeight }) => isHeight).map(({ point }) => point);
    return {
        shell: formatPolyline(sampleCurve(-94, 94, (angle) => getPolarPoint(listener, camera.scale * SILHOUETTE_RADIUS, angle))),
        farRibs: formatDomeHalf(room, -orientation.yaw),
        nearRibs: formatDomeHalf(room, 180 - orientation.yaw),
        plinth: formatPolygon(sampleHoop(room, 1, PLINTH_Z)),
        floor: formatPolygon(sampleHoop(room, 1, 0)),
        floorGrid: [...spokes, sampleHoop(room, 1 / 3, 0), sampleHoop(room, 2 / 3, 0)].map(formatPolyline).join(''),
        screen: formatPolygon([
            ...sampleHoop(room, 1, 0, -SCREEN_HALF_WIDTH_DEGREES, SCREEN_HALF_WIDTH_DEGREES),
            ...sampleHoop(room, 1, SCREEN_HEIGHT, SCREEN_HALF_WIDTH_DEGREES, -SCREEN_HALF_WIDTH_DEGREES),
        ]),
        heightLayer: heightPoints.length > 0 ? formatPolygon(heightPoints) : '',
    };
}
