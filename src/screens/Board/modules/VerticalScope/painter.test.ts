import type { Format } from '@/stream/formats';
import { expectWithin } from '../../../../../test/support/expectWithin';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createDiffuseField, getMeanPoint, listVisibleMarks, parseParticles, SPEAKER_CASES } from '../../../../../test/support/roomMarks';
import { createNoise, createTone } from '../../../../../test/support/signals';
import { createDomeGlyphs } from './domeGlyphs';
import { getLevelLine, layOutDome } from './geometry';
import { startPainter } from './painter';

const tone = createTone(1000, -12);

function createVerticalScope(format: Format) {
    const rig = new PainterRig(startPainter, { format });
    return { rig, marks: rig.marks, dome: layOutDome(rig.context) };
}

test.each(SPEAKER_CASES)('$format: a tone on $speaker puts the particles at that speaker', (speakerCase) => {
    const { format, speaker, channel, azimuth, elevation } = speakerCase;
    const { rig, marks, dome } = createVerticalScope(format);
    rig.play({ [speaker]: tone }, 0.08);

    const cloud = getMeanPoint(parseParticles(marks));
    const { centre } = createDomeGlyphs(rig.context, dome).find(({ channels }) => channels.includes(channel))!;
    expect(Math.sign(dome.origin.x - centre.x)).toBe(Math.sign(azimuth));
    expectWithin(cloud.x, centre.x, 4);
    expectWithin(cloud.y, elevation > 0 ? centre.y : dome.origin.y, 4);
});

test('equal L and R image at the centre, at ear level', () => {
    const { rig, marks, dome } = createVerticalScope('7.1.4');
    rig.play({ L: tone, R: tone }, 0.2);

    const cloud = getMeanPoint(parseParticles(marks));
    expectWithin(cloud.x, dome.origin.x, 3);
    expectWithin(cloud.y, dome.origin.y, 3);
});

test.each([
    ['panned halfway up', 0.5, { L: tone, Ltf: tone }],
    ['panned to the top', 1, { Ltf: tone, Rtr: tone }],
    ['diffuse in the heights', 1, { Ltf: createNoise(1, -12), Rtr: createNoise(2, -12) }],
])('sound %s lies on the line at %d of the top layer’s height', (_description, heightFraction, signals) => {
    const { rig, marks, dome } = createVerticalScope('7.1.4');
    rig.play(signals, 0.2);

    expectWithin(getMeanPoint(parseParticles(marks)).y, getLevelLine(dome, heightFraction)[0].y, 3);
});

test('every mark settles on silence', () => {
    const { rig, marks } = createVerticalScope('7.1.4');
    rig.play(createDiffuseField('7.1.4'), 0.2).play({}, 2);

    expect(listVisibleMarks(marks)).toEqual([]);
});
