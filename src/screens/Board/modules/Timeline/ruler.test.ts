import { getCursorRecord, listRulerTicks } from './ruler';

const FILM = { sampleRate: 48000, startOffset: 0, frameRate: { numerator: 24000, denominator: 1001, dropFrame: false } };
const PAL = { sampleRate: 48000, startOffset: 0, frameRate: { numerator: 25, denominator: 1, dropFrame: false } };

it('puts the one-hour tick at 3603.6 s at 23.976', () => {
    expect(listRulerTicks({ centre: 36000, span: 600, isFollowing: false }, FILM, 1)).toEqual([{ record: 36036, label: '01:00:00' }]);
});

it('labels ticks on both sides of midnight', () => {
    const ticks = listRulerTicks({ centre: 0, span: 600, isFollowing: false }, PAL, 2);
    expect(ticks.map(({ label }) => label)).toEqual(['23:59:30', '00:00:00', '00:00:30']);
});

it.each([[600, 300], [100, 297]])('with a span of %d puts the cursor of centre 297.2 on record %d', (span, expected) => {
    expect(getCursorRecord({ centre: 297.2, span, isFollowing: false }, PAL)).toBe(expected);
});
