import { useSyncExternalStore } from 'react';
import { MeasurementControl, type MeasurementState } from '@/metering/delivery/MeasurementControl';
import type { MeterEngine } from '@/metering/MeterEngine';
import { useEngine } from '@/utility/services';

const controls = new WeakMap<MeterEngine, MeasurementControl>();

export function getMeasurementControl(engine: MeterEngine): MeasurementControl {
    const control = controls.get(engine) ?? new MeasurementControl(engine.loudness);
    controls.set(engine, control);
    return control;
}

/** The measurement on the meters and its control. Only for components that are mounted while there is an engine. */
export default function useMeasurement(): { measurement: MeasurementState; control: MeasurementControl } {
    const engine = useEngine();
    if (!engine) {
        throw new Error('useMeasurement was called without an engine.');
    }
    const control = getMeasurementControl(engine);
    return { measurement: useSyncExternalStore(control.subscribe, control.getState), control };
}
