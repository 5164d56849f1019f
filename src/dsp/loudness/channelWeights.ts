import { SPEAKER_POSITIONS, type Speaker } from '@/stream/formats';

/** The factor on a channel's power in the loudness sum, from ITU-R BS.1770-5 Annex 3, Table 4. */
export function getChannelWeight(speaker: Speaker): number {
    if (speaker === 'LFE') {
        return 0;
    }
    const { azimuth, elevation } = SPEAKER_POSITIONS[speaker];
    const isLateral = Math.abs(elevation) < 30 && Math.abs(azimuth) >= 60 && Math.abs(azimuth) <= 120;
    return isLateral ? 1.41 : 1;
}
