import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import type { AudioFrame } from '@/stream/AudioSource';
import { FORMAT_SPEAKERS, type Format, type Speaker } from '@/stream/formats';
import { assignChannels, DEFAULT_FRAME_RATE, type Session, type Source } from '@/stream/session';
import { kernels } from './kernels';
import type { Signal } from './signals';

type SourceOptions = Partial<Source> & { format: Format };

/** Signals by source id, then by speaker. A speaker with no signal is silent. */
export type SessionSignals = Record<string, Partial<Record<Speaker, Signal>>>;

/** The first source defaults to id `master`, the others to `stem-1`, `stem-2` and so on. */
export function createSession(sourceOptions: SourceOptions[], overrides: Partial<Session> = {}): Session {
    const sources = assignChannels(sourceOptions.map((options, index) => {
        const id = index === 0 ? 'master' : `stem-${index}`;
        const speakers = options.speakers ?? FORMAT_SPEAKERS[options.format];
        return { id, label: id, role: index === 0 ? 'master' : 'stem', colour: null, group: '', ...options, speakers };
    }));
    return { senderId: 'test', senderName: 'Test', sampleRate: 48000, frameRate: DEFAULT_FRAME_RATE, startOffset: 0, sources, ...overrides };
}

/** Writes a frame to the kernels' `pcm`. A signal that several channels share is computed once and copied. */
export function renderSignals(session: Session, signals: SessionSignals, position: number, sampleCount: number) {
    const { pcm, channelFlags } = kernels;
    const startsBySignal = new Map<Signal, number>();
    for (const source of session.sources) {
        source.speakers.forEach((speaker, index) => {
            const signal = signals[source.id]?.[speaker];
            const start = (source.firstChannel + index) * PCM_STRIDE;
            const renderedStart = signal && startsBySignal.get(signal);
            channelFlags[source.firstChannel + index] = signal ? 0 : CHANNEL_SILENT;
            if (!signal) {
                pcm.fill(0, start, start + sampleCount);
            } else if (renderedStart !== undefined) {
                pcm.copyWithin(start, renderedStart, renderedStart + sampleCount);
            } else {
                startsBySignal.set(signal, start);
                for (let offset = 0; offset < sampleCount; offset++) {
                    pcm[start + offset] = signal((position + offset) / session.sampleRate);
                }
            }
        });
    }
}

/** Feeds `signals` from `fromSeconds` to `toSeconds` of session time straight to `target`, bypassing the wire. */
export function playSignals(
    target: { processFrame(frame: AudioFrame): void },
    session: Session,
    signals: SessionSignals,
    { fromSeconds = 0, toSeconds = 1, frameSampleCount = 480, isPlaying = true, lostSampleCount = 0 } = {},
) {
    const start = Math.round(fromSeconds * session.sampleRate);
    const end = Math.round(toSeconds * session.sampleRate);
    for (let position = start; position < end; position += frameSampleCount) {
        const sampleCount = Math.min(frameSampleCount, end - position);
        renderSignals(session, signals, position, sampleCount);
        target.processFrame({
            session,
            position: isPlaying ? position : start,
            sampleCount,
            isPlaying,
            lostSampleCount: position === start ? lostSampleCount : 0,
        });
    }
}
