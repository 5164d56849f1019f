import type { ReactElement } from 'react';
import LivePath from '../LivePath';
import type { Marks } from '../useMarks';
import { LAMP_MARKS } from './lampPainter';

interface SpeakerLampsProps {
    marks: Marks;
    colour: string;
    opacity?: number;
}

const STEP_OPACITIES = [0.22, 0.55, 0.85, 1];

/** The paths that `createLampPainter` draws into. They go in a moving Layer. */
export default function SpeakerLamps({ marks, colour, opacity = 1 }: SpeakerLampsProps): ReactElement {
    return (
        <>
            {LAMP_MARKS.map((name, index) => (
                <LivePath key={name} marks={marks} name={name} fill={colour} fillOpacity={STEP_OPACITIES[index] * opacity} />
            ))}
        </>
    );
}
