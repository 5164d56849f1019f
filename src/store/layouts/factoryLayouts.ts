import allModules from '@/assets/layouts/all-modules.json';
import atmosMusic from '@/assets/layouts/atmos-music.json';
import broadcastDelivery from '@/assets/layouts/broadcast-delivery.json';
import filmStems from '@/assets/layouts/film-stems.json';
import gameAudio from '@/assets/layouts/game-audio.json';
import overview from '@/assets/layouts/overview.json';
import panningAndPhase from '@/assets/layouts/panning-and-phase.json';
import podcast from '@/assets/layouts/podcast.json';
import stereoMastering from '@/assets/layouts/stereo-mastering.json';
import streamingDelivery from '@/assets/layouts/streaming-delivery.json';
import { storedModulesSchema } from '../board/storedModule';
import type { FactoryLayout } from './types';

/** In the order that the Layouts screen lists them. */
export const FACTORY_LAYOUTS: readonly FactoryLayout[] = [
    overview,
    atmosMusic,
    filmStems,
    broadcastDelivery,
    streamingDelivery,
    stereoMastering,
    podcast,
    panningAndPhase,
    gameAudio,
    allModules,
].map((layout) => ({ ...layout, modules: storedModulesSchema.parse(layout.modules) }));

export const FIRST_LAUNCH_LAYOUT = FACTORY_LAYOUTS[0];

export function findFactoryLayout(factoryKey: string | undefined): FactoryLayout | undefined {
    return FACTORY_LAYOUTS.find(({ key }) => key === factoryKey);
}
