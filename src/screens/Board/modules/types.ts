import type { ComponentType } from 'react';
import type { IconSource } from '@/components/Icon';
import type { MessageKey } from '@/localisation';
import type { AnalysisDefinition } from '@/metering/Analysis';
import type { Standard } from '@/metering/delivery/standards';
import type { LoudnessQueries } from '@/metering/loudness/types';
import type { ModuleSettings } from '@/store/board/types';
import type { DisplayedSource } from '@/store/stems/types';
import type { Session } from '@/stream/session';
import type { Unsubscribe } from '@/utility/Emitter';

/** Auto scale: `reduced` halves the tick labels, and `minimal` hides the frame and the labels. */
export type Detail = 'full' | 'reduced' | 'minimal';

/** Everything that a module draws from. It is a new object whenever a part of it changes. */
export interface ModuleContext {
    session: Session;
    /** The module's input. */
    source: DisplayedSource;
    sources: readonly DisplayedSource[];
    settings: ModuleSettings;
    standard: Standard;
    /** The drawing area in whole points, inside the frame's padding and below its title. */
    width: number;
    height: number;
    detail: Detail;
    loudness: LoudnessQueries;
    subscribe<Reading>(sourceId: string, definition: AnalysisDefinition<Reading>, listener: (reading: Reading) => void): Unsubscribe;
}

/** A mark is one moving part of a drawing: path data, a readout's text, an offset or an opacity. */
export type MarkValue = string | number;
export type SetMark = (name: string, value: MarkValue) => void;

/**
 * Subscribes to analyses and turns their readings into marks. Each module exports one as `startPainter` from `painter.ts`,
 * which imports no React, so that tests and the benchmark can run it. `viewState`, such as a zoom, must have a default.
 */
export type StartPainter<ViewState = undefined> = (context: ModuleContext, setMark: SetMark, viewState?: ViewState) => Unsubscribe;

export interface ModuleViewProps {
    context: ModuleContext;
}

/** Settings that only some types use. Every type has a source, a label, a colour and auto scale. */
export type TypeSetting = Exclude<keyof ModuleSettings, 'sourceId' | 'sourceLabel' | 'label' | 'colourIdx' | 'autoScale'>;

export interface ModuleDefinition {
    name: MessageKey;
    /** One sentence for the gallery. */
    description: MessageKey;
    /** A 48 by 32 pictogram in `currentColor`, for the gallery and layout thumbnails. */
    pictogram: IconSource;
    /** In cells of the board's grid, where 24 by 16 fill a landscape tablet. */
    defaultSize: { w: number; h: number };
    minimumSize: { w: number; h: number };
    settings: readonly TypeSetting[];
    /** Where a new module of this type differs from DEFAULT_MODULE_SETTINGS. */
    defaultSettings?: Partial<ModuleSettings>;
    /** Whether these settings make the module draw every source, in which case its title names none. */
    showsAllSources?(settings: ModuleSettings): boolean;
    View: ComponentType<ModuleViewProps>;
}
