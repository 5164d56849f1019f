import type { Kernels } from '@/dsp/kernelInterface';
import { MAX_FRAME_SAMPLES } from '@/dsp/kernels/limits';
import type { AudioFrame } from '../AudioSource';
import { countChannels, type Session } from '../session';
import { AUDIO_OFFSETS, MAX_POSITION, TRANSPORT_PLAYING } from './constants';
import { ProtocolError } from './ProtocolError';
import { viewBytes } from './viewBytes';

/** Exact within the safe integer range, and allocates no BigInt. */
function readInt64(view: DataView, byteOffset: number): number {
    return view.getInt32(byteOffset + 4, true) * 2 ** 32 + view.getUint32(byteOffset, true);
}

/** Validates an audio payload and unpacks it into the kernels' `pcm` and `channelFlags`. */
export function decodeAudioFrame(kernels: Kernels, payload: Uint8Array, session: Session, expectedSequence: number): AudioFrame {
    if (payload.length < AUDIO_OFFSETS.channels) {
        throw new ProtocolError(`An audio frame of ${payload.length} bytes is shorter than its header.`);
    }
    const view = new DataView(payload.buffer, payload.byteOffset);
    const sequence = readInt64(view, AUDIO_OFFSETS.sequence);
    const position = readInt64(view, AUDIO_OFFSETS.position);
    const sampleCount = view.getUint16(AUDIO_OFFSETS.sampleCount, true);
    const channelCount = view.getUint16(AUDIO_OFFSETS.channelCount, true);

    if (sequence < expectedSequence || sequence + sampleCount > Number.MAX_SAFE_INTEGER) {
        throw new ProtocolError(`An audio frame has sequence ${sequence}, where ${expectedSequence} was expected.`);
    }
    if (Math.abs(position) > MAX_POSITION) {
        throw new ProtocolError(`An audio frame's position, ${position}, is out of range.`);
    }
    if (sampleCount < 1 || sampleCount > MAX_FRAME_SAMPLES) {
        throw new ProtocolError(`An audio frame has ${sampleCount} samples, where 1 to ${MAX_FRAME_SAMPLES} are allowed.`);
    }
    if (channelCount !== countChannels(session.sources)) {
        throw new ProtocolError(`An audio frame has ${channelCount} channels, but the session has ${countChannels(session.sources)}.`);
    }

    const packed = viewBytes(payload, AUDIO_OFFSETS.channels, payload.length);
    kernels.wireBytes.set(packed);
    const expectedLength = kernels.unpackFrame(channelCount, sampleCount);
    if (packed.length !== expectedLength) {
        throw new ProtocolError(`An audio frame has ${packed.length} bytes of channel data, but its flags imply ${expectedLength}.`);
    }

    const isPlaying = (payload[AUDIO_OFFSETS.transport] & TRANSPORT_PLAYING) !== 0;
    return { session, position, sampleCount, isPlaying, lostSampleCount: sequence - expectedSequence };
}
