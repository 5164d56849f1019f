import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import { countChannels, type Session, type Source } from '@/stream/session';
import { kernels } from '../support/kernels';
import type { SessionSignals } from '../support/sessions';
import { createTone } from '../support/signals';

const CLICK_SAMPLE_COUNT = 48;
const CLICK_AMPLITUDE = 0.5;

/** A tone at −30 dBFS on every channel: 1 kHz on the first source, and a multiple of 110 Hz on each of the others. */
export function createDefaultSignals(session: Session): SessionSignals {
    return Object.fromEntries(session.sources.map(({ id, speakers }, index) => {
        const tone = createTone(index === 0 ? 1000 : 110 * index, -30);
        return [id, Object.fromEntries(speakers.map((speaker) => [speaker, tone]))];
    }));
}

/** Overwrites the start of every channel with a pulse at −6 dBFS. */
export function renderClick(session: Session): void {
    for (let channel = 0; channel < countChannels(session.sources); channel++) {
        kernels.channelFlags[channel] = 0;
        kernels.pcm.fill(CLICK_AMPLITUDE, channel * PCM_STRIDE, channel * PCM_STRIDE + CLICK_SAMPLE_COUNT);
    }
}

export function markSilent({ firstChannel, speakers }: Source): void {
    kernels.channelFlags.fill(CHANNEL_SILENT, firstChannel, firstChannel + speakers.length);
}
