import type { Kernels } from '@/dsp/kernelInterface';
import type { AudioFrame, AudioSource, SourceState } from '@/stream/AudioSource';
import { combineUnsubscribes, type Unsubscribe } from '@/utility/Emitter';
import { INITIAL_MEASUREMENT_STATE } from '../delivery/MeasurementControl';
import { MeterEngine } from '../MeterEngine';
import { IdleSilence } from './IdleSilence';

interface FeedHandlers {
    onFrame(frame: AudioFrame): void;
    onStateChange(): void;
}

/** An audio source with an engine of its own, so that measurements of different sources never mix. */
export class Feed<Source extends AudioSource> {
    readonly engine: MeterEngine;
    state: SourceState = { status: 'stopped' };
    private readonly idleSilence: IdleSilence;
    private readonly unsubscribe: Unsubscribe;

    constructor(kernels: Kernels, readonly source: Source, handlers: FeedHandlers) {
        this.engine = new MeterEngine(kernels);
        // The fold-down must be recorded from the first frame, which can arrive before the screens configure the engine.
        this.engine.loudness.configure(INITIAL_MEASUREMENT_STATE);
        this.idleSilence = new IdleSilence(kernels, this.engine);
        this.unsubscribe = combineUnsubscribes([
            source.onFrame((frame) => {
                this.engine.processFrame(frame);
                handlers.onFrame(frame);
            }),
            source.onState((state) => {
                this.state = state;
                if (state.status === 'live' && state.session) {
                    this.engine.setSession(state.session);
                }
                this.idleSilence.setRunning(state.status === 'live' && state.isIdle);
                handlers.onStateChange();
            }),
        ]);
    }

    release(): void {
        this.unsubscribe();
        this.idleSilence.setRunning(false);
        this.source.stop();
        this.engine.release();
    }
}
