import { getDirection, RADIANS_PER_DEGREE, type Vector } from '@/dsp/spatial/directions';
import { clamp } from '@/utility/clamp';
import type { Plot } from '../shared/plot';
import type { Point } from '../shared/room/shapes';

/** Degrees. At yaw 0 the camera is behind the listener; `pitch` is its angle above ear level. */
export interface Orientation {
    yaw: number;
    pitch: number;
}

export interface ProjectedPoint extends Point {
    /** Above 1 for points nearer to the camera than the listener is. */
    magnification: number;
}

export interface Camera {
    /** Points for each unit of the room, at the listener. */
    scale: number;
    project(vector: Vector): ProjectedPoint;
}

/** Turned a little, or ahead and overhead would look the same; less than 30°, so that every left speaker stays on the left. */
export const DEFAULT_ORIENTATION: Orientation = { yaw: 16, pitch: 20 };

const MIN_PITCH = 5;
const MAX_PITCH = 90;
/** From the listener, in units of the room. */
const CAMERA_DISTANCE = 5;
/** The radius on screen of the sphere of speakers, in units of the room. */
export const SILHOUETTE_RADIUS = CAMERA_DISTANCE / Math.sqrt(CAMERA_DISTANCE ** 2 - 1);

export function turnCamera({ yaw, pitch }: Orientation, yawChange: number, pitchChange: number): Orientation {
    return { yaw: (yaw + yawChange % 360 + 360) % 360, pitch: clamp(pitch + pitchChange, MIN_PITCH, MAX_PITCH) };
}

function createProjection({ yaw, pitch }: Orientation, origin: Point, scale: number): Camera['project'] {
    const sinYaw = Math.sin(yaw * RADIANS_PER_DEGREE);
    const cosYaw = Math.cos(yaw * RADIANS_PER_DEGREE);
    const sinPitch = Math.sin(pitch * RADIANS_PER_DEGREE);
    const cosPitch = Math.cos(pitch * RADIANS_PER_DEGREE);
    return ({ x, y, z }) => {
        const right = x * cosYaw - y * sinYaw;
        const forward = x * sinYaw + y * cosYaw;
        const up = forward * sinPitch + z * cosPitch;
        const magnification = CAMERA_DISTANCE / (CAMERA_DISTANCE + forward * cosPitch - z * sinPitch);
        return { x: origin.x + right * magnification * scale, y: origin.y - up * magnification * scale, magnification };
    };
}

/** Returns the camera that shows the dome as large as `bounds` allow. `floorZ` is the height of the lowest thing drawn. */
export function fitCamera(orientation: Orientation, bounds: Plot, floorZ: number): Camera {
    const nearestFloorPoint = { ...getDirection(180 - orientation.yaw), z: floorZ };
    const extentBelow = createProjection(orientation, { x: 0, y: 0 }, 1)(nearestFloorPoint).y;
    const scale = Math.max(4, Math.min(bounds.width / (2 * SILHOUETTE_RADIUS), bounds.height / (SILHOUETTE_RADIUS + extentBelow)));
    const origin = { x: bounds.x + bounds.width / 2, y: bounds.y + (bounds.height + (SILHOUETTE_RADIUS - extentBelow) * scale) / 2 };
    return { scale, project: createProjection(orientation, origin, scale) };
}
