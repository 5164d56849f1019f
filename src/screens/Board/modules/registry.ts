import ceiling from './Ceiling';
import correlation from './Correlation';
import loudness from './LoudnessPanel';
import bridge from './MeterBridge';
import radar from './Radar';
import rta from './Rta';
import scope from './Scope';
import spatial from './Spatial';
import spectrogram from './Spectrogram';
import surround from './SurroundAnalyser';
import timeline from './Timeline';
import vectorscope from './Vectorscope';
import verticalScope from './VerticalScope';
import type { ModuleDefinition } from './types';

/** Every module type, in gallery order. Layouts store these keys, so a key is never renamed. */
export const MODULE_DEFINITIONS = {
    bridge,
    loudness,
    radar,
    timeline,
    scope,
    verticalScope,
    ceiling,
    surround,
    spatial,
    spectrogram,
    rta,
    vectorscope,
    correlation,
} satisfies Record<string, ModuleDefinition>;

export type ModuleType = keyof typeof MODULE_DEFINITIONS;

export const MODULE_TYPES = Object.keys(MODULE_DEFINITIONS) as ModuleType[];
