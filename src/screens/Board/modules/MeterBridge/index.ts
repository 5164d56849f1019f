import type { ModuleDefinition } from '../types';
import MeterBridge from './MeterBridge';
import pictogram from './pictogram.svg';

const definition: ModuleDefinition = {
    name: 'bridge-name',
    description: 'bridge-description',
    pictogram,
    defaultSize: { w: 16, h: 7 },
    minimumSize: { w: 2, h: 4 },
    settings: [
        'bridgeSources', 'ballistics', 'rmsWindowMs', 'weighting', 'kSystem', 'peakHold', 'scaleMinDb', 'scaleMaxDb', 'zones', 'strips',
    ],
    showsAllSources: ({ bridgeSources }) => bridgeSources === 'all',
    View: MeterBridge,
};

export default definition;
