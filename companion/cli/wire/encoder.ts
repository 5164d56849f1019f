import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame } from '@/stream/AudioSource';
import { countChannels, type Session } from '@/stream/session';
import { AUDIO_KIND, AUDIO_OFFSETS, HEADER_BYTES, TRANSPORT_PLAYING } from '@/stream/wire/constants';
import { encodeControl } from '@/stream/wire/control';
import { allocateMessage } from '@/stream/wire/framing';
import { packFrame } from './packFrame';

export type OutgoingFrame = Omit<AudioFrame, 'lostSampleCount'>;

export function encodeSession(session: Session): Uint8Array {
    // The order of the sources implies `firstChannel`, and JSON leaves out an undefined field.
    const sources = session.sources.map((source) => ({ ...source, firstChannel: undefined }));
    return encodeControl({ type: 'session', ...session, sources });
}

/** Encodes the kernels' `pcm` and `channelFlags`. `sequence` is the count of samples per channel before this frame. */
export function encodeAudioFrame(kernels: Kernels, frame: OutgoingFrame, sequence: number): Uint8Array {
    const channelCount = countChannels(frame.session.sources);
    const packed = packFrame(kernels, channelCount, frame.sampleCount);
    const message = allocateMessage(AUDIO_KIND, AUDIO_OFFSETS.channels + packed.length);

    const view = new DataView(message.buffer, HEADER_BYTES);
    view.setBigInt64(AUDIO_OFFSETS.sequence, BigInt(sequence), true);
    view.setBigInt64(AUDIO_OFFSETS.position, BigInt(frame.position), true);
    view.setUint16(AUDIO_OFFSETS.sampleCount, frame.sampleCount, true);
    view.setUint16(AUDIO_OFFSETS.channelCount, channelCount, true);
    view.setUint8(AUDIO_OFFSETS.transport, frame.isPlaying ? TRANSPORT_PLAYING : 0);
    message.set(packed, HEADER_BYTES + AUDIO_OFFSETS.channels);
    return message;
}
