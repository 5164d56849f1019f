import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import { type AxisTick, getRoundLevels } from '../shared/plot';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { COLUMNS_PER_SECOND, getFrequencyTicks, type SpectrogramGeometry, STEP_COUNT } from './geometry';

interface ScalesProps extends ModuleViewProps {
    geometry: SpectrogramGeometry;
}

const HALF_LABEL_HEIGHT = 6;
const HALF_TIME_LABEL_WIDTH = 14;
const MIN_TIME_SPACING = 52;
const TIME_STEPS_S = [1, 2];
const LONGEST_TIME_STEP_S = 5;
const MIN_LEVEL_SPACING = 22;
const LEGEND_GAP = 8;
const LEGEND_BAR_WIDTH = 6;
const NOW_LINE_WIDTH = 2;

/** Oldest first, so that halving the labels keeps the one that gives the scale. */
function getTimeTicks({ plot, columnWidth }: SpectrogramGeometry): AxisTick[] {
    const pointsPerSecond = COLUMNS_PER_SECOND * columnWidth;
    const stepS = TIME_STEPS_S.find((step) => step * pointsPerSecond >= MIN_TIME_SPACING) ?? LONGEST_TIME_STEP_S;
    const ticks: AxisTick[] = [];
    for (let ageS = 0; ageS * pointsPerSecond <= plot.width - HALF_TIME_LABEL_WIDTH; ageS += stepS) {
        const label = t('spectrogram-seconds', { seconds: formatSignedNumber(-ageS) });
        ticks.unshift({ position: plot.x + plot.width - ageS * pointsPerSecond, label });
    }
    return ticks;
}

function Legend({ context: { width, height, detail, settings }, geometry: { plot } }: ScalesProps): ReactElement {
    const { heatMap } = useTheme();
    const { scaleMinDb, scaleMaxDb, weighting } = settings;
    const x = plot.x + plot.width + LEGEND_GAP;
    const levelsDb = getRoundLevels(scaleMinDb, scaleMaxDb, plot.height, Math.max(MIN_LEVEL_SPACING, plot.height / STEP_COUNT));
    const getLabelY = (levelDb: number): number => {
        return clamp(plot.height * (scaleMaxDb - levelDb) / (scaleMaxDb - scaleMinDb), HALF_LABEL_HEIGHT, plot.height - HALF_LABEL_HEIGHT);
    };

    return (
        <>
            {heatMap.map((colour, step) => (
                <Rect key={step} x={x} y={0} width={LEGEND_BAR_WIDTH} height={plot.height * (1 - step / STEP_COUNT)} fill={colour} />
            ))}
            {selectLabelledTicks(levelsDb, detail).map((levelDb) => (
                <ScaleLabel key={levelDb} x={width} y={getLabelY(levelDb)} anchor="end">{formatSignedNumber(levelDb)}</ScaleLabel>
            ))}
            <ScaleLabel x={width} y={height - HALF_LABEL_HEIGHT} anchor="end">{t(`spectrum-unit-${weighting}`)}</ScaleLabel>
        </>
    );
}

/** Everything over and around the picture: the grid, both axes, the line that marks now, and the colour legend. */
export default function Scales({ context, geometry }: ScalesProps): ReactElement {
    const { colours, palette } = useTheme();
    const { width, height, detail, settings } = context;
    const { plot } = geometry;
    const right = plot.x + plot.width;
    const frequencyTicks = getFrequencyTicks(plot);
    const timeTicks = getTimeTicks(geometry);
    const timeLabelY = height - HALF_LABEL_HEIGHT;

    const gridLines = frequencyTicks
        .filter(({ position }) => position > 1 && position < plot.height - 1)
        .map(({ position }) => `M${plot.x} ${Math.floor(position) + 0.5}H${right}`);
    const timeMarks = timeTicks.map(({ position }) => `M${Math.round(position) - 0.5} ${plot.height}v3`);

    return (
        <Layer width={width} height={height}>
            <Rect x={right - NOW_LINE_WIDTH} y={0} width={NOW_LINE_WIDTH} height={plot.height} fill={palette[settings.colourIdx]} />
            {selectLabelledTicks(frequencyTicks, detail).map(({ position, label }) => (
                <ScaleLabel key={label} x={plot.x - 6} y={clamp(position, HALF_LABEL_HEIGHT, plot.height - HALF_LABEL_HEIGHT)} anchor="end">
                    {label}
                </ScaleLabel>
            ))}
            {selectLabelledTicks(timeTicks, detail).map(({ position, label }) => (
                <ScaleLabel key={label} x={Math.min(position, right - 10)} y={timeLabelY}>{label}</ScaleLabel>
            ))}
            {detail !== 'minimal' && (
                <>
                    <Path d={gridLines.join('')} stroke={colours.text} strokeOpacity={0.07} />
                    <Path d={timeMarks.join('')} stroke={colours.gridStrong} />
                    <ScaleLabel x={plot.x - 6} y={timeLabelY} anchor="end">{t('spectrum-unit-hertz')}</ScaleLabel>
                    <Legend context={context} geometry={geometry} />
                </>
            )}
        </Layer>
    );
}
