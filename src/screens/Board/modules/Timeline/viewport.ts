import { type LoudnessQueries, type RecordRange, RECORDS_PER_SECOND } from '@/metering/loudness/types';
import { clamp } from '@/utility/clamp';

/** The stretch of the programme on screen, in records. */
export interface Viewport {
    centre: number;
    span: number;
    /** Whether the viewport turns the page when the playhead leaves it. */
    isFollowing: boolean;
}

/** Where the programme stands. `extent` is null while nothing is stored. */
export interface ProgrammePosition {
    playhead: number;
    extent: RecordRange | null;
}

const ZOOM_SPANS = [10, 30, 60, 120, 300, 600, 1800, 3600, 7200, 21600, 43200, 86400].map((seconds) => seconds * RECORDS_PER_SECOND);
export const MIN_SPAN = Math.min(...ZOOM_SPANS);
export const MAX_SPAN = Math.max(...ZOOM_SPANS);
export const DEFAULT_SPAN = 60 * RECORDS_PER_SECOND;

/** The share of the span that a pan button moves. */
export const PAN_STEP = 0.1;

/** Positions as fractions of the span, from its left edge. */
const PAGE_TURN_FRACTION = 0.98;
const NEW_PAGE_FRACTION = 0.75;

export function getProgrammePosition(loudness: LoudnessQueries, sourceId: string): ProgrammePosition {
    return { playhead: loudness.getReading(sourceId).playheadRecord, extent: loudness.getExtent(sourceId) };
}

export function getNextSpan(span: number, direction: 'in' | 'out'): number {
    if (direction === 'out') {
        return ZOOM_SPANS.find((candidate) => candidate > span) ?? MAX_SPAN;
    }
    return Math.max(MIN_SPAN, ...ZOOM_SPANS.filter((candidate) => candidate < span));
}

export function isPlayheadOnPage({ centre, span }: Viewport, playhead: number): boolean {
    const start = centre - span / 2;
    return playhead >= start && playhead <= start + span * PAGE_TURN_FRACTION;
}

/** A following viewport with room ahead of the playhead, and no empty space before the programme's start. */
export function followPlayhead(requestedSpan: number, { playhead, extent }: ProgrammePosition): Viewport {
    const span = Math.round(clamp(requestedSpan, MIN_SPAN, MAX_SPAN));
    const start = clamp(extent?.start ?? playhead, Math.round(playhead - span * NEW_PAGE_FRACTION), playhead);
    return { centre: start + span / 2, span, isFollowing: true };
}

/** Zooms about the playhead while following, and otherwise about the centre. */
export function zoomViewport(viewport: Viewport, span: number, position: ProgrammePosition): Viewport {
    return viewport.isFollowing ? followPlayhead(span, position) : { ...viewport, span: clamp(span, MIN_SPAN, MAX_SPAN) };
}

function getOccupiedRange({ playhead, extent }: ProgrammePosition): RecordRange {
    return { start: Math.min(playhead, extent?.start ?? playhead), end: Math.max(playhead, extent?.end ?? playhead) };
}

/** Moves by `fraction` of the span, no further than keeps an end of the programme on screen. */
export function panViewport({ centre, span }: Viewport, fraction: number, position: ProgrammePosition): Viewport {
    const { start, end } = getOccupiedRange(position);
    return { centre: clamp(centre + fraction * span, start - span / 2, end + span / 2), span, isFollowing: false };
}

/** Shows the whole programme, with room for it to grow. */
export function fitProgramme(position: ProgrammePosition): Viewport {
    const { start, end } = getOccupiedRange(position);
    const span = clamp(Math.ceil((end - start) / NEW_PAGE_FRACTION / MIN_SPAN) * MIN_SPAN, MIN_SPAN, MAX_SPAN);
    return { centre: start + span / 2, span, isFollowing: true };
}
