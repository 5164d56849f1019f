import {
    FREQUENCY_RANGE_COUNT, PARTICLE_POWER, PARTICLE_RANGE, PARTICLE_STRIDE, PARTICLE_X, PARTICLE_Y, PARTICLE_Z,
} from '@/dsp/kernels/spatial/constants';
import type { FieldReading, FieldSnapshot } from '@/metering/spatial/soundField';
import { clamp } from '@/utility/clamp';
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

/** For each frequency range, the marks of its new particles and of its fading ones. */
export const PARTICLE_MARKS = Array.from({ length: FREQUENCY_RANGE_COUNT }, (_value, range) => ({
    fresh: `particles-${range}`,
    fading: `particles-${range}-fading`,
}));

/** A particle does not move. It shrinks through these stages, and is drawn dimmer after the first. */
const STAGE_RADIUS_FACTORS = [1, 0.8, 0.5];
/** The stage at each age, in snapshots. */
const STAGES_BY_AGE = [0, 0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 2];
const SIZE_STEP_COUNT = 12;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Prime, so that the scatter does not repeat in step with the snapshots. */
const SCATTER_COUNT = 1021;
/** The standard deviation of the scatter, as a fraction of the view's radius. Without it, a steady tone would be one dot. */
const SCATTER_FRACTION = 0.042;

/** Normally distributed offsets. Particles far from the middle of their cloud are smaller. */
const SCATTER = Array.from({ length: SCATTER_COUNT }, (_value, index) => {
    const quantile = (index * Math.SQRT2) % 1;
    const distance = Math.sqrt(-2 * Math.log(1 - 0.98 * quantile));
    return { x: distance * Math.cos(index * GOLDEN_ANGLE), y: distance * Math.sin(index * GOLDEN_ANGLE), sizeFactor: 1 - 0.6 * quantile };
});

/** Returns the disc of each stage, for each size step. */
function createDiscs(viewRadius: number): Array<Array<{ radius: number; arc: string }>> {
    const largestRadius = clamp(1.9 + viewRadius / 85, 2.2, 6);
    return Array.from({ length: SIZE_STEP_COUNT + 1 }, (_value, step) => STAGE_RADIUS_FACTORS.map((factor) => {
        const radius = Math.max(0.5, Math.round(10 * largestRadius * factor * (0.2 + 0.8 * step / SIZE_STEP_COUNT)) / 10);
        return { radius, arc: formatDiscArc(String(radius)) };
    }));
}

/** Returns a function that sets PARTICLE_MARKS from a reading. A particle's size shows its band's level on `scale`. */
export function createParticlePainter(view: ParticleView, scale: LevelScale, setMark: SetMark): (reading: FieldReading) => void {
    const { origin, horizontalScale, verticalScale, particleSet } = view;
    const verticalField = view.verticalAxis === 'y' ? PARTICLE_Y : PARTICLE_Z;
    const maxParticleCount = Math.round(6 + view.radius / 4.5);
    const scatterScale = view.radius * SCATTER_FRACTION;
    const discs = createDiscs(view.radius);

    /** Returns path data at index `stage * FREQUENCY_RANGE_COUNT + range`. */
    const formatSnapshot = memoiseBySnapshot((snapshot: FieldSnapshot): string[] => {
        const particles = snapshot[particleSet];
        const particleCount = Math.min(maxParticleCount, particles.length / PARTICLE_STRIDE);
        const paths = new Array<string>(STAGE_RADIUS_FACTORS.length * FREQUENCY_RANGE_COUNT).fill('');
        for (let index = 0; index < particleCount; index++) {
            const offset = index * PARTICLE_STRIDE;
            const level = getLevelFraction(particles[offset + PARTICLE_POWER], scale);
            if (level === 0) {
                continue;
            }
            const scatter = SCATTER[(snapshot.sequence * particleCount + index) % SCATTER_COUNT];
            const moveCommand = `M${formatCoordinate(origin.x + particles[offset + PARTICLE_X] * horizontalScale + scatter.x * scatterScale)} `;
            const y = origin.y - particles[offset + verticalField] * verticalScale + scatter.y * scatterScale;
            const stageDiscs = discs[Math.round(level * scatter.sizeFactor * SIZE_STEP_COUNT)];
            const range = particles[offset + PARTICLE_RANGE];
            for (let stage = 0; stage < stageDiscs.length; stage++) {
                const { radius, arc } = stageDiscs[stage];
                paths[stage * FREQUENCY_RANGE_COUNT + range] += moveCommand + formatCoordinate(y - radius) + arc;
            }
        }
        return paths;
    });

    return ({ snapshots }) => {
        const pathsByAge = snapshots.slice(0, STAGES_BY_AGE.length).map(formatSnapshot);
        PARTICLE_MARKS.forEach(({ fresh, fading }, range) => {
            const freshPaths: string[] = [];
            const fadingPaths: string[] = [];
            for (let age = 0; age < pathsByAge.length; age++) {
                const stage = STAGES_BY_AGE[age];
                (stage === 0 ? freshPaths : fadingPaths).push(pathsByAge[age][stage * FREQUENCY_RANGE_COUNT + range]);
            }
            setMark(fresh, freshPaths.join(''));
            setMark(fading, fadingPaths.join(''));
        });
    };
}
