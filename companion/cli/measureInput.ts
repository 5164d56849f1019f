import { amplitudeToDb } from '@/dsp/decibels';
import type { Kernels } from '@/dsp/kernelInterface';
import { MAX_FRAME_SAMPLES, PCM_STRIDE } from '@/dsp/kernels/limits';
import type { ProgrammeFigures } from '@/metering/loudness/types';
import { MeterEngine } from '@/metering/MeterEngine';
import { DEFAULT_FRAME_RATE, type Session } from '@/stream/session';
import { StreamParser } from '@/stream/wire/StreamParser';
import type { AudioInput } from './audio/AudioInput';
import type { Layout } from './audio/layout';
import { UsageError } from './command';
import { encodeAudioFrame, encodeSession } from './wire/encoder';

const SOURCE_ID = 'master';

/** A float sample above this level is damage, not audio. */
const MAX_OVER_DB = 60;

interface Measurement {
    figures: ProgrammeFigures;
    /** How far the highest sample is above full scale, or 0. */
    overDb: number;
}

function createSession(sampleRate: number, { format, speakers }: Layout): Session {
    const source = { id: SOURCE_ID, label: '', role: 'master', format, speakers, firstChannel: 0, colour: null, group: '' } as const;
    return { senderId: 'measure', senderName: '', sampleRate, frameRate: DEFAULT_FRAME_RATE, startOffset: 0, sources: [source] };
}

/** Returns the largest magnitude in the frame, but at least 1; or NaN if the frame holds one. */
function findOverPeak(pcm: Float32Array, channelCount: number, sampleCount: number): number {
    let peak = 1;
    for (let start = 0; start < channelCount * PCM_STRIDE; start += PCM_STRIDE) {
        for (let index = start; index < start + sampleCount; index++) {
            peak = Math.max(peak, Math.abs(pcm[index]));
        }
    }
    return peak;
}

function scaleFrame(pcm: Float32Array, channelCount: number, gain: number): void {
    const end = gain === 1 ? 0 : channelCount * PCM_STRIDE;
    for (let index = 0; index < end; index++) {
        pcm[index] *= gain;
    }
}

/**
 * Pushes `input` through the stream's encoder and parser into a meter engine. The stream saturates at full scale, so a frame
 * with float samples above it is attenuated by a power of two on the way, and restored before it is measured.
 */
export async function measureInput(kernels: Kernels, input: AudioInput, layout: Layout): Promise<Measurement> {
    const { channelCount, encoding, sampleRate } = input.header;
    const session = createSession(sampleRate, layout);
    const engine = new MeterEngine(kernels);
    let headroom = 1;
    let overDb = 0;

    const parser = new StreamParser(kernels, {
        onMessage: () => {},
        onFrame: (frame) => {
            scaleFrame(kernels.pcm, channelCount, headroom);
            engine.processFrame(frame);
        },
    });

    try {
        parser.pushBytes(encodeSession(session));
        for (let position = 0; position < input.sampleCount; position += MAX_FRAME_SAMPLES) {
            const sampleCount = await input.readSamples(position, MAX_FRAME_SAMPLES, kernels.pcm);
            if (sampleCount === 0) {
                break;
            }
            const peak = encoding.startsWith('f') ? findOverPeak(kernels.pcm, channelCount, sampleCount) : 1;
            overDb = Math.max(overDb, amplitudeToDb(peak));
            if (!(overDb <= MAX_OVER_DB)) {
                const fault = Number.isNaN(peak) ? 'is not a number (NaN)' : `is infinite or more than ${MAX_OVER_DB} dB over full scale`;
                throw new UsageError(`${input.name}: A sample near ${(position / sampleRate).toFixed(1)} s ${fault}, so the audio is damaged.`);
            }

            headroom = 2 ** Math.ceil(Math.log2(peak));
            scaleFrame(kernels.pcm, channelCount, 1 / headroom);
            kernels.channelFlags.fill(0);
            parser.pushBytes(encodeAudioFrame(kernels, { session, position, sampleCount, isPlaying: true }, position));
        }
        return { figures: engine.loudness.getReading(SOURCE_ID).figures, overDb };
    } finally {
        engine.release();
    }
}
