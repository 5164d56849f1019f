import { getAzimuth, getElevation, type Vector } from '@/dsp/spatial/directions';
import { NO_READING } from '../shared/figures';

/** A shorter energy vector means sound from all around, whose direction would be an arbitrary number. */
const MIN_DIRECTIONAL_LENGTH = 0.1;

/** Whole degrees from straight ahead, after the speaker letter of that side: `L 30°`, `0°`, `R 135°`. */
export function formatAzimuth(vector: Vector): string {
    if (Math.hypot(vector.x, vector.y) < MIN_DIRECTIONAL_LENGTH) {
        return NO_READING;
    }
    const azimuth = getAzimuth(vector);
    const degrees = Math.round(Math.abs(azimuth));
    return degrees % 180 === 0 ? `${degrees}°` : `${azimuth > 0 ? 'L' : 'R'} ${degrees}°`;
}

export function formatElevation(vector: Vector): string {
    return Math.hypot(vector.x, vector.y, vector.z) < MIN_DIRECTIONAL_LENGTH ? NO_READING : `${Math.round(getElevation(vector))}°`;
}
