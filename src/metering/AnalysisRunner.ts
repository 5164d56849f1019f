import type { Source } from '@/stream/session';
import { Emitter, type Unsubscribe } from '@/utility/Emitter';
import type { Analysis, AnalysisContext, AnalysisDefinition } from './Analysis';

interface StampedReading<Reading> {
    /** The engine's sample clock when the reading was taken. */
    clock: number;
    reading: Reading;
}

interface Binding<Reading> {
    analysis: Analysis<Reading>;
    signature: string;
    intervalSampleCount: number;
}

/** Runs one analysis of one source for all of its subscribers, and queues its readings until they are due. */
export class AnalysisRunner<Reading> {
    subscriberCount = 0;
    private readonly readings = new Emitter<Reading>();
    private binding: Binding<Reading> | null = null;
    private firstChannel = 0;
    private queue: Array<StampedReading<Reading>> = [];
    private current: StampedReading<Reading> | null = null;
    private isCurrentDelivered = false;

    constructor(readonly sourceId: string, private readonly definition: AnalysisDefinition<Reading>) {}

    /** Keeps the running analysis, and so its history, unless the speakers or the sample rate changed. */
    bind(source: Source, context: AnalysisContext): void {
        this.firstChannel = source.firstChannel;
        const signature = `${context.sampleRate} ${source.speakers.join()}`;
        if (signature !== this.binding?.signature) {
            this.unbind();
            const intervalSampleCount = Math.round(context.sampleRate * this.definition.intervalMs / 1000);
            this.binding = { analysis: this.definition.create(context), signature, intervalSampleCount };
        }
    }

    unbind(): void {
        this.binding?.analysis.release();
        this.binding = null;
        this.queue = [];
        this.current = null;
    }

    /** A new subscriber gets the current reading at once, so that a frozen meter survives a resize. */
    subscribe(listener: (reading: Reading) => void): Unsubscribe {
        if (this.current) {
            listener(this.current.reading);
        }
        this.subscriberCount++;
        const unsubscribe = this.readings.subscribe(listener);
        return () => {
            this.subscriberCount--;
            unsubscribe();
        };
    }

    /** Processes the frame that starts at `startClock`. Intervals are aligned to the clock, whatever the frame sizes. */
    process(startClock: number, sampleCount: number, delaySampleCount: number): void {
        if (!this.binding) {
            return;
        }
        const { analysis, intervalSampleCount } = this.binding;
        for (let offset = 0; offset < sampleCount;) {
            const remainingInInterval = intervalSampleCount - (startClock + offset) % intervalSampleCount;
            const count = Math.min(remainingInInterval, sampleCount - offset);
            analysis.process(this.firstChannel, offset, count);
            offset += count;
            if (count === remainingInInterval) {
                this.queue.push({ clock: startClock + offset, reading: analysis.read() });
            }
        }

        const dueClock = startClock + sampleCount - delaySampleCount;
        while (this.queue.length > 0 && this.queue[0].clock <= dueClock) {
            this.current = this.queue[0];
            this.isCurrentDelivered = false;
            this.queue.shift();
        }
    }

    deliverReading(): void {
        if (this.current && !this.isCurrentDelivered) {
            this.isCurrentDelivered = true;
            this.readings.emit(this.current.reading);
        }
    }
}
