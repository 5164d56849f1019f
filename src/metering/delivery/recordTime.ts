import type { Session } from '@/stream/session';
import { formatClockTime, formatTimecode, type TimecodeClock } from '@/utility/timecode';
import { type MeasurementMode, RECORDS_PER_SECOND } from '../loudness/types';

/** The clock that records are filed by: the session's timecode, or elapsed time in continuous mode. */
export function getRecordClock(session: Session, mode: MeasurementMode): TimecodeClock {
    if (mode === 'timecode') {
        return session;
    }
    const frameRate = { numerator: RECORDS_PER_SECOND, denominator: 1, dropFrame: false };
    return { sampleRate: session.sampleRate, frameRate, startOffset: 0 };
}

/** The start of `record`: timecode, or HH:MM:SS.t of elapsed time in continuous mode. */
export function formatRecordTime(record: number, session: Session, mode: MeasurementMode): string {
    if (mode === 'timecode') {
        return formatTimecode(record * session.sampleRate / RECORDS_PER_SECOND, session);
    }
    const second = Math.floor(record / RECORDS_PER_SECOND);
    return `${formatClockTime(second)}.${record - second * RECORDS_PER_SECOND}`;
}
