import type { ModuleDefinition } from '../types';
import Timeline from './Timeline';
import pictogram from './pictogram.svg';

const definition: ModuleDefinition = {
    name: 'timeline-name',
    description: 'timeline-description',
    pictogram,
    defaultSize: { w: 16, h: 6 },
    minimumSize: { w: 7, h: 5 },
    settings: ['loudnessUnit', 'loudnessScale'],
    View: Timeline,
};

export default definition;
