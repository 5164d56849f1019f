import type { ModuleDefinition } from '../types';
import Radar from './Radar';
import pictogram from './pictogram.svg';

const definition: ModuleDefinition = {
    name: 'radar-name',
    description: 'radar-description',
    pictogram,
    defaultSize: { w: 6, h: 8 },
    minimumSize: { w: 3, h: 4 },
    settings: ['radarPeriodS', 'loudnessUnit', 'loudnessScale'],
    View: Radar,
};

export default definition;
