import { TOUCH_TARGET } from '@/components/theme';
import { clamp } from '@/utility/clamp';

interface Box {
    left: number;
    top: number;
    width: number;
    height: number;
}

interface PanelLayout {
    readouts: Box;
    /** Null when the panel is too small for bars. */
    bars: Box | null;
    notes: Box;
    verdict: Box;
    buttons: Box;
    /** 1 at the default size and below; larger panels enlarge their bars, notes and verdict by this factor. */
    zoom: number;
}

const SIDE_BY_SIDE_MIN_WIDTH = 560;
const SIDE_BY_SIDE_MIN_ASPECT = 2;
/** In square points. The bars give way rather than leave the readouts less. */
const MIN_READOUT_AREA = 27000;
const NOTE_LINE_HEIGHT = 16;
const NOTES_PADDING = 8;
const BARS_HEIGHT = { share: 0.17, minimum: 56, maximum: 88 };
const COLUMN_GAP = 14;
export const CONTROL_GAP = 4;

/** Readouts stand above the bars, notes and controls, or beside them in a wide panel. */
export function createPanelLayout(width: number, height: number, noteLineCount: number): PanelLayout {
    const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH && width / height >= SIDE_BY_SIDE_MIN_ASPECT;
    const columnWidth = isSideBySide ? Math.round(Math.max(260, width * 0.42)) : width;
    const zoom = clamp(Math.min(columnWidth / 400, height / (isSideBySide ? 200 : 380)), 1, 1.8);
    const createBox = (bottom: number, boxHeight: number): Box => {
        return { left: width - columnWidth, top: bottom - Math.round(boxHeight), width: columnWidth, height: Math.round(boxHeight) };
    };

    const controls = createBox(height, TOUCH_TARGET * zoom);
    const buttonsWidth = 2 * controls.height + CONTROL_GAP;
    const verdict = { ...controls, width: columnWidth - buttonsWidth - CONTROL_GAP };
    const buttons = { ...controls, left: width - buttonsWidth, width: buttonsWidth };
    const notes = createBox(controls.top, (NOTES_PADDING + noteLineCount * NOTE_LINE_HEIGHT) * zoom);
    if (isSideBySide) {
        const readouts = { left: 0, top: 0, width: width - columnWidth - COLUMN_GAP, height };
        return { readouts, bars: createBox(notes.top, notes.top), notes, verdict, buttons, zoom };
    }
    const barsHeight = clamp(height * BARS_HEIGHT.share, BARS_HEIGHT.minimum, BARS_HEIGHT.maximum * zoom);
    const bars = (notes.top - barsHeight) * width >= MIN_READOUT_AREA ? createBox(notes.top, barsHeight) : null;
    return { readouts: { left: 0, top: 0, width, height: (bars ?? notes).top }, bars, notes, verdict, buttons, zoom };
}
