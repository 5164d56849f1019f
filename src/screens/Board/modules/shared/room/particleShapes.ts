import { formatCoordinate } from '../pathData';
import { formatDiscArc } from './shapes';

/** Relative path commands, and the whole points from the particle's centre to where they start. */
interface ParticleShape {
    offsetX: number;
    offsetY: number;
    commands: string;
}

/** A particle shrinks through three stages. A large one also has a halo, which is the fourth. */
export const STAGE_RADIUS_FACTORS = [1, 0.7, 0.42, 4.5];
export const HALO_STAGE = 3;
export const MAX_SIZE_INDEX = 12;

const MIN_SIZE_INDEX_WITH_HALO = 5;
const MAX_RADIUS = 5;
/** A smaller particle is a square, which looks the same and costs a tablet far less to parse and fill. */
const MIN_DISC_RADIUS = 1.1;
const MIN_LARGE_SQUARE_RADIUS = 0.75;
// Anticlockwise like a disc, so that overlapping shapes leave no hole.
const SMALL_SQUARE: ParticleShape = { offsetX: 0, offsetY: 0, commands: 'v1h1v-1z' };
const LARGE_SQUARE: ParticleShape = { offsetX: -1, offsetY: -1, commands: 'v1.5h1.5v-1.5z' };

/** Prime, so that the scatter does not repeat in step with the snapshots. */
const SCATTER_COUNT = 1021;

/** Normally distributed offsets, from a quadratic sequence that shows no pattern. Particles at the edge of a cloud are smaller. */
export const SCATTER = Array.from({ length: SCATTER_COUNT }, (_value, index) => {
    const quantile = (index * index * Math.SQRT2) % 1;
    const angle = index * index * Math.E;
    const distance = Math.sqrt(-2 * Math.log(1 - 0.98 * quantile));
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle), sizeFactor: 1 - 0.6 * quantile };
});

function createShape(radius: number): ParticleShape {
    if (radius >= MIN_DISC_RADIUS) {
        return { offsetX: 0, offsetY: -Math.round(radius), commands: formatDiscArc(formatCoordinate(radius)) };
    }
    return radius >= MIN_LARGE_SQUARE_RADIUS ? LARGE_SQUARE : SMALL_SQUARE;
}

/** Returns the shapes for a view of `viewRadius`, by size index and then by stage. */
export function createParticleShapes(viewRadius: number): ParticleShape[][] {
    const largestRadius = Math.min(2 + viewRadius / 140, MAX_RADIUS);
    return Array.from({ length: MAX_SIZE_INDEX + 1 }, (_value, sizeIndex) => {
        const radius = largestRadius * (0.2 + 0.8 * sizeIndex / MAX_SIZE_INDEX);
        const factors = sizeIndex >= MIN_SIZE_INDEX_WITH_HALO ? STAGE_RADIUS_FACTORS : STAGE_RADIUS_FACTORS.slice(0, HALO_STAGE);
        return factors.map((factor) => createShape(radius * factor));
    });
}
