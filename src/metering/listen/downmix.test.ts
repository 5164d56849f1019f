import { amplitudeToDb } from '@/dsp/decibels';
import type { Format, Speaker } from '@/stream/formats';
import { ListenRig } from '../../../test/support/ListenRig';
import { createSession } from '../../../test/support/sessions';

const MINUS_3_DB = 0.7071;
const createConstant = (value: number) => () => value;

test.each<[Speaker, Format, number, number]>([
    ['M', 'mono', MINUS_3_DB, MINUS_3_DB],
    ['L', '9.1.6', 1, 0],
    ['R', '9.1.6', 0, 1],
    ['C', '9.1.6', MINUS_3_DB, MINUS_3_DB],
    ['LFE', '9.1.6', 0, 0],
    ['Ls', '5.1', MINUS_3_DB, 0],
    ['Rs', '5.1', 0, MINUS_3_DB],
    ['Lss', '9.1.6', MINUS_3_DB, 0],
    ['Rss', '9.1.6', 0, MINUS_3_DB],
    ['Lrs', '9.1.6', MINUS_3_DB, 0],
    ['Rrs', '9.1.6', 0, MINUS_3_DB],
    ['Lw', '9.1.6', 1, 0],
    ['Rw', '9.1.6', 0, 1],
    ['Ltf', '9.1.6', MINUS_3_DB, 0],
    ['Rtf', '9.1.6', 0, MINUS_3_DB],
    ['Ltm', '9.1.6', MINUS_3_DB, 0],
    ['Rtm', '9.1.6', 0, MINUS_3_DB],
    ['Ltr', '9.1.6', MINUS_3_DB, 0],
    ['Rtr', '9.1.6', 0, MINUS_3_DB],
])('%s of %s plays at %f on the left and %f on the right', (speaker, format, leftGain, rightGain) => {
    const rig = new ListenRig(createSession([{ format }]));

    rig.play({ master: { [speaker]: createConstant(0.5) } }, 0.2);

    expect(rig.player.left.at(-1)).toBeCloseTo(0.5 * leftGain, 4);
    expect(rig.player.right.at(-1)).toBeCloseTo(0.5 * rightGain, 4);
});

test('gains follow the speaker, not the channel index', () => {
    const rig = new ListenRig(createSession([{ format: 'LCR', speakers: ['L', 'C', 'R'] }]));

    rig.play({ master: { R: createConstant(0.5) } }, 0.2);

    expect([rig.player.left.at(-1), rig.player.right.at(-1)]).toEqual([0, 0.5]);
});

describe('a master of 0.5 with stems of 0.125 and 0.375', () => {
    const session = createSession([{ format: 'stereo' }, { format: 'stereo' }, { format: '5.1' }]);
    const signals = { 'master': { L: createConstant(0.5) }, 'stem-1': { L: createConstant(0.125) }, 'stem-2': { L: createConstant(0.375) } };

    test.each([
        ['all together, not 6 dB louder', null, 0.5],
        ['the master alone', 'master', 0.5],
        ['one stem alone', 'stem-2', 0.375],
        ['all together when the chosen stem has left', 'stem-9', 0.5],
    ])('plays %s', (_description, sourceId, expected) => {
        const rig = new ListenRig(session, { sourceId });

        rig.play(signals, 0.2);

        expect(rig.player.left.at(-1)).toBe(expected);
    });
});

test('the only source of a stem-role sender plays at full level', () => {
    const rig = new ListenRig(createSession([{ id: 'music', role: 'stem', format: 'stereo' }]));

    rig.play({ music: { L: createConstant(0.5) } }, 0.2);

    expect(rig.player.left.at(-1)).toBe(0.5);
});

test.each([-20, 12])('a gain of %i dB is applied', (gainDb) => {
    const rig = new ListenRig(createSession([{ format: 'stereo' }]), { gainDb });

    rig.play({ master: { L: createConstant(0.2) } }, 0.2);

    expect(amplitudeToDb(rig.player.left.at(-1)! / 0.2)).toBeCloseTo(gainDb, 1);
});
