import { DEFAULT_LEVEL_SCALE, LEVEL_SCALE_SETTINGS } from '../shared/room/levelScale';
import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import CeilingView from './CeilingView';

const definition: ModuleDefinition = {
    name: 'ceiling-name',
    description: 'ceiling-description',
    pictogram,
    defaultSize: { w: 5, h: 6 },
    minimumSize: { w: 3, h: 3 },
    settings: LEVEL_SCALE_SETTINGS,
    defaultSettings: DEFAULT_LEVEL_SCALE,
    View: CeilingView,
};

export default definition;
