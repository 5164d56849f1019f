import type { Format } from '@/stream/formats';
import { PainterRig } from '../../../../../test/support/PainterRig';
import {
    createDiffuseField, getDistance, listVisibleMarks, parseDiscs, parseVertices, SPEAKER_CASES,
} from '../../../../../test/support/roomMarks';
import { createTone } from '../../../../../test/support/signals';
import { DEFAULT_ORIENTATION } from './camera';
import { layOutRoom } from './geometry';
import { startPainter, TRAIL_PARTS } from './painter';

const tone = createTone(1000, -12);

function createSpatialView(format: Format, orientation = DEFAULT_ORIENTATION) {
    const rig = new PainterRig((context, setMark) => startPainter(context, setMark, orientation), { format });
    const { listener, speakers } = layOutRoom(rig.context, orientation);
    const speakerPoints = Object.fromEntries(speakers.map(({ speaker, point }) => [speaker, point]));
    return { rig, marks: rig.marks, listener, speakerPoints };
}

describe.each(SPEAKER_CASES)('$format: a tone on $speaker', ({ format, speaker, azimuth }) => {
    test('points the vector at that speaker, left on the left', () => {
        const { rig, marks, listener, speakerPoints } = createSpatialView(format);
        rig.play({ [speaker]: tone }, 0.04);

        const [tip] = parseDiscs(marks['vector-tip']);
        expect(getDistance(tip, speakerPoints[speaker])).toBeLessThan(1);
        expect(tip.x > listener.x).toBe(azimuth < 0);
    });

    test('makes only that speaker glow', () => {
        const { marks } = createSpatialView(format).rig.play({ [speaker]: tone }, 0.04);

        expect(listVisibleMarks(marks).filter((name) => name.startsWith('glow'))).toEqual([`glow-${speaker}`]);
    });
});

test.each([
    [['L'], 'L 30°', '0°'],
    [['Rtr'], 'R 135°', '45°'],
    [['L', 'R'], '0°', '0°'],
    [['Lrs', 'Rrs'], '180°', '0°'],
    [['Ltf', 'Rtr'], '—', '90°'],
    [['Lss', 'Rss'], '—', '—'],
    [['LFE'], '—', '—'],
])('equal tones on %j read azimuth %s and elevation %s', (speakers, azimuth, elevation) => {
    const { marks } = createSpatialView('7.1.4').rig.play(Object.fromEntries(speakers.map((speaker) => [speaker, tone])), 0.2);

    expect(marks).toMatchObject({ azimuth, elevation });
});

test('the trail runs from where the sound is back to where it was', () => {
    const { rig, marks, speakerPoints } = createSpatialView('7.1.4');
    rig.play({ Lrs: tone }, 0.2).play({ Rtf: tone }, 1.2);

    const trail = TRAIL_PARTS.flatMap(({ mark }) => parseVertices(marks[mark]));
    expect(getDistance(trail[0], speakerPoints.Rtf)).toBeLessThan(1);
    expect(getDistance(trail[trail.length - 1], speakerPoints.Lrs)).toBeLessThan(1);
});

test('the trail does not join two sounds that have silence between them', () => {
    const quietTone = createTone(1000, -45);
    const { rig, marks, listener } = createSpatialView('7.1');
    rig.play({ Lss: quietTone }, 0.2).play({}, 1).play({ Rss: quietTone }, 0.2);

    const lines = TRAIL_PARTS.flatMap(({ mark }) => String(marks[mark]).match(/M[^M]+/g) ?? []);
    const sides = lines.map((line) => [...new Set(parseVertices(line).map(({ x }) => (x < listener.x ? 'left' : 'right')))].join());
    expect(new Set(sides)).toEqual(new Set(['left', 'right']));
});

test('with the room turned half a turn, a left speaker is on the right', () => {
    const { rig, marks, listener } = createSpatialView('7.1', { yaw: 180, pitch: 20 });
    rig.play({ Lss: tone }, 0.04);

    expect(parseDiscs(marks['vector-tip'])[0].x).toBeGreaterThan(listener.x);
});

test('every mark settles on silence', () => {
    const { marks } = createSpatialView('7.1.4').rig.play(createDiffuseField('7.1.4'), 0.2).play({}, 3.5);

    expect(listVisibleMarks(marks)).toEqual([]);
});
