import { STANDARDS } from '@/metering/delivery/standards';

/** False for a standard that only a newer release has. */
export function isKnownStandard(standardId: string): boolean {
    return STANDARDS.some(({ id }) => id === standardId);
}
