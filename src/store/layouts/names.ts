export const MAX_NAME_LENGTH = 40;
const NUMBER_SUFFIX = / \(\d{1,3}\)$/;

/** Two names conflict when their keys are equal: case, outer spaces and Unicode composition do not count. */
export function getNameKey(name: string): string {
    return name.trim().normalize('NFC').toLowerCase();
}

export function collectNameKeys(layouts: ReadonlyArray<{ name: string }>): Set<string> {
    return new Set(layouts.map(({ name }) => getNameKey(name)));
}

/** Returns `name`, or `name (2)`, `name (3)` and so on if its key is in `usedKeys`. */
export function createUniqueName(name: string, usedKeys: ReadonlySet<string>): string {
    let candidate = name;
    for (let number = 2; usedKeys.has(getNameKey(candidate)); number += 1) {
        const suffix = ` (${number})`;
        candidate = [...name.replace(NUMBER_SUFFIX, '')].slice(0, MAX_NAME_LENGTH - suffix.length).join('').trimEnd() + suffix;
    }
    return candidate;
}
