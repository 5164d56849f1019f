import type { Kernels } from '@/dsp/kernelInterface';
import { FOLD_DOWN_SPEAKERS } from '@/dsp/loudness/foldDown';
import type { Session, Source } from '@/stream/session';
import { SourceMeter } from './SourceMeter';

/** The key of the first source's 5.1 fold-down, which no source id can equal. */
export const FOLD_DOWN = Symbol('foldDown');

export type SourceKey = string | typeof FOLD_DOWN;

/** The records of this many departed sources are kept in case they return. */
const MAX_ABSENT_SOURCE_COUNT = 16;

/** A source in one speaker layout. Records belong to this object, so a source whose layout changes starts empty ones. */
export interface MeasuredSource {
    readonly signature: string;
    /** Null while the source is absent. */
    meter: SourceMeter | null;
}

/** The sources that are measured now, and those that were until recently. */
export class MeasuredSources {
    all: MeasuredSource[] = [];
    meters: SourceMeter[] = [];
    /** Ordered by when each source was last present. */
    private readonly sourcesByKey = new Map<SourceKey, MeasuredSource>();

    constructor(private readonly kernels: Kernels) {}

    /** The source, if it is present. */
    find(key: SourceKey): MeasuredSource | undefined {
        const source = this.sourcesByKey.get(key);
        return source?.meter ? source : undefined;
    }

    /** Returns the new meters. A source that keeps its id and speakers keeps its meter, so a new sample rate needs `release` first. */
    update({ sources, sampleRate }: Session, hasFoldDown: boolean): SourceMeter[] {
        const present = new Map<SourceKey, Source>(sources.map((source) => [source.id, source]));
        if (hasFoldDown && sources[0].speakers.length > FOLD_DOWN_SPEAKERS.length) {
            present.set(FOLD_DOWN, sources[0]);
        }

        // Meters are released before any is acquired, so that the pool need not hold both sessions.
        this.sourcesByKey.forEach((measured, key) => {
            const source = present.get(key);
            if (!source || getSignature(source) !== measured.signature) {
                measured.meter?.release();
                measured.meter = null;
            }
        });
        present.forEach((source, key) => {
            const signature = getSignature(source);
            const known = this.sourcesByKey.get(key);
            const measured = known?.signature === signature ? known : { signature, meter: null };
            measured.meter ??= new SourceMeter(this.kernels, sampleRate, source.speakers, key === FOLD_DOWN);
            measured.meter.firstChannel = source.firstChannel;
            this.sourcesByKey.delete(key);
            this.sourcesByKey.set(key, measured);
        });

        const keptCount = present.size + MAX_ABSENT_SOURCE_COUNT;
        Array.from(this.sourcesByKey.keys()).slice(0, -keptCount).forEach((key) => this.sourcesByKey.delete(key));
        this.all = Array.from(this.sourcesByKey.values());
        const previousMeters = this.meters;
        this.meters = this.all.flatMap(({ meter }) => meter ?? []);
        return this.meters.filter((meter) => !previousMeters.includes(meter));
    }

    release(): void {
        this.sourcesByKey.forEach(({ meter }) => meter?.release());
        this.sourcesByKey.clear();
        this.all = [];
        this.meters = [];
    }
}

function getSignature({ id, speakers }: Source): string {
    return `${speakers.join()} ${id}`;
}
