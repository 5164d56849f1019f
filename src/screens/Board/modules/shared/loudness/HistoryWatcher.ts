import { type RecordRange, RECORDS_PER_SECOND } from '@/metering/loudness/types';
import type { ModuleContext } from '../../types';

/** A record is stored once its last peak has left the true-peak filter, which is after the playhead has passed it. */
const RECORDS_BEHIND = 3;
/** A replaced record changes the short-term loudness of the 3 s after it. */
const RECORDS_AHEAD = 3 * RECORDS_PER_SECOND + 1;

/** Tells a drawing of the history which records to read again, so that its cost does not depend on the programme's length. */
export class HistoryWatcher {
    private revision: number | null = null;
    private playhead = 0;

    constructor(private readonly context: Pick<ModuleContext, 'loudness' | 'source'>) {}

    /** The records that may have changed since the previous call. */
    takeChanges(playhead: number): RecordRange | 'all' {
        const { loudness, source } = this.context;
        const revision = loudness.getHistoryRevision();
        const isContinuous = revision === this.revision && playhead >= this.playhead;
        const start = this.playhead - RECORDS_BEHIND;
        this.revision = revision;
        this.playhead = playhead;
        if (!isContinuous) {
            return 'all';
        }
        return { start, end: Math.min(playhead + RECORDS_AHEAD, loudness.getExtent(source.id)?.end ?? start) };
    }
}
