import { FACTORY_LAYOUTS } from '@/store/layouts/factoryLayouts';
import { getNameKey } from '@/store/layouts/names';
import type { Layout } from '@/store/layouts/types';

export interface LayoutSection {
    key: Layout['origin'];
    /** Rows of cards. */
    data: Layout[][];
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function getFactoryIndex({ factoryKey }: Layout): number {
    return FACTORY_LAYOUTS.findIndex(({ key }) => key === factoryKey);
}

function splitIntoRows(layouts: readonly Layout[], columnCount: number): Layout[][] {
    const rowCount = Math.ceil(layouts.length / columnCount);
    return Array.from({ length: rowCount }, (_value, row) => layouts.slice(row * columnCount, (row + 1) * columnCount));
}

/** Returns the layouts whose name contains `query`: the user's by name, then the factory's in their bundled order. */
export function createSections(layouts: readonly Layout[], query: string, columnCount: number): LayoutSection[] {
    const queryKey = getNameKey(query);
    const matches = layouts.filter(({ name }) => getNameKey(name).includes(queryKey));
    const userLayouts = matches.filter(({ origin }) => origin === 'user')
        .sort((first, second) => nameCollator.compare(first.name, second.name));
    const factoryLayouts = matches.filter(({ origin }) => origin === 'factory')
        .sort((first, second) => getFactoryIndex(first) - getFactoryIndex(second));

    const sections: LayoutSection[] = [
        { key: 'user', data: splitIntoRows(userLayouts, columnCount) },
        { key: 'factory', data: splitIntoRows(factoryLayouts, columnCount) },
    ];
    return sections.filter(({ data }) => data.length > 0);
}
