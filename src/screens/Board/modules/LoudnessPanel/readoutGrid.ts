import type { ModuleSettings, Readout } from '@/store/board/types';
import { clamp } from '@/utility/clamp';

export type ReadoutName = Readout | 'truePeak';

export interface ReadoutCell {
    name: ReadoutName;
    width: number;
    height: number;
    fontSize: number;
}

export interface ReadoutGrid {
    rows: ReadoutCell[][];
    captionSize: number;
    padding: number;
    gap: number;
}

type Spacing = Omit<ReadoutGrid, 'rows'>;
type Size = { width: number; height: number };
type Item = { name: ReadoutName; fontRatio: number };

/** A sign, three tabular digits and a point. */
const VALUE_WIDTH_EM = 3;
/** Each short name with its unit. */
const CAPTION_WIDTHS_EM: Record<ReadoutName, number> = { m: 4, s: 4, i: 4, maxM: 6.2, maxS: 6.2, lra: 4.8, truePeak: 4.8 };
const LINE_HEIGHT_EM = 1.25;

const FONT_RATIOS: Record<ReadoutName, number> = { m: 1, s: 1, i: 1.4, maxM: 0.62, maxS: 0.62, lra: 0.62, truePeak: 0.62 };
/** Discounts an arrangement's font size for each irregular row. */
const IRREGULAR_ROW_PENALTY = 0.8;
const FONT_SEARCH_STEPS = [128, 64, 32, 16, 8, 4, 2, 1];

function sum(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** Captions and padding grow with the area, but more slowly than the digits. */
function getSpacing({ width, height }: Size): Spacing {
    const side = Math.sqrt(Math.max(0, width * height));
    return { captionSize: Math.round(clamp(7 + side / 64, 10, 22)), padding: clamp(side / 28 - 3, 2, 16), gap: side < 200 ? 2 : 4 };
}

/** Every way to break `items` into rows without changing their order. */
function listRowBreaks(items: Item[]): Item[][][] {
    if (items.length === 0) {
        return [[]];
    }
    return items.flatMap((_item, index) => listRowBreaks(items.slice(index + 1)).map((rows) => [items.slice(0, index + 1), ...rows]));
}

function getMinimumWidths(row: Item[], fontSize: number, { captionSize, padding }: Spacing): number[] {
    return row.map(({ name, fontRatio }) => {
        return Math.max(VALUE_WIDTH_EM * fontRatio * fontSize, CAPTION_WIDTHS_EM[name] * captionSize) + 2 * padding;
    });
}

function getMinimumHeights(rows: Item[][], fontSize: number, { captionSize, padding }: Spacing): number[] {
    return rows.map((row) => LINE_HEIGHT_EM * (fontSize * Math.max(...row.map(({ fontRatio }) => fontRatio)) + captionSize) + padding);
}

/** The largest base font size at which `rows` fit `area`; zero when they do not fit at all. */
function findFontSize(rows: Item[][], area: Size, spacing: Spacing): number {
    const isWithin = (lengths: number[], limit: number): boolean => sum(lengths) + spacing.gap * (lengths.length - 1) <= limit;
    const isFitting = (fontSize: number): boolean => isWithin(getMinimumHeights(rows, fontSize, spacing), area.height)
        && rows.every((row) => isWithin(getMinimumWidths(row, fontSize, spacing), area.width));
    return FONT_SEARCH_STEPS.reduce((fontSize, step) => (isFitting(fontSize + step) ? fontSize + step : fontSize), 0);
}

/** Whether `row` mixes small readouts with larger ones, or gives a whole row to one that is not of the largest size. */
function isIrregular(row: Item[]): boolean {
    if (row.length === 1) {
        return row[0].fontRatio < FONT_RATIOS.i;
    }
    return new Set(row.map(({ fontRatio }) => fontRatio < 1)).size > 1;
}

/** Scales `lengths` so that they and the gaps between them fill `total`. */
function stretchLengths(lengths: number[], total: number, gap: number): number[] {
    const factor = (total - gap * (lengths.length - 1)) / sum(lengths);
    return lengths.map((length) => length * factor);
}

/** Fills `area` with the readouts in the user's order and then true peak, in the rows that give the largest digits. */
export function createReadoutGrid(area: Size, { readoutOrder, lraLarge }: ModuleSettings): ReadoutGrid {
    const spacing = getSpacing(area);
    const names: ReadoutName[] = [...readoutOrder, 'truePeak'];
    const items = names.map((name) => ({ name, fontRatio: name === 'lra' && lraLarge ? FONT_RATIOS.i : FONT_RATIOS[name] }));

    const candidates = listRowBreaks(items).map((rows) => {
        const fontSize = findFontSize(rows, area, spacing);
        const isSingleColumn = rows.length === items.length;
        const irregularRowCount = isSingleColumn ? 0 : rows.filter(isIrregular).length;
        return { rows, fontSize, score: fontSize * IRREGULAR_ROW_PENALTY ** irregularRowCount };
    });
    const best = candidates.reduce((leader, candidate) => (candidate.score > leader.score ? candidate : leader));

    const heights = stretchLengths(getMinimumHeights(best.rows, best.fontSize, spacing), area.height, spacing.gap);
    const rows = best.rows.map((row, rowIndex) => {
        const widths = stretchLengths(getMinimumWidths(row, best.fontSize, spacing), area.width, spacing.gap);
        return row.map(({ name, fontRatio }, index) => ({
            name,
            width: widths[index],
            height: heights[rowIndex],
            fontSize: Math.max(spacing.captionSize, Math.floor(best.fontSize * fontRatio)),
        }));
    });
    return { ...spacing, rows };
}
