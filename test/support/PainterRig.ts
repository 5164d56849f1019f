import { MeterEngine } from '@/metering/MeterEngine';
import type { MarkValue, ModuleContext, StartPainter } from '@/screens/Board/modules/types';
import type { ModuleSettings } from '@/store/board/types';
import type { AudioFrame } from '@/stream/AudioSource';
import type { Format } from '@/stream/formats';
import { registerCleanUp } from './cleanUp';
import { kernels } from './kernels';
import { createModuleContext } from './moduleContext';
import { createSession, playSignals, type SessionSignals } from './sessions';

export interface PainterRigOptions {
    format?: Format;
    sampleRate?: number;
    settings?: Partial<ModuleSettings>;
}

/** A module's painter on a real engine whose session is one master. The engine is released when the test ends. */
export class PainterRig {
    readonly engine = new MeterEngine(kernels);
    readonly context: ModuleContext;
    /** The latest value of each mark. */
    readonly marks: Record<string, MarkValue> = {};
    private fromSeconds = 0;

    constructor(startPainter: StartPainter, { format = 'stereo', sampleRate = 48000, settings }: PainterRigOptions = {}) {
        this.context = createModuleContext(this.engine, createSession([{ format }], { sampleRate }), settings);
        registerCleanUp(() => this.engine.release());
        startPainter(this.context, (name, value) => {
            this.marks[name] = value;
        });
    }

    /** Continues the session. A stalled display gets only the last reading. */
    play(master: SessionSignals[string], seconds: number, { isDisplayStalled = false } = {}) {
        const processFrame = (frame: AudioFrame) => {
            this.engine.processFrame(frame);
            if (!isDisplayStalled) {
                this.engine.deliverReadings();
            }
        };
        const { fromSeconds } = this;
        this.fromSeconds += seconds;
        playSignals({ processFrame }, this.context.session, { master }, { fromSeconds, toSeconds: this.fromSeconds });
        this.engine.deliverReadings();
        return this;
    }
}
