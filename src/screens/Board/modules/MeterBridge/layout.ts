import { clamp } from '@/utility/clamp';
import type { Detail, ModuleContext } from '../types';
import { getStrips, type Strip } from './strips';

export interface StripLayout extends Strip {
    left: number;
    top: number;
    width: number;
    height: number;
    /** Whether scale labels stand to the strip's left: at the start of a row, and wherever the range changes. */
    hasScale: boolean;
    /** The rectangle that the bars fill. */
    bars: { x: number; y: number; width: number; height: number };
}

export interface BridgeLayout {
    strips: StripLayout[];
    /** Distance between the left edges of neighbouring bars. */
    pitch: number;
    barWidth: number;
    channelLabelHeight: number;
    /** Zero when the rows are too short for the loudness readouts. */
    readoutHeight: number;
    /** Wider than the module when even the narrowest bars do not fit. */
    width: number;
}

interface Spacing {
    scaleWidth: number;
    stripGap: number;
    minimumStripWidth: number;
    headerHeight: number;
}

const SPACINGS: Record<Detail, Spacing> = {
    full: { scaleWidth: 34, stripGap: 10, minimumStripWidth: 68, headerHeight: 28 },
    reduced: { scaleWidth: 34, stripGap: 6, minimumStripWidth: 50, headerHeight: 28 },
    minimal: { scaleWidth: 0, stripGap: 4, minimumStripWidth: 8, headerHeight: 7 },
};

const MINIMUM_PITCH = 3;
const MAXIMUM_PITCH = 96;
/** From this pitch each bar has a rotated label, and from half of it each pair has one. */
export const LABELLED_PITCH = 9;
export const UPRIGHT_LABEL_PITCH = 24;
const MINIMUM_ROW_HEIGHT = 110;
const COMFORTABLE_ROW_HEIGHT = 170;
const ROW_GAP = 10;
const READOUT_HEIGHT = 22;

type PackedStrip = Pick<StripLayout, keyof Strip | 'left' | 'width' | 'hasScale'>;

function packRows(strips: Strip[], stripsPerRow: number, pitch: number, spacing: Spacing): PackedStrip[][] {
    const rows: PackedStrip[][] = [];
    strips.forEach((strip, index) => {
        if (index % stripsPerRow === 0) {
            rows.push([]);
        }
        const row = rows[rows.length - 1];
        const previous = row.at(-1);
        const hasScale = previous?.range.minDb !== strip.range.minDb || previous.range.maxDb !== strip.range.maxDb;
        const left = (previous ? previous.left + previous.width + spacing.stripGap : 0) + (hasScale ? spacing.scaleWidth : 0);
        row.push({ ...strip, left, hasScale, width: Math.max(strip.channels.length * pitch, spacing.minimumStripWidth) });
    });
    return rows;
}

function getPackedWidth(rows: PackedStrip[][]): number {
    return Math.max(...rows.flat().map(({ left, width }) => left + width));
}

/** The widest pitch, in half points, at which the rows fit `width`. */
function findPitch(strips: Strip[], stripsPerRow: number, width: number, spacing: Spacing): number {
    let pitch = MINIMUM_PITCH;
    for (let step = 64; step >= 0.5; step /= 2) {
        if (pitch + step <= MAXIMUM_PITCH && getPackedWidth(packRows(strips, stripsPerRow, pitch + step, spacing)) <= width) {
            pitch += step;
        }
    }
    return pitch;
}

function getRowHeight(height: number, rowCount: number): number {
    return Math.floor((height + ROW_GAP) / rowCount - ROW_GAP);
}

/** Adds tall rows until every bar can be labelled, and short ones only until every pair can. */
function findStripsPerRow(strips: Strip[], { width, height }: ModuleContext, spacing: Spacing): number {
    for (let rowCount = 1; ; rowCount++) {
        const stripsPerRow = Math.ceil(strips.length / rowCount);
        const nextRowHeight = getRowHeight(height, rowCount + 1);
        const targetPitch = nextRowHeight >= COMFORTABLE_ROW_HEIGHT ? LABELLED_PITCH : LABELLED_PITCH / 2;
        if (nextRowHeight < MINIMUM_ROW_HEIGHT || findPitch(strips, stripsPerRow, width, spacing) >= targetPitch) {
            return stripsPerRow;
        }
    }
}

function getChannelLabelHeight(pitch: number, rowHeight: number, detail: Detail): number {
    if (detail === 'minimal' || pitch < LABELLED_PITCH / 2 || rowHeight < 130) {
        return 0;
    }
    return pitch >= UPRIGHT_LABEL_PITCH ? 19 : 25;
}

export function getBridgeLayout(context: ModuleContext): BridgeLayout {
    const spacing = SPACINGS[context.detail];
    const strips = getStrips(context);
    const stripsPerRow = findStripsPerRow(strips, context, spacing);
    const pitch = findPitch(strips, stripsPerRow, context.width, spacing);
    const rows = packRows(strips, stripsPerRow, pitch, spacing);

    const width = Math.max(context.width, getPackedWidth(rows));
    const spareWidth = width - getPackedWidth(rows);
    const extraGap = stripsPerRow > 1 ? Math.min(spareWidth / (stripsPerRow - 1), spacing.stripGap) : 0;
    const margin = (spareWidth - extraGap * (stripsPerRow - 1)) / 2;
    const rowHeight = getRowHeight(context.height, rows.length);
    const barGap = clamp(Math.round(pitch / 5), 1, 6);
    const channelLabelHeight = getChannelLabelHeight(pitch, rowHeight, context.detail);
    const readoutHeight = context.detail === 'minimal' || rowHeight < 90 ? 0 : READOUT_HEIGHT;
    const barHeight = Math.max(1, rowHeight - spacing.headerHeight - channelLabelHeight - readoutHeight);

    const stripLayouts = rows.flatMap((row, rowIndex) => row.map((strip, index): StripLayout => {
        const left = Math.floor(strip.left + margin + index * extraGap);
        const top = rowIndex * (rowHeight + ROW_GAP);
        const barsWidth = strip.channels.length * pitch - barGap;
        const x = left + Math.floor((strip.width - barGap - barsWidth) / 2);
        const bars = { x, y: top + spacing.headerHeight, width: barsWidth, height: barHeight };
        return { ...strip, left, top, width: strip.width - barGap, height: rowHeight, bars };
    }));

    return { strips: stripLayouts, pitch, barWidth: pitch - barGap, channelLabelHeight, readoutHeight, width };
}

export function getLevelY({ bars, range }: StripLayout, levelDb: number): number {
    return bars.y + bars.height * clamp((range.maxDb - levelDb) / (range.maxDb - range.minDb), 0, 1);
}
