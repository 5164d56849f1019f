import overview from '@/assets/layouts/overview.json';
import { storedModulesSchema } from '../board/storedModule';
import type { FactoryLayout } from './types';

/** In the order that the Layouts screen lists them. */
export const FACTORY_LAYOUTS: readonly FactoryLayout[] = [
    overview,
].map((layout) => ({ ...layout, modules: storedModulesSchema.parse(layout.modules) }));

export const FIRST_LAUNCH_LAYOUT = FACTORY_LAYOUTS[0];

export function findFactoryLayout(factoryKey: string | undefined): FactoryLayout | undefined {
    return FACTORY_LAYOUTS.find(({ key }) => key === factoryKey);
}
