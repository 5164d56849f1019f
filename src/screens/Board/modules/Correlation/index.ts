import type { ModuleDefinition } from '../types';
import pictogram from './pictogram.svg';
import CorrelationView from './CorrelationView';

const definition: ModuleDefinition = {
    name: 'correlation-name',
    description: 'correlation-description',
    pictogram,
    defaultSize: { w: 6, h: 5 },
    minimumSize: { w: 3, h: 3 },
    settings: ['correlationRows'],
    View: CorrelationView,
};

export default definition;
