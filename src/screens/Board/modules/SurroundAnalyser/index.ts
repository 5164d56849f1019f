import { LEVEL_SCALE_SETTINGS } from '../shared/room/levelScale';
import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import SurroundAnalyserView from './SurroundAnalyserView';

const definition: ModuleDefinition = {
    name: 'surround-name',
    description: 'surround-description',
    pictogram,
    defaultSize: { w: 6, h: 7 },
    minimumSize: { w: 3, h: 3 },
    settings: [...LEVEL_SCALE_SETTINGS, 'partAlpha'],
    defaultSettings: { scaleMinDb: -60, scaleMaxDb: -12 },
    View: SurroundAnalyserView,
};

export default definition;
