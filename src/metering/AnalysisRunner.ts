import type { Source } from '@/stream/session';
import { combineUnsubscribes, Emitter, type Unsubscribe } from '@/utility/Emitter';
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
    private readonly failures = new Emitter<unknown>();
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
    subscribe(listener: (reading: Reading) => void, onFailure: (error: unknown) => void): Unsubscribe {
        const deliver = (reading: Reading): void => {
            try {
                listener(reading);
            } catch (error) {
                onFailure(error);
            }
        };
        if (this.current) {
            deliver(this.current.reading);
        }
        this.subscriberCount++;
        return combineUnsubscribes([
            this.readings.subscribe(deliver),
            this.failures.subscribe(onFailure),
            () => this.subscriberCount--,
        ]);
    }

    /** Processes the frame that starts at `startClock`. An analysis that throws is stopped, and only its subscribers are affected. */
    process(startClock: number, sampleCount: number, delaySampleCount: number): void {
        if (!this.binding) {
            return;
        }
        try {
            this.queueReadings(this.binding, startClock, sampleCount);
        } catch (error) {
            this.unbind();
            this.failures.emit(error);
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

    /** Intervals are aligned to the clock, whatever the frame sizes. */
    private queueReadings({ analysis, intervalSampleCount }: Binding<Reading>, startClock: number, sampleCount: number): void {
        for (let offset = 0; offset < sampleCount;) {
            const remainingInInterval = intervalSampleCount - (startClock + offset) % intervalSampleCount;
            const count = Math.min(remainingInInterval, sampleCount - offset);
            analysis.process(this.firstChannel, offset, count);
            offset += count;
            if (count === remainingInInterval) {
                this.queue.push({ clock: startClock + offset, reading: analysis.read() });
            }
        }
    }
}
