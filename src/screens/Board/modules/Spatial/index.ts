import { DEFAULT_LEVEL_SCALE, LEVEL_SCALE_SETTINGS } from '../shared/room/levelScale';
import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import SpatialView from './SpatialView';

const definition: ModuleDefinition = {
    name: 'spatial-name',
    description: 'spatial-description',
    pictogram,
    defaultSize: { w: 8, h: 7 },
    minimumSize: { w: 3, h: 3 },
    settings: LEVEL_SCALE_SETTINGS,
    defaultSettings: DEFAULT_LEVEL_SCALE,
    View: SpatialView,
};

export default definition;
