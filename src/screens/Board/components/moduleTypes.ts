import WarningIcon from '@/assets/icons/warning.svg';
import { t } from '@/localisation';
import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import type { BoardModule, GridSize, Module, ModuleSettings } from '@/store/board/types';
import { MODULE_DEFINITIONS, MODULE_TYPES, type ModuleType } from '../modules/registry';
import type { ModuleDefinition } from '../modules/types';

type TypeDefinition = Omit<ModuleDefinition, 'View'>;

/** Describes a type that a newer release saved, so that its module can still be moved, saved and removed. */
const UNKNOWN_TYPE: TypeDefinition = {
    name: 'board-unknown-module',
    description: 'board-unknown-module-description',
    pictogram: WarningIcon,
    defaultSize: { w: 6, h: 6 },
    minimumSize: { w: 3, h: 3 },
    settings: [],
};

function isModuleType(type: string): type is ModuleType {
    return MODULE_TYPES.some((knownType) => knownType === type);
}

export function isKnownModule(module: BoardModule): module is Module {
    return isModuleType(module.type);
}

export function getDefinition(type: string): TypeDefinition {
    return isModuleType(type) ? MODULE_DEFINITIONS[type] : UNKNOWN_TYPE;
}

export function getMinimumSize(type: string): GridSize {
    return getDefinition(type).minimumSize;
}

export function getDefaultSettings(type: string): ModuleSettings {
    return { ...DEFAULT_MODULE_SETTINGS, ...getDefinition(type).defaultSettings };
}

export function getModuleTitle({ type, settings }: BoardModule): string {
    return settings.label || t(getDefinition(type).name);
}
