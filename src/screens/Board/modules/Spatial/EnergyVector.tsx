import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { getPaletteIndex } from '@/utility/palette';
import LivePath from '../shared/LivePath';
import type { Marks } from '../shared/useMarks';
import { TRAIL_PARTS } from './painter';

const TRAIL_COLOUR_INDEX = getPaletteIndex('amber');
/** For each of TRAIL_PARTS. */
const TRAIL_STYLES = [{ opacity: 0.95, widthFactor: 1.5 }, { opacity: 0.55, widthFactor: 1.1 }, { opacity: 0.25, widthFactor: 0.8 }];

/** The energy vector, the plane between it and the floor, and its trail. They go in a moving Layer. */
export default function EnergyVector({ marks, lineWidth }: { marks: Marks; lineWidth: number }): ReactElement {
    const { colours: { text }, palette } = useTheme();
    return (
        <>
            <LivePath marks={marks} name="vector-plane" fill={text} fillOpacity={0.16} />
            {TRAIL_PARTS.map(({ mark }, index) => (
                <LivePath
                    key={mark}
                    marks={marks}
                    name={mark}
                    fill="none"
                    stroke={palette[TRAIL_COLOUR_INDEX]}
                    strokeOpacity={TRAIL_STYLES[index].opacity}
                    strokeWidth={lineWidth * TRAIL_STYLES[index].widthFactor}
                    strokeLinejoin="round"
                />
            ))}
            <LivePath marks={marks} name="vector" stroke={text} strokeWidth={lineWidth} strokeLinecap="round" />
            <LivePath marks={marks} name="vector-tip" fill={text} stroke={text} strokeOpacity={0.25} strokeWidth={3 * lineWidth} />
        </>
    );
}
