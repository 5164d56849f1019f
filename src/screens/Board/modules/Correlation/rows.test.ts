import { createSession } from '../../../../../test/support/sessions';
import { getDownmixRows } from './rows';

const { sources } = createSession([
    { format: '5.1' },
    { format: 'stereo', id: 'score', group: 'Music' },
    { format: 'mono', id: 'narration' },
    { format: 'stereo', id: 'songs', group: 'Music' },
    { format: 'stereo', id: 'crowd' },
]);

function describeRows(inputId: string) {
    const input = sources.find(({ id }) => id === inputId)!;
    return getDownmixRows(input, sources).map((row) => [row.group, ...row.sources.map(({ id }) => id)]);
}

test('the input comes first, then each group with all of its stems, and each stem that is in no group', () => {
    expect(describeRows('master')).toEqual([['', 'master'], ['Music', 'score', 'songs'], ['', 'narration'], ['', 'crowd']]);
});

test('an input that is in no group is not listed twice', () => {
    expect(describeRows('narration')).toEqual([['', 'narration'], ['Music', 'score', 'songs'], ['', 'crowd']]);
});

test('an input that is in a group still counts in that group', () => {
    expect(describeRows('score')).toContainEqual(['Music', 'score', 'songs']);
});
