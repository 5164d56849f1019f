import { FORMAT_SPEAKERS } from './formats';
import { findSpeakerPairs } from './speakerPairs';

test.each([
    ['mono', []],
    ['LCR', ['front']],
    ['5.1.2', ['front', 'side', 'topMiddle']],
    ['9.1.6', ['front', 'wide', 'side', 'rear', 'topFront', 'topMiddle', 'topRear']],
] as const)('%s has the pairs %j', (format, expected) => {
    expect(findSpeakerPairs(FORMAT_SPEAKERS[format]).map(({ name }) => name)).toEqual(expected);
});

test('channels are found by label, whatever the order', () => {
    expect(findSpeakerPairs(['L', 'C', 'R', 'Ls', 'Rs', 'LFE'])).toEqual([
        { name: 'front', leftChannel: 0, rightChannel: 2 },
        { name: 'side', leftChannel: 3, rightChannel: 4 },
    ]);
});
