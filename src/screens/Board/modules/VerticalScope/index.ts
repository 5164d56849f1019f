import { DEFAULT_LEVEL_SCALE, LEVEL_SCALE_SETTINGS } from '../shared/room/levelScale';
import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import VerticalScopeView from './VerticalScopeView';

const definition: ModuleDefinition = {
    name: 'vertical-scope-name',
    description: 'vertical-scope-description',
    pictogram,
    defaultSize: { w: 8, h: 6 },
    minimumSize: { w: 3, h: 3 },
    settings: LEVEL_SCALE_SETTINGS,
    defaultSettings: DEFAULT_LEVEL_SCALE,
    View: VerticalScopeView,
};

export default definition;
