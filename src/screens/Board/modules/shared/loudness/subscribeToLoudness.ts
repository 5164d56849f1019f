import { loudnessAnalysis } from '@/metering/delivery/loudnessAnalysis';
import type { LoudnessReading } from '@/metering/loudness/types';
import type { Unsubscribe } from '@/utility/Emitter';
import type { ModuleContext } from '../../types';

/**
 * Calls `listener` now and then at 10 Hz. The reading that the engine replays to a new subscriber may predate a reset
 * or a new in point, and an idle host sends no other, so the first call has a fresh reading instead.
 */
export function subscribeToLoudness(context: ModuleContext, listener: (reading: LoudnessReading) => void): Unsubscribe {
    let isSubscribed = false;
    const unsubscribe = context.subscribe(context.source.id, loudnessAnalysis, (reading) => {
        if (isSubscribed) {
            listener(reading);
        }
    });
    isSubscribed = true;
    listener(context.loudness.getReading(context.source.id));
    return unsubscribe;
}
