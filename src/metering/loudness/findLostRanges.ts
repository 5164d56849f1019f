import type { AudioFrame } from '@/stream/AudioSource';
import { getRecordAt } from './RecordCursor';
import type { RecordRange } from './types';

/** The transport at the end of a frame. */
export interface Transport {
    position: number;
    isPlaying: boolean;
}

/** The records that samples `start` to `end` touch. */
export function getTouchedRecords(start: number, end: number, sampleRate: number): RecordRange {
    return { start: getRecordAt(start, sampleRate), end: getRecordAt(end - 1, sampleRate) + 1 };
}

/**
 * The records in which the audio lost between `previous` and `frame` may lie. If the transport also jumped, the time of the jump is
 * unknown, so both sides count; but not beyond `extent` and the two positions, where there may be no programme to replay.
 */
export function findLostRanges(previous: Transport, frame: AudioFrame, extent: RecordRange | null): RecordRange[] {
    const { position, isPlaying, lostSampleCount, session: { sampleRate } } = frame;
    const advance = position - previous.position;
    // If the transport was stopped at either end, it may have played for any part of the loss.
    const minimumAdvance = previous.isPlaying && isPlaying ? lostSampleCount : 0;
    if (advance >= minimumAdvance && advance <= lostSampleCount) {
        return advance > 0 ? [getTouchedRecords(previous.position, position, sampleRate)] : [];
    }

    const afterLastFrame = getTouchedRecords(previous.position, previous.position + lostSampleCount, sampleRate);
    const beforeThisFrame = getTouchedRecords(position - lostSampleCount, position, sampleRate);
    const knownStart = Math.min(extent?.start ?? Infinity, afterLastFrame.start, getRecordAt(position, sampleRate));
    const knownEnd = Math.max(extent?.end ?? -Infinity, afterLastFrame.start + 1, beforeThisFrame.end);
    const ranges: RecordRange[] = [];
    if (previous.isPlaying) {
        ranges.push({ start: afterLastFrame.start, end: Math.min(afterLastFrame.end, knownEnd) });
    }
    if (isPlaying && knownStart < beforeThisFrame.end) {
        ranges.push({ start: Math.max(beforeThisFrame.start, knownStart), end: beforeThisFrame.end });
    }
    return ranges;
}
