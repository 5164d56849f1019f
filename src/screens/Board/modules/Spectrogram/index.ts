import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import Spectrogram from './Spectrogram';

const definition: ModuleDefinition = {
    name: 'spectrogram-name',
    description: 'spectrogram-description',
    pictogram,
    defaultSize: { w: 10, h: 5 },
    minimumSize: { w: 3, h: 3 },
    settings: ['weighting', 'scaleMinDb', 'scaleMaxDb'],
    defaultSettings: { scaleMinDb: -75, scaleMaxDb: -20 },
    View: Spectrogram,
};

export default definition;
