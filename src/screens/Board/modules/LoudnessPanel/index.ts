import type { ModuleDefinition } from '../types';
import LoudnessPanel from './LoudnessPanel';
import pictogram from './pictogram.svg';

const definition: ModuleDefinition = {
    name: 'loudness-name',
    description: 'loudness-description',
    pictogram,
    defaultSize: { w: 8, h: 8 },
    minimumSize: { w: 5, h: 5 },
    settings: ['readoutOrder', 'lraLarge', 'loudnessUnit', 'loudnessScale'],
    View: LoudnessPanel,
};

export default definition;
