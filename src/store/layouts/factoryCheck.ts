import { nanoid } from 'nanoid/non-secure';
import { createUniqueName, getNameKey } from './names';
import type { FactoryLayout, Layout } from './types';

/** Returns `factory` as an unmodified layout. It takes over the identity of `replaced`, if given. */
export function createFromFactory(factory: FactoryLayout, replaced?: Layout): Layout {
    const now = new Date().toISOString();
    return {
        id: replaced?.id ?? nanoid(),
        name: factory.name,
        origin: 'factory',
        factoryKey: factory.key,
        factoryVersion: factory.version,
        userModified: false,
        modules: factory.modules,
        standardId: factory.standardId,
        createdAt: replaced?.createdAt ?? now,
        updatedAt: now,
    };
}

function convertToUserLayout(layout: Layout): Layout {
    return { ...layout, origin: 'user', factoryKey: undefined, factoryVersion: undefined, userModified: false };
}

/** There can be several `copies`, because a launch that cannot read the stored copy inserts another. */
function reconcileCopies(factory: FactoryLayout, copies: readonly Layout[]): Layout[] {
    const [modified, ...otherModified] = copies.filter(({ userModified }) => userModified);
    if (modified) {
        return [modified, ...otherModified.map(convertToUserLayout)];
    }
    const upToDate = copies.find(({ factoryVersion = 0 }) => factoryVersion >= factory.version);
    return [upToDate ?? createFromFactory(factory, copies[0])];
}

function isNamedByUser(layout: Layout): boolean {
    return layout.origin === 'user' || layout.userModified;
}

/** Where names conflict, the user's layout keeps its name. */
function resolveNameConflicts(layouts: readonly Layout[]): Layout[] {
    const usedKeys = new Set<string>();
    return [...layouts.filter(isNamedByUser), ...layouts.filter((layout) => !isNamedByUser(layout))].map((layout) => {
        const name = createUniqueName(layout.name, usedKeys);
        usedKeys.add(getNameKey(name));
        return name === layout.name ? layout : { ...layout, name };
    });
}

function compareCreationTimes(first: Layout, second: Layout): number {
    return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** The launch check: inserts missing factory layouts and updates unmodified older ones. Other layouts keep their identity. */
export function applyFactoryCheck(layouts: readonly Layout[], factoryLayouts: readonly FactoryLayout[]): Layout[] {
    const factoryKeys = new Set<string | undefined>(factoryLayouts.map(({ key }) => key));
    const oldestFirst = [...layouts].sort(compareCreationTimes);
    const findCopies = (factory: FactoryLayout): Layout[] => oldestFirst.filter(({ factoryKey }) => factoryKey === factory.key);
    return resolveNameConflicts([
        ...oldestFirst.filter(({ factoryKey }) => !factoryKeys.has(factoryKey)),
        ...factoryLayouts.flatMap((factory) => reconcileCopies(factory, findCopies(factory))),
    ]);
}
