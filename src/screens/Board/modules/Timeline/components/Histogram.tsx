import { memo, type ReactElement, useId } from 'react';
import { Defs } from 'react-native-svg';
import Layer from '../../shared/Layer';
import LivePath from '../../shared/LivePath';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import type { TimelineGeometry } from '../geometry';
import ZoneGradient from './ZoneGradient';

interface HistogramProps {
    context: ModuleContext;
    geometry: TimelineGeometry;
    marks: Marks;
}

function Histogram({ context, geometry: { histogramLeft, histogramWidth, loudnessHeight }, marks }: HistogramProps): ReactElement {
    const gradientId = useId();
    return (
        <Layer x={histogramLeft} width={histogramWidth} height={loudnessHeight}>
            <Defs>
                <ZoneGradient id={gradientId} context={context} laneHeight={loudnessHeight} floorOpacity={0.4} opacity={0.85} />
            </Defs>
            <LivePath marks={marks} name="histogram" fill={`url(#${gradientId})`} />
        </Layer>
    );
}

export default memo(Histogram);
