import { PainterRig } from '../../../../../test/support/PainterRig';
import {
    createDiffuseField, getDistance, getMeanPoint, listVisibleMarks, parseParticles, SPEAKER_CASES,
} from '../../../../../test/support/roomMarks';
import { createTone } from '../../../../../test/support/signals';
import { layOutCeiling } from './geometry';
import { startPainter } from './painter';

const tone = createTone(1000, -12);

describe.each(SPEAKER_CASES.filter(({ elevation }) => elevation > 0))('$format: a tone on $speaker', ({ format, speaker, azimuth }) => {
    test('puts the particles at that speaker, on its own side and end of the ceiling', () => {
        const { context, marks } = new PainterRig(startPainter, { format }).play({ [speaker]: tone }, 0.12);

        const { tiles, particleView: { origin } } = layOutCeiling(context);
        const { centre } = tiles.find((tile) => tile.speaker === speaker)!.glyph;
        expect(getDistance(getMeanPoint(parseParticles(marks)), centre)).toBeLessThan(6);
        expect(centre.x < origin.x).toBe(azimuth > 0);
        expect(centre.y < origin.y - 1).toBe(Math.abs(azimuth) < 90);
    });

    test('lights only its own tile', () => {
        const { marks } = new PainterRig(startPainter, { format }).play({ [speaker]: tone }, 0.04);

        expect(listVisibleMarks(marks).filter((name) => name.startsWith('glow'))).toEqual([`glow-${speaker}`]);
    });
});

test('a bed-only signal leaves the ceiling dark, with every share at 0%', () => {
    const { marks } = new PainterRig(startPainter, { format: '7.1.4' }).play(createDiffuseField('7.1'), 0.4);

    expect(listVisibleMarks(marks).map((name) => marks[name])).toEqual(['0%', '0%', '0%', '0%', '0%']);
});

test('shares are of the energy in every speaker but the LFE', () => {
    const halfPowerTone = createTone(1000, -15.01);
    const { marks } = new PainterRig(startPainter, { format: '7.1.4' })
        .play({ L: tone, LFE: tone, Ltf: tone, Rtr: halfPowerTone }, 0.4);

    expect(marks).toMatchObject({ 'height-share': '60%', 'share-Ltf': '40%', 'share-Rtr': '20%', 'share-Rtf': '0%' });
});

test('a faint height signal under a loud bed does not read 0%', () => {
    const { marks } = new PainterRig(startPainter, { format: '7.1.4' }).play({ C: tone, Ltf: createTone(1000, -42) }, 0.4);

    expect(marks['height-share']).toBe('<1%');
});

test('the bed does not pull a height speaker’s particles away from it', () => {
    const [alone, withBed] = [{}, { Rrs: tone }].map((bed) => (
        parseParticles(new PainterRig(startPainter, { format: '7.1.4' }).play({ Ltf: tone, ...bed }, 0.2).marks)
    ));

    expect(withBed).toEqual(alone);
});

test('a format with no height speakers paints nothing', () => {
    expect(new PainterRig(startPainter, { format: '5.1' }).play({ L: tone }, 0.2).marks).toEqual({});
});

test('every mark settles on silence', () => {
    const { marks } = new PainterRig(startPainter, { format: '7.1.4' }).play(createDiffuseField('7.1.4'), 0.2).play({}, 2);

    expect(listVisibleMarks(marks)).toEqual([]);
});
