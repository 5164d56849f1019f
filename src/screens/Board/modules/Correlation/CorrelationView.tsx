import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import LivePath from '../shared/LivePath';
import ModuleMessage from '../shared/ModuleMessage';
import { formatPoint, formatRectangle } from '../shared/pathData';
import type { Rectangle } from '../shared/room/shapes';
import ScaleLabel from '../shared/ScaleLabel';
import useMarks from '../shared/useMarks';
import type { Detail, ModuleViewProps } from '../types';
import { getCorrelationX, layOutCorrelation, SCALE_HEIGHT } from './geometry';
import { startPainter } from './painter';
import Pictogram from './pictogram.svg';
import { type CorrelationRow, getRows } from './rows';
import RowText from './RowText';

const TICKS = [-1, -0.5, 0, 0.5, 1];
const TICK_ANCHORS = ['start', 'middle', 'end'] as const;
const MIN_WIDTH_FOR_ALL_TICKS = 170;

function formatTicks(bars: readonly Rectangle[], values: readonly number[]): string {
    return bars.flatMap((bar) => values.map((value) => `M${formatPoint(getCorrelationX(bar, value), bar.y)}v${bar.height}`)).join('');
}

function Scale({ bar, detail }: { bar: Rectangle; detail: Detail }): ReactElement[] {
    const ticks = selectLabelledTicks(TICKS, detail === 'full' && bar.width < MIN_WIDTH_FOR_ALL_TICKS ? 'reduced' : detail);
    return ticks.map((value) => (
        <ScaleLabel key={value} x={getCorrelationX(bar, value)} y={bar.y + bar.height + SCALE_HEIGHT - 5} anchor={TICK_ANCHORS[Math.trunc(value) + 1]}>
            {formatSignedNumber(value)}
        </ScaleLabel>
    ));
}

function CorrelationMeter({ context, rows }: ModuleViewProps & { rows: readonly CorrelationRow[] }): ReactElement {
    const { width, height, detail, settings } = context;
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const layout = layOutCorrelation(context, rows.length);
    const bars = layout.rows.map(({ bar }) => bar);
    const formatTracks = (from: number, to: number): string => (
        bars.map((bar) => formatRectangle(getCorrelationX(bar, from), bar.y, getCorrelationX(bar, to), bar.y + bar.height)).join('')
    );

    return (
        <>
            <Layer width={width} height={height}>
                <Path d={formatTracks(-1, 1)} fill={detail === 'minimal' ? colours.control : colours.plot} />
                <Path d={formatTracks(-1, 0)} fill={colours.danger} fillOpacity={0.06} />
                <Path d={formatTicks(bars, [-0.5, 0.5])} stroke={colours.grid} />
                <Path d={formatTicks(bars, [0])} stroke={colours.gridStrong} />
                {layout.lastBars.map((bar) => <Scale key={bar.x} bar={bar} detail={detail} />)}
            </Layer>
            <Layer width={width} height={height}>
                <LivePath marks={marks} name="positive" fill={palette[settings.colourIdx]} />
                <LivePath marks={marks} name="negative" fill={colours.danger} />
                <LivePath marks={marks} name="minimum" fill={colours.text} />
            </Layer>
            {detail !== 'minimal' && bars.map((_bar, index) => <RowText key={index} row={rows[index]} rowIndex={index} layout={layout} marks={marks} />)}
        </>
    );
}

export default function CorrelationView({ context }: ModuleViewProps): ReactElement {
    const { colours } = useTheme();
    const rows = getRows(context);
    if (rows.length > 0) {
        return <CorrelationMeter context={context} rows={rows} />;
    }
    return (
        <ModuleMessage message={t('correlation-no-pairs')}>
            <Pictogram aria-hidden width={60} height={40} color={colours.gridStrong} />
        </ModuleMessage>
    );
}
