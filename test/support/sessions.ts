import { CHANNEL_SILENT, PCM_STRIDE } from '@/dsp/kernels/limits';
import type { AudioFrame } from '@/stream/AudioSource';
import { FORMAT_SPEAKERS, type Format, type Speaker } from '@/stream/formats';
import type { Session, Source } from '@/stream/session';
import { kernels } from './kernels';
import type { Signal } from './signals';

type SourceOptions = Partial<Source> & { format: Format };

/** Signals by source id, then by speaker. A speaker with no signal is silent. */
export type SessionSignals = Record<string, Partial<Record<Speaker, Signal>>>;

/** The first source defaults to id `master`, the others to `stem-1`, `stem-2` and so on. */
export function createSession(sourceOptions: SourceOptions[], overrides: Partial<Session> = {}): Session {
    let channelCount = 0;
    const sources = sourceOptions.map((options, index): Source => {
        const id = index === 0 ? 'master' : `stem-${index}`;
        const speakers = options.speakers ?? FORMAT_SPEAKERS[options.format];
        const firstChannel = channelCount;
        channelCount += speakers.length;
        return { id, label: id, role: index === 0 ? 'master' : 'stem', colour: null, group: '', ...options, speakers, firstChannel };
    });
    const frameRate = { numerator: 24, denominator: 1, dropFrame: false };
    return { senderId: 'test', senderName: 'Test', sampleRate: 48000, frameRate, startOffset: 0, sources, ...overrides };
}

function writeFrameSamples(session: Session, signals: SessionSignals, position: number, sampleCount: number) {
    const { pcm, channelFlags } = kernels;
    for (const source of session.sources) {
        source.speakers.forEach((speaker, index) => {
            const channel = source.firstChannel + index;
            const start = channel * PCM_STRIDE;
            const signal = signals[source.id]?.[speaker];
            channelFlags[channel] = signal ? 0 : CHANNEL_SILENT;
            pcm.fill(0, start, start + sampleCount);
            for (let offset = 0; signal && offset < sampleCount; offset++) {
                pcm[start + offset] = signal((position + offset) / session.sampleRate);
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
        writeFrameSamples(session, signals, position, sampleCount);
        target.processFrame({
            session,
            position: isPlaying ? position : start,
            sampleCount,
            isPlaying,
            lostSampleCount: position === start ? lostSampleCount : 0,
        });
    }
}
