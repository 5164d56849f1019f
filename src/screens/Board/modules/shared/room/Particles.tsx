import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import LivePath from '../LivePath';
import type { Marks } from '../useMarks';
import { FREQUENCY_RANGES } from './frequencyRanges';
import { PARTICLE_MARKS } from './particlePainter';

const HALO_OPACITY = 0.08;

/** The paths that `createParticlePainter` draws into. They go in a moving Layer. */
export default function Particles({ marks }: { marks: Marks }): ReactElement {
    const { palette } = useTheme();
    const colours = FREQUENCY_RANGES.map(({ colourIdx }) => palette[colourIdx]);
    return (
        <>
            {PARTICLE_MARKS.map(({ halos }, range) => (
                <LivePath key={halos} marks={marks} name={halos} fill={colours[range]} fillOpacity={HALO_OPACITY} />
            ))}
            {PARTICLE_MARKS.map(({ particles }, range) => (
                <LivePath key={particles} marks={marks} name={particles} fill={colours[range]} />
            ))}
        </>
    );
}
