import type { ModuleType } from '@/screens/Board/modules/registry';

export const READOUTS = ['m', 's', 'i', 'maxM', 'maxS', 'lra'] as const;
export type Readout = typeof READOUTS[number];

export interface Zone {
    fromDb: number;
    colourIdx: number;
}

/** Overrides for one strip of the meter bridge. An empty label or a null follows the source or the module. */
export interface StripSettings {
    sourceId: string;
    /** Finds the source when its id has changed. */
    sourceLabel: string;
    label: string;
    colourIdx: number | null;
    scale: { minDb: number; maxDb: number } | null;
}

export type PartAlpha = number | 'hidden';

export interface ModuleSettings {
    /** `master`, `demo` or a stem's id. */
    sourceId: string;
    /** The stem's label when it was chosen: it finds the stem when its id has changed, and names it while it is absent. */
    sourceLabel: string;
    /** Replaces the type's name as the module's title, unless empty. */
    label: string;
    colourIdx: number;
    autoScale: boolean;
    ballistics: 'iec' | 'din' | 'bbc';
    rmsWindowMs: number;
    weighting: 'none' | 'rlb' | 'a' | 'c';
    kSystem: 'off' | 'k12' | 'k14' | 'k20';
    /** Five, ascending, in dBFS. The first also colours everything below it. */
    zones: Zone[];
    scaleMinDb: number;
    scaleMaxDb: number;
    peakHold: boolean;
    /** Whether the bridge shows every source of the session or only its input source. */
    bridgeSources: 'all' | 'input';
    strips: StripSettings[];
    partAlpha: { lines: PartAlpha; glyphs: PartAlpha; phase: PartAlpha };
    readoutOrder: Readout[];
    lraLarge: boolean;
    loudnessUnit: 'lufs' | 'lu';
    loudnessScale: 'ebu9' | 'ebu18';
    radarPeriodS: number;
    rtaFraction: 1 | 3 | 6 | 12;
    rtaRefDb: number;
    vectorscopePair: 'downmix' | 'front' | 'wide' | 'side' | 'rear' | 'topFront' | 'topMiddle' | 'topRear';
    correlationRows: 'pairs' | 'groups';
}

/** A size in grid cells. */
export interface GridSize {
    w: number;
    h: number;
}

/** A rectangle in grid cells, from the top left. */
export interface GridRect extends GridSize {
    x: number;
    y: number;
}

/** A module of any type, including one that only a newer release can draw. */
export interface BoardModule extends GridRect {
    id: string;
    type: string;
    settings: ModuleSettings;
}

/** A module whose type is in the registry. */
export interface Module extends BoardModule {
    type: ModuleType;
}

/** What a layout saves and recalls. */
export interface BoardContent {
    modules: BoardModule[];
    standardId: string;
}
