import { SPEAKER_POSITIONS, type Speaker } from '@/stream/formats';

/** x is to the right, y to the front and z up. The listener is at the origin, and the speakers are on the unit sphere. */
export interface Vector {
    x: number;
    y: number;
    z: number;
}

/** A channel of a source other than the LFE. */
export interface DirectionalSpeaker {
    speaker: Speaker;
    /** Index into the source's `speakers`. */
    channel: number;
    /** Degrees from straight ahead, positive to the left. */
    azimuth: number;
    direction: Vector;
    isHeight: boolean;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the unit vector for angles in degrees. Positive `azimuth` is to the left. */
export function getDirection(azimuth: number, elevation = 0): Vector {
    const horizontalLength = Math.cos(elevation * RADIANS_PER_DEGREE);
    return {
        x: -Math.sin(azimuth * RADIANS_PER_DEGREE) * horizontalLength,
        y: Math.cos(azimuth * RADIANS_PER_DEGREE) * horizontalLength,
        z: Math.sin(elevation * RADIANS_PER_DEGREE),
    };
}

export function getAzimuth({ x, y }: Vector): number {
    return Math.atan2(-x, y) / RADIANS_PER_DEGREE;
}

export function getElevation({ x, y, z }: Vector): number {
    return Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE;
}

/** Returns every speaker but the LFE, by ascending azimuth: anticlockwise from behind the listener's right. */
export function getDirectionalSpeakers(speakers: readonly Speaker[]): DirectionalSpeaker[] {
    return speakers
        .flatMap((speaker, channel) => {
            if (speaker === 'LFE') {
                return [];
            }
            const { azimuth, elevation } = SPEAKER_POSITIONS[speaker];
            return [{ speaker, channel, azimuth, direction: getDirection(azimuth, elevation), isHeight: elevation > 0 }];
        })
        .sort((first, second) => first.azimuth - second.azimuth);
}

export function sumSpeakerPowers(speakers: readonly DirectionalSpeaker[], channelPowers: readonly number[]): number {
    return speakers.reduce((sum, { channel }) => sum + channelPowers[channel], 0);
}

/** Gerzon's energy vector: the mean of the speakers' directions, weighted by power. It is zero in silence. */
export function computeEnergyVector(speakers: readonly DirectionalSpeaker[], channelPowers: readonly number[]): Vector {
    const totalPower = sumSpeakerPowers(speakers, channelPowers);
    const vector = { x: 0, y: 0, z: 0 };
    if (totalPower > 0) {
        speakers.forEach(({ channel, direction }) => {
            const share = channelPowers[channel] / totalPower;
            vector.x += share * direction.x;
            vector.y += share * direction.y;
            vector.z += share * direction.z;
        });
    }
    return vector;
}
