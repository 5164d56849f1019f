import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import Rta from './Rta';

const definition: ModuleDefinition = {
    name: 'rta-name',
    description: 'rta-description',
    pictogram,
    defaultSize: { w: 10, h: 5 },
    minimumSize: { w: 3, h: 3 },
    settings: ['rtaFraction', 'rtaRefDb', 'weighting', 'scaleMinDb', 'scaleMaxDb', 'peakHold'],
    defaultSettings: { scaleMinDb: -80, scaleMaxDb: 0 },
    View: Rta,
};

export default definition;
