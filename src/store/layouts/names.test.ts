import { collectNameKeys, createUniqueName, getNameKey } from './names';

test.each([' Café ', 'CAFÉ', 'Cafe\u0301'])('%j conflicts with "café"', (name) => {
    expect(getNameKey(name)).toBe(getNameKey('café'));
});

test.each([
    ['Reel 1', [], 'Reel 1'],
    ['Reel 1', ['reel 1'], 'Reel 1 (2)'],
    ['Reel 1 (2)', ['Reel 1', 'Reel 1 (2)'], 'Reel 1 (3)'],
    ['x'.repeat(40), ['x'.repeat(40)], `${'x'.repeat(36)} (2)`],
])('the unique name for %j among %j is %j', (name, usedNames, expected) => {
    expect(createUniqueName(name, collectNameKeys(usedNames.map((usedName) => ({ name: usedName }))))).toBe(expected);
});
