import {
    FREQUENCY_RANGE_COUNT, PARTICLE_POWER, PARTICLE_RANGE, PARTICLE_STRIDE, PARTICLE_X, PARTICLE_Y, PARTICLE_Z,
} from '@/dsp/kernels/spatial/constants';
import type { FieldReading, FieldSnapshot } from '@/metering/spatial/soundField';
import { clamp } from '@/utility/clamp';
import { roundToTenth } from '@/utility/formatNumber';
import type { SetMark } from '../../types';
import { formatCoordinate } from '../pathData';
import { getLevelFraction, type LevelScale } from './levelScale';
import { memoiseBySnapshot } from './memoiseBySnapshot';
import { formatDiscArc, type Point } from './shapes';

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

interface Disc {
    radius: number;
    arc: string;
}

/** The marks of each frequency range. */
export const PARTICLE_MARKS = Array.from({ length: FREQUENCY_RANGE_COUNT }, (_value, range) => ({
    particles: `particles-${range}`,
    halos: `halos-${range}`,
}));

/** A particle does not move. It is drawn in three ever smaller forms, and a loud one has a fourth, its halo, while it is new. */
const FORM_RADIUS_FACTORS = [1, 0.7, 0.42, 4.5];
const HALO_FORM = 3;
/** Ages are in snapshots. */
const FORMS_BY_AGE = [0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 2];
const HALO_LIFETIME = 5;

const SIZE_STEP_COUNT = 12;
const MIN_SIZE_STEP_WITH_HALO = 5;
const MIN_RADIUS = 0.4;

/** Prime, so that the scatter does not repeat in step with the snapshots. */
const SCATTER_COUNT = 1021;
/** The standard deviation of the scatter, as a fraction of the view's radius. Without it, a steady tone would be one dot. */
const SCATTER_FRACTION = 0.042;

/** Normally distributed offsets, from a quadratic sequence that shows no pattern. Particles at the edge of a cloud are smaller. */
const SCATTER = Array.from({ length: SCATTER_COUNT }, (_value, index) => {
    const quantile = (index * index * Math.SQRT2) % 1;
    const angle = index * index * Math.E;
    const distance = Math.sqrt(-2 * Math.log(1 - 0.98 * quantile));
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle), sizeFactor: 1 - 0.6 * quantile };
});

/** Returns the discs of each size step, by form. */
function createDiscs(viewRadius: number): Disc[][] {
    const largestRadius = clamp(1.6 + viewRadius / 125, 2, 5);
    return Array.from({ length: SIZE_STEP_COUNT + 1 }, (_value, step) => {
        const factors = step >= MIN_SIZE_STEP_WITH_HALO ? FORM_RADIUS_FACTORS : FORM_RADIUS_FACTORS.slice(0, HALO_FORM);
        return factors.map((factor) => {
            const radius = Math.max(MIN_RADIUS, roundToTenth(largestRadius * factor * (0.2 + 0.8 * step / SIZE_STEP_COUNT)));
            return { radius, arc: formatDiscArc(String(radius)) };
        });
    });
}

/** Returns a function that formats a snapshot's particles. Its result has path data at index `form * FREQUENCY_RANGE_COUNT + range`. */
function createSnapshotFormatter(view: ParticleView, scale: LevelScale): (snapshot: FieldSnapshot) => string[] {
    const { origin, horizontalScale, verticalScale, particleSet } = view;
    const verticalField = view.verticalAxis === 'y' ? PARTICLE_Y : PARTICLE_Z;
    const maxParticleCount = Math.round(4 + view.radius / 3.2);
    const scatterScale = view.radius * SCATTER_FRACTION;
    const discsBySize = createDiscs(view.radius);

    return (snapshot) => {
        const particles = snapshot[particleSet];
        const particleCount = Math.min(maxParticleCount, particles.length / PARTICLE_STRIDE);
        const paths = new Array<string>(FORM_RADIUS_FACTORS.length * FREQUENCY_RANGE_COUNT).fill('');
        for (let index = 0; index < particleCount; index++) {
            const offset = index * PARTICLE_STRIDE;
            const level = getLevelFraction(particles[offset + PARTICLE_POWER], scale);
            if (level === 0) {
                continue;
            }
            const scatter = SCATTER[(snapshot.sequence * particleCount + index) % SCATTER_COUNT];
            const x = origin.x + particles[offset + PARTICLE_X] * horizontalScale + scatter.x * scatterScale;
            const y = origin.y - particles[offset + verticalField] * verticalScale + scatter.y * scatterScale;
            const range = particles[offset + PARTICLE_RANGE];
            const discs = discsBySize[Math.round(level * scatter.sizeFactor * SIZE_STEP_COUNT)];
            const xText = formatCoordinate(x);
            for (let form = 0; form < discs.length; form++) {
                const { radius, arc } = discs[form];
                paths[form * FREQUENCY_RANGE_COUNT + range] += `M${xText} ${formatCoordinate(y - radius)}${arc}`;
            }
        }
        return paths;
    };
}

/** Returns a function that sets PARTICLE_MARKS from a reading. A particle's size shows its band's level on `scale`. */
export function createParticlePainter(view: ParticleView, scale: LevelScale, setMark: SetMark): (reading: FieldReading) => void {
    const formatSnapshot = memoiseBySnapshot(createSnapshotFormatter(view, scale));

    return ({ snapshots }) => {
        const pathsByAge = snapshots.slice(0, FORMS_BY_AGE.length).map(formatSnapshot);
        const newestPaths = pathsByAge.slice(0, HALO_LIFETIME);
        PARTICLE_MARKS.forEach(({ particles, halos }, range) => {
            setMark(particles, pathsByAge.map((paths, age) => paths[FORMS_BY_AGE[age] * FREQUENCY_RANGE_COUNT + range]).join(''));
            setMark(halos, newestPaths.map((paths) => paths[HALO_FORM * FREQUENCY_RANGE_COUNT + range]).join(''));
        });
    };
}
