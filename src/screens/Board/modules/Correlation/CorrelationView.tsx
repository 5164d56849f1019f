import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import Layer from '../shared/Layer';
import LivePath from '../shared/LivePath';
import ModuleMessage from '../shared/ModuleMessage';
import { formatPoint } from '../shared/pathData';
import type { Plot } from '../shared/plot';
import { formatRoundedRectangle } from '../shared/room/shapes';
import ScaleLabel from '../shared/ScaleLabel';
import useMarks from '../shared/useMarks';
import type { Detail, ModuleViewProps } from '../types';
import Footnote from './Footnote';
import { getCorrelationX, layOutCorrelation, SCALE_HEIGHT } from './geometry';
import { startPainter } from './painter';
import Pictogram from './pictogram.svg';
import { type CorrelationRow, getRows } from './rows';
import RowText from './RowText';

const TICKS = [-1, -0.5, 0, 0.5, 1];
const TICK_ANCHORS = ['start', 'middle', 'end'] as const;
const MIN_WIDTH_FOR_SCALE = 46;
const MIN_WIDTH_FOR_ALL_TICKS = 170;

function formatTicks(bars: readonly Plot[], values: readonly number[]): string {
    return bars.flatMap((bar) => values.map((value) => `M${formatPoint(getCorrelationX(bar, value), bar.y)}v${bar.height}`)).join('');
}

function Scale({ bar, detail }: { bar: Plot; detail: Detail }): ReactElement[] {
    if (bar.width < MIN_WIDTH_FOR_SCALE) {
        return [];
    }
    const ticks = selectLabelledTicks(TICKS, detail === 'full' && bar.width < MIN_WIDTH_FOR_ALL_TICKS ? 'reduced' : detail);
    const y = bar.y + bar.height + SCALE_HEIGHT - 5;
    return ticks.map((value) => (
        <ScaleLabel key={value} x={getCorrelationX(bar, value)} y={y} anchor={TICK_ANCHORS[Math.trunc(value) + 1]}>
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
    const colour = palette[settings.colourIdx];
    const tracks = bars.map((bar) => formatRoundedRectangle(bar, Math.min(3, bar.height / 4))).join('');
    const { hasScale, hasFootnote, hasKey } = layout.footer;
    const isGrouped = settings.correlationRows === 'groups';

    return (
        <>
            <Layer width={width} height={height}>
                <Path d={tracks} fill={colours.control} />
                <Path d={formatTicks(bars, [-0.5, 0.5])} stroke={colours.gridStrong} strokeOpacity={0.5} />
                <Path d={formatTicks(bars, [0])} stroke={colours.gridStrong} />
                {hasScale && layout.lastBars.map((bar) => <Scale key={bar.x} bar={bar} detail={detail} />)}
            </Layer>
            <Layer width={width} height={height}>
                <LivePath marks={marks} name="positive" fill={colour} fillOpacity={0.85} />
                <LivePath marks={marks} name="negative" fill={colours.danger} />
                <LivePath marks={marks} name="minimum" fill={colours.text} />
            </Layer>
            {detail !== 'minimal' && bars.map((_bar, index) => (
                <RowText key={index} row={rows[index]} rowIndex={index} layout={layout} marks={marks} />
            ))}
            {hasFootnote && <Footnote hiddenRowCount={rows.length - bars.length} isGrouped={isGrouped} hasKey={hasKey} />}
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
