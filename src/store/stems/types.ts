import type { Source } from '@/stream/session';

/** A source with the user's colour, group and nudge applied. */
export interface DisplayedSource extends Source {
    colourIdx: number;
    delayMs: number;
}
