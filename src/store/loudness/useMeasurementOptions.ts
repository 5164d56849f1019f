import { useLayoutEffect } from 'react';
import { useEngine } from '@/utility/services';
import { useAppSelector } from '..';
import { selectDialogueSource, selectReRenderSource } from './selectors';
import { getMeasurementControl } from './useMeasurement';

/** Applies the stored loudness settings to the engine on the meters. */
export default function useMeasurementOptions(): void {
    const engine = useEngine();
    const mode = useAppSelector((state) => state.loudness.mode);
    const dialogueSourceId = useAppSelector(selectDialogueSource)?.id ?? null;
    const reRenderSourceId = useAppSelector(selectReRenderSource)?.id ?? null;

    // A passive effect could run after a new engine's first frames.
    useLayoutEffect(() => {
        if (engine) {
            getMeasurementControl(engine).applySettings({ mode, dialogueSourceId, reRenderSourceId });
        }
    }, [engine, mode, dialogueSourceId, reRenderSourceId]);
}
