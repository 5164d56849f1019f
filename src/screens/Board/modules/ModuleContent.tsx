import { type ReactElement, useMemo, useState } from 'react';
import { getStandard } from '@/metering/delivery/standards';
import type { MeterEngine } from '@/metering/MeterEngine';
import { useAppSelector } from '@/store';
import type { ModuleContext, ModuleDefinition } from './types';

interface ModuleContentProps extends Omit<ModuleContext, 'standard' | 'loudness' | 'subscribe'> {
    engine: MeterEngine;
    View: ModuleDefinition['View'];
}

/** Builds a module's context, and rethrows errors of its analyses and its painter to the error boundary. */
export default function ModuleContent(props: ModuleContentProps): ReactElement {
    const { engine, View, session, source, sources, settings, width, height, detail } = props;
    const standard = useAppSelector((state) => getStandard(state.board.standardId));
    const [failure, setFailure] = useState<{ error: unknown } | null>(null);

    const context = useMemo((): ModuleContext => ({
        session,
        source,
        sources,
        settings,
        standard,
        width,
        height,
        detail,
        loudness: engine.loudness,
        subscribe: (sourceId, definition, listener) => engine.subscribe(sourceId, definition, listener, (error) => setFailure({ error })),
    }), [engine, session, source, sources, settings, standard, width, height, detail]);

    if (failure) {
        throw failure.error;
    }
    return <View context={context} />;
}
