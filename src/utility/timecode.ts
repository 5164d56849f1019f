import type { FrameRate, Session } from '@/stream/session';

export type TimecodeClock = Pick<Session, 'sampleRate' | 'frameRate' | 'startOffset'>;

const SECONDS_PER_DAY = 86400;

function padField(value: number): string {
    return value < 10 ? `0${value}` : `${value}`;
}

/** Frame labels in a timecode second: 24 at 23.976, 30 at 29.97. */
function getNominalRate({ numerator, denominator }: FrameRate): number {
    return Math.round(numerator / denominator);
}

/** Labels that drop-frame skips at the start of each minute but every tenth: two at 29.97, four at 59.94. */
function getDroppedLabelCount(frameRate: FrameRate): number {
    return frameRate.dropFrame ? Math.round(getNominalRate(frameRate) / 15) : 0;
}

/** The index of the frame label at `position`, counting skipped labels. It is negative before midnight and does not wrap. */
function getLabelIndex(position: number, { sampleRate, frameRate, startOffset }: TimecodeClock): number {
    // Hosts round the start of a frame to the nearest sample, so the sample's centre decides.
    const frame = Math.floor((position + startOffset + 0.5) * frameRate.numerator / (frameRate.denominator * sampleRate));
    const droppedCount = getDroppedLabelCount(frameRate);
    const framesPerMinute = 60 * getNominalRate(frameRate) - droppedCount;
    const framesPerBlock = 10 * framesPerMinute + droppedCount;
    const block = Math.floor(frame / framesPerBlock);
    const minuteInBlock = Math.max(0, Math.floor((frame - block * framesPerBlock - droppedCount) / framesPerMinute));
    return frame + droppedCount * (9 * block + minuteInBlock);
}

/** The whole seconds of the timecode at `position`. It is negative before midnight and does not wrap. */
export function getTimecodeSecond(position: number, clock: TimecodeClock): number {
    return Math.floor(getLabelIndex(position, clock) / getNominalRate(clock.frameRate));
}

/** The session position at which the timecode reaches `second`: the inverse of `getTimecodeSecond`. */
export function getSecondPosition(second: number, { sampleRate, frameRate, startOffset }: TimecodeClock): number {
    const droppedCount = getDroppedLabelCount(frameRate);
    const minute = Math.floor(second / 60);
    const firstLabel = second % 60 === 0 && minute % 10 !== 0 ? droppedCount : 0;
    const frame = second * getNominalRate(frameRate) + firstLabel - droppedCount * (minute - Math.floor(minute / 10));
    return Math.round(frame * frameRate.denominator * sampleRate / frameRate.numerator) - startOffset;
}

/** HH:MM:SS on a 24-hour clock. */
export function formatClockTime(second: number): string {
    const secondOfDay = second - Math.floor(second / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    return `${padField(Math.floor(secondOfDay / 3600))}:${padField(Math.floor(secondOfDay / 60) % 60)}:${padField(secondOfDay % 60)}`;
}

/** HH:MM:SS:FF at a session position, with a semicolon before the frames for drop-frame. */
export function formatTimecode(position: number, clock: TimecodeClock): string {
    const nominalRate = getNominalRate(clock.frameRate);
    const labelIndex = getLabelIndex(position, clock);
    const second = Math.floor(labelIndex / nominalRate);
    return formatClockTime(second) + (clock.frameRate.dropFrame ? ';' : ':') + padField(labelIndex - second * nominalRate);
}
