import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import Vectorscope from './Vectorscope';

const definition: ModuleDefinition = {
    name: 'vectorscope-name',
    description: 'vectorscope-description',
    pictogram,
    defaultSize: { w: 5, h: 6 },
    minimumSize: { w: 3, h: 3 },
    settings: ['vectorscopePair'],
    View: Vectorscope,
};

export default definition;
