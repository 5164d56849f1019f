import {
    FREQUENCY_RANGE_COUNT, PARTICLE_POWER, PARTICLE_RANGE, PARTICLE_STRIDE, PARTICLE_X, PARTICLE_Y, PARTICLE_Z,
} from '@/dsp/kernels/spatial/constants';
import type { FieldReading, FieldSnapshot } from '@/metering/spatial/soundField';
import type { SetMark } from '../../types';
import { formatPoint } from '../pathData';
import { getLevelFraction, type LevelScale } from './levelScale';
import { memoiseBySnapshot } from './memoiseBySnapshot';
import { createParticleShapes, HALO_STAGE, MAX_SIZE_INDEX, SCATTER, STAGE_RADIUS_FACTORS } from './particleShapes';
import type { Point } from './shapes';

/** A flat view of the room: x runs to the right and `verticalAxis` runs up the screen. */
export interface ParticleView {
    /** The listener. */
    origin: Point;
    /** Points for each unit of the room. */
    horizontalScale: number;
    verticalScale: number;
    verticalAxis: 'y' | 'z';
    /** The radius of a disc about as large as the drawing. It sets the particles' size, number and scatter. */
    radius: number;
    particleSet: 'particles' | 'heightParticles';
}

/** The marks of each frequency range. */
export const PARTICLE_MARKS = Array.from({ length: FREQUENCY_RANGE_COUNT }, (_value, range) => ({
    particles: `particles-${range}`,
    halos: `halos-${range}`,
}));

/** A particle never moves; it only ages. Ages are in snapshots. */
const STAGES_BY_AGE = [0, 0, 0, 0, 1, 1, 1, 2, 2, 2];
const HALO_LIFETIME = 4;
/** The standard deviation of the scatter, as a fraction of the view's radius. Without it, a steady tone would be one dot. */
const SCATTER_FRACTION = 0.042;

/** Returns a function that formats a snapshot's particles. Its result has path data at index `stage * FREQUENCY_RANGE_COUNT + range`. */
function createSnapshotFormatter(view: ParticleView, scale: LevelScale): (snapshot: FieldSnapshot) => string[] {
    const { origin, horizontalScale, verticalScale, particleSet } = view;
    const verticalField = view.verticalAxis === 'y' ? PARTICLE_Y : PARTICLE_Z;
    const maxParticleCount = Math.ceil(view.radius ** 1.3 / 15);
    const scatterScale = view.radius * SCATTER_FRACTION;
    const shapesBySize = createParticleShapes(view.radius);

    return (snapshot) => {
        const particles = snapshot[particleSet];
        const particleCount = Math.min(maxParticleCount, particles.length / PARTICLE_STRIDE);
        const paths = new Array<string>(STAGE_RADIUS_FACTORS.length * FREQUENCY_RANGE_COUNT).fill('');
        for (let index = 0; index < particleCount; index++) {
            const offset = index * PARTICLE_STRIDE;
            const level = getLevelFraction(particles[offset + PARTICLE_POWER], scale);
            if (level === 0) {
                continue;
            }
            const scatter = SCATTER[(snapshot.sequence * particleCount + index) % SCATTER.length];
            const x = Math.round(origin.x + particles[offset + PARTICLE_X] * horizontalScale + scatter.x * scatterScale);
            const y = Math.round(origin.y - particles[offset + verticalField] * verticalScale + scatter.y * scatterScale);
            const range = particles[offset + PARTICLE_RANGE];
            const shapes = shapesBySize[Math.round(level * scatter.sizeFactor * MAX_SIZE_INDEX)];
            for (let stage = 0; stage < shapes.length; stage++) {
                const { offsetX, offsetY, commands } = shapes[stage];
                paths[stage * FREQUENCY_RANGE_COUNT + range] += `M${formatPoint(x + offsetX, y + offsetY)}${commands}`;
            }
        }
        return paths;
    };
}

/** Returns a function that sets PARTICLE_MARKS from a reading. A particle's size shows its band's level on `scale`. */
export function createParticlePainter(view: ParticleView, scale: LevelScale, setMark: SetMark): (reading: FieldReading) => void {
    const formatSnapshot = memoiseBySnapshot(createSnapshotFormatter(view, scale));

    return ({ snapshots }) => {
        const pathsByAge = snapshots.slice(0, STAGES_BY_AGE.length).map(formatSnapshot);
        const newestPaths = pathsByAge.slice(0, HALO_LIFETIME);
        PARTICLE_MARKS.forEach(({ particles, halos }, range) => {
            setMark(particles, pathsByAge.map((paths, age) => paths[STAGES_BY_AGE[age] * FREQUENCY_RANGE_COUNT + range]).join(''));
            setMark(halos, newestPaths.map((paths) => paths[HALO_STAGE * FREQUENCY_RANGE_COUNT + range]).join(''));
        });
    };
}
