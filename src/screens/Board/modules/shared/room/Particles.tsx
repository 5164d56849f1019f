import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import LivePath from '../LivePath';
import type { Marks } from '../useMarks';
import { FREQUENCY_RANGES } from './frequencyRanges';
import { PARTICLE_MARKS } from './particlePainter';

const FADING_OPACITY = 0.45;

/** The paths that `createParticlePainter` draws into. They go in a moving Layer. */
export default function Particles({ marks }: { marks: Marks }): ReactElement {
    const { palette } = useTheme();
    const colours = FREQUENCY_RANGES.map(({ colourIdx }) => palette[colourIdx]);
    return (
        <>
            {PARTICLE_MARKS.map(({ fading }, range) => (
                <LivePath key={fading} marks={marks} name={fading} fill={colours[range]} fillOpacity={FADING_OPACITY} />
            ))}
            {PARTICLE_MARKS.map(({ fresh }, range) => <LivePath key={fresh} marks={marks} name={fresh} fill={colours[range]} />)}
        </>
    );
}
