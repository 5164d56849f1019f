import { Emitter, type Unsubscribe } from '@/utility/Emitter';
import type { SessionLoudness } from '../loudness/SessionLoudness';
import { DEFAULT_MEASUREMENT_OPTIONS, type MeasurementOptions } from '../loudness/types';

export interface MeasurementState extends MeasurementOptions {
    /** The source that the user nominated as the master's 5.1 re-render. */
    reRenderSourceId: string | null;
}

const WHOLE_PROGRAMME = { inRecord: null, outRecord: null };

export const INITIAL_MEASUREMENT_STATE: MeasurementState = {
    ...DEFAULT_MEASUREMENT_OPTIONS,
    reRenderSourceId: null,
    // The Standards table judges the mix against every standard, whichever is active.
    hasFoldDown: true,
};

export function hasPoints({ inRecord, outRecord }: MeasurementState): boolean {
    return inRecord !== null || outRecord !== null;
}

/** The user's control of one engine's measurement. Pause and the in and out points live here, and so end with the engine. */
export class MeasurementControl {
    private state = INITIAL_MEASUREMENT_STATE;
    private readonly changes = new Emitter<void>();

    constructor(private readonly loudness: Pick<SessionLoudness, 'configure' | 'reset' | 'undoReset'>) {}

    /** A new object after every action, a reset included, so that screens redraw even while no audio arrives. */
    readonly getState = (): MeasurementState => this.state;

    readonly subscribe = (listener: () => void): Unsubscribe => this.changes.subscribe(listener);

    /** The modes number their records differently, so a change of mode clears the in and out points. */
    applySettings(settings: Pick<MeasurementState, 'mode' | 'dialogueSourceId' | 'reRenderSourceId'>): void {
        this.update(settings.mode === this.state.mode ? settings : { ...settings, ...WHOLE_PROGRAMME });
    }

    setPaused(isPaused: boolean): void {
        this.update({ isPaused });
    }

    /** Clears an out point that is not after `inRecord`. */
    setInPoint(inRecord: number): void {
        const { outRecord } = this.state;
        this.update({ inRecord, outRecord: outRecord !== null && outRecord > inRecord ? outRecord : null });
    }

    /** Clears an in point that is not before `outRecord`. */
    setOutPoint(outRecord: number): void {
        const { inRecord } = this.state;
        this.update({ outRecord, inRecord: inRecord !== null && inRecord < outRecord ? inRecord : null });
    }

    clearPoints(): void {
        this.update(WHOLE_PROGRAMME);
    }

    /** Returns the function that undoes the reset. Continuous time restarts from zero, so its in and out points are cleared. */
    reset(): () => void {
        const { mode, inRecord, outRecord } = this.state;
        this.loudness.reset();
        this.update(mode === 'continuous' ? WHOLE_PROGRAMME : {});
        return () => {
            this.loudness.undoReset();
            this.update(mode === this.state.mode ? { inRecord, outRecord } : {});
        };
    }

    private update(changes: Partial<MeasurementState>): void {
        this.state = { ...this.state, ...changes };
        this.loudness.configure(this.state);
        this.changes.emit();
    }
}
