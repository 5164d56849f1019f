import { useEffect, useMemo, useState } from 'react';
import type { MeasurementState } from '@/metering/delivery/MeasurementControl';
import type { ModuleContext } from '../types';
import { locateRequests } from './locateRequests';
import {
    DEFAULT_SPAN, fitProgramme, followPlayhead, getNextSpan, getProgrammePosition, MIN_SPAN, panViewport, type ProgrammePosition,
    type Viewport, zoomViewport,
} from './viewport';

export interface ViewportActions {
    set(viewport: Viewport): void;
    /** Moves later by `fraction` of the span. */
    pan(fraction: number): void;
    /** A factor above 1 zooms in. */
    magnify(factor: number): void;
    stepZoom(direction: 'in' | 'out'): void;
    fit(): void;
    toggleFollowing(): void;
}

export default function useViewport(context: ModuleContext, mode: MeasurementState['mode']): [Viewport, ViewportActions] {
    const { loudness, source } = context;
    const [viewport, setViewport] = useState(() => followPlayhead(DEFAULT_SPAN, getProgrammePosition(loudness, source.id)));

    // Another engine or mode numbers its records differently.
    useEffect(() => {
        setViewport(({ span }) => followPlayhead(span, getProgrammePosition(loudness, source.id)));
    }, [loudness, source.id, mode]);

    useEffect(() => locateRequests.subscribe((record) => setViewport({ centre: record, span: MIN_SPAN, isFollowing: false })), []);

    const actions = useMemo((): ViewportActions => {
        const getPosition = (): ProgrammePosition => getProgrammePosition(loudness, source.id);
        return {
            set: setViewport,
            pan: (fraction) => setViewport((current) => panViewport(current, fraction, getPosition())),
            magnify: (factor) => setViewport((current) => zoomViewport(current, current.span / factor, getPosition())),
            stepZoom: (direction) => setViewport((current) => zoomViewport(current, getNextSpan(current.span, direction), getPosition())),
            fit: () => setViewport(fitProgramme(getPosition())),
            toggleFollowing: () => setViewport((current) => {
                return current.isFollowing ? { ...current, isFollowing: false } : followPlayhead(current.span, getPosition());
            }),
        };
    }, [loudness, source.id]);

    return [viewport, actions];
}
