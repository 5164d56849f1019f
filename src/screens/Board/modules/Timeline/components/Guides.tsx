import { memo, type ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatSignedNumber } from '@/utility/formatNumber';
import Layer from '../../shared/Layer';
import { createLoudnessScale } from '../../shared/loudness/scale';
import TargetTag from '../../shared/loudness/TargetTag';
import ScaleLabel from '../../shared/ScaleLabel';
import type { ModuleContext } from '../../types';
import { getLoudnessY, getPeakY, type TimelineGeometry } from '../geometry';

/** The standard's target and true-peak ceiling, each with its value. */
function Guides({ context, geometry }: { context: ModuleContext; geometry: TimelineGeometry }): ReactElement {
    const { colours } = useTheme();
    const { standard } = context;
    const { width, fontSize, plotLeft, plotWidth, plotHeight, histogramLeft } = geometry;
    const scale = createLoudnessScale(context);
    const targetY = getLoudnessY(geometry, scale, scale.targetLufs);
    const ceilingY = getPeakY(geometry, standard.tpCeilingDbtp);

    return (
        <Layer width={width} height={plotHeight}>
            <Rect testID="target-guide" x={fontSize} y={targetY - 0.5} width={width - fontSize} height={1} fill={colours.text} />
            <TargetTag x={plotLeft / 2 - 1} y={targetY} fontSize={fontSize} scale={scale} />
            <Line
                testID="ceiling-guide"
                x1={plotLeft}
                x2={plotLeft + plotWidth}
                y1={ceilingY}
                y2={ceilingY}
                stroke={colours.danger}
                strokeDasharray="3 3"
            />
            <ScaleLabel x={plotLeft - 7} y={ceilingY} anchor="end" fontSize={fontSize} fill={colours.danger}>
                {formatSignedNumber(standard.tpCeilingDbtp)}
            </ScaleLabel>
            <ScaleLabel x={histogramLeft + 1} y={ceilingY} anchor="start" fontSize={fontSize - 1}>dBTP</ScaleLabel>
        </Layer>
    );
}

export default memo(Guides);
