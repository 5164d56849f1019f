import { Fragment, memo, type ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatSignedNumber } from '@/utility/formatNumber';
import Layer from '../../shared/Layer';
import { createLoudnessScale, listLoudnessTicks } from '../../shared/loudness/scale';
import ScaleLabel from '../../shared/ScaleLabel';
import type { ModuleContext } from '../../types';
import { getLoudnessY, getPeakY, type TimelineGeometry } from '../geometry';

const PEAK_TICKS_DBTP = [-12, -24];
const MIN_PEAK_SCALE_HEIGHT_EM = 5;

/** What lies under the history: the lanes, their scales and the tolerance band. */
function Lanes({ context, geometry }: { context: ModuleContext; geometry: TimelineGeometry }): ReactElement {
    const { colours } = useTheme();
    const { width, fontSize, plotLeft, plotWidth, plotHeight, loudnessHeight, peakTop, histogramLeft, histogramWidth } = geometry;
    const scale = createLoudnessScale(context);
    const bandTop = getLoudnessY(geometry, scale, scale.targetLufs + scale.toleranceAboveLu);
    const bandHeight = getLoudnessY(geometry, scale, scale.targetLufs - scale.toleranceBelowLu) - bandTop;
    const unitY = loudnessHeight - fontSize * 0.6;
    const loudnessTicks = listLoudnessTicks(scale, loudnessHeight / (fontSize * 1.6), context.detail)
        .map(({ fraction, label }) => ({ y: loudnessHeight * (1 - fraction), label }))
        .filter(({ y }) => y > fontSize / 2 && y < unitY - fontSize * 1.1);
    const peakTicks = (plotHeight - peakTop >= fontSize * MIN_PEAK_SCALE_HEIGHT_EM ? PEAK_TICKS_DBTP : [])
        .map((dbtp) => ({ y: getPeakY(geometry, dbtp), label: formatSignedNumber(dbtp) }));

    return (
        <Layer width={width} height={plotHeight}>
            <Rect x={plotLeft} width={plotWidth} height={loudnessHeight} rx={4} fill={colours.plot} />
            <Rect x={plotLeft} y={peakTop} width={plotWidth} height={plotHeight - peakTop} rx={4} fill={colours.plot} />
            <Rect x={histogramLeft} width={histogramWidth} height={loudnessHeight} rx={4} fill={colours.plot} />
            <ScaleLabel x={plotLeft - 4} y={unitY} anchor="end" fontSize={fontSize - 1}>{scale.unit}</ScaleLabel>
            {[...loudnessTicks, ...peakTicks].map(({ y, label }) => (
                <Fragment key={y}>
                    <Line x1={plotLeft} x2={plotLeft + plotWidth} y1={y} y2={y} stroke={colours.grid} />
                    {label ? <ScaleLabel x={plotLeft - 7} y={y} anchor="end" fontSize={fontSize}>{label}</ScaleLabel> : null}
                </Fragment>
            ))}
            <Rect x={plotLeft} y={bandTop} width={width - plotLeft} height={bandHeight} fill={colours.text} fillOpacity={0.08} />
        </Layer>
    );
}

export default memo(Lanes);
