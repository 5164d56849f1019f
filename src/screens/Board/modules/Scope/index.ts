import { DEFAULT_LEVEL_SCALE, LEVEL_SCALE_SETTINGS } from '../shared/room/levelScale';
import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import ScopeView from './ScopeView';

const definition: ModuleDefinition = {
    name: 'scope-name',
    description: 'scope-description',
    pictogram,
    defaultSize: { w: 6, h: 7 },
    minimumSize: { w: 3, h: 3 },
    settings: LEVEL_SCALE_SETTINGS,
    defaultSettings: DEFAULT_LEVEL_SCALE,
    View: ScopeView,
};

export default definition;
