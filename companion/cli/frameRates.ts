import type { FrameRate } from '@/stream/session';
import { UsageError } from './command';

export const FRAME_RATE_NAMES = ['23.976', '24', '25', '29.97', '29.97df', '30', '48', '50', '59.94', '59.94df', '60'];

/** Parses the value of `--fps`. */
export function parseFrameRateName(text: string): FrameRate {
    const name = text.toLowerCase().replace(/\s|ndf/g, '').replace(',', '.').replace(/^23\.98$/, '23.976');
    if (!FRAME_RATE_NAMES.includes(name)) {
        throw new UsageError(`--fps must be one of ${FRAME_RATE_NAMES.join(', ')}, not "${text}".`);
    }
    const nominalRate = Math.round(parseFloat(name));
    return name.includes('.')
        ? { numerator: 1000 * nominalRate, denominator: 1001, dropFrame: name.endsWith('df') }
        : { numerator: nominalRate, denominator: 1, dropFrame: false };
}
