import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../../shared/Layer';
import LivePath from '../../shared/LivePath';
import type { Marks } from '../../shared/useMarks';
import { getLevelY } from '../layout';
import { getLevelZones } from '../scale';
import type { StripProps } from './types';

const PEAK_OPACITY = 0.5;
/** The lowest zone is almost always lit, so it fades towards the floor. */
const FLOOR_OPACITY = 0.3;

/** The moving bars. The zones are hard stops of one gradient, so each kind of mark is a single path. */
export default function StripBars({ context, strip, marks, index }: StripProps & { marks: Marks; index: number }): ReactElement {
    const { palette } = useTheme();
    const gradientId = useId();
    const { bars } = strip;
    const bottom = bars.y + bars.height;

    const zones = getLevelZones(context.settings);
    const boundaries = [0, ...zones.slice(1).map(({ fromDb }) => (bottom - getLevelY(strip, fromDb)) / bars.height), 1];
    const stops = zones.flatMap(({ colourIdx }, zoneIndex) => [
        <Stop
            key={`start-${zoneIndex}`}
            offset={boundaries[zoneIndex]}
            stopColor={palette[colourIdx]}
            stopOpacity={zoneIndex === 0 ? FLOOR_OPACITY : 1}
        />,
        <Stop key={`end-${zoneIndex}`} offset={boundaries[zoneIndex + 1]} stopColor={palette[colourIdx]} />,
    ]);
    const fill = `url(#${gradientId})`;

    return (
        <Layer {...bars}>
            <Defs>
                <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={bottom} x2={0} y2={bars.y}>
                    {stops}
                </LinearGradient>
            </Defs>
            <LivePath marks={marks} name={`peak-${index}`} fill={fill} fillOpacity={PEAK_OPACITY} />
            <LivePath marks={marks} name={`rms-${index}`} fill={fill} />
            <LivePath marks={marks} name={`hold-${index}`} fill={fill} />
        </Layer>
    );
}
