import type { ModuleSettings } from '@/store/board/types';
import type { Format } from '@/stream/formats';
import { expectWithin } from '../../../../../test/support/expectWithin';
import { PainterRig } from '../../../../../test/support/PainterRig';
import {
    createDiffuseField, findNearestGlyph, getDistance, getMeanPoint, getScreenAzimuth, listVisibleMarks, parseDiscs, parseVertices,
    SPEAKER_CASES,
} from '../../../../../test/support/roomMarks';
import { createNoise, createTone } from '../../../../../test/support/signals';
import { createBezelSegments } from './bezel';
import { layOutAnalyser } from './geometry';
import { startPainter } from './painter';

const BEZEL_MARKS = ['in-phase', 'out-of-phase', 'uncorrelated'];
const tone = createTone(1000, -12);
const invertedTone = createTone(1000, -12, 180);

function createAnalyser(format: Format, settings?: Partial<ModuleSettings>) {
    const rig = new PainterRig(startPainter, { format, settings });
    return { rig, marks: rig.marks, ...layOutAnalyser(rig.context) };
}

describe.each(SPEAKER_CASES)('$format: a tone on $speaker', ({ format, speaker, channel, azimuth, elevation }) => {
    test('points its layer’s polygon at that speaker', () => {
        const { rig, marks, centre } = createAnalyser(format);
        rig.play({ [speaker]: tone }, 0.04);

        const expectedMark = elevation > 0 ? 'height-polygon' : 'ear-level-polygon';
        const [tip] = parseVertices(marks[expectedMark]).sort((first, second) => getDistance(second, centre) - getDistance(first, centre));
        expectWithin(getScreenAzimuth(centre, tip), azimuth, 0.5);
        expect(listVisibleMarks(marks).filter((name) => name.endsWith('polygon'))).toEqual([expectedMark]);
    });

    test('puts the centroid at that speaker', () => {
        const { rig, marks, centre, glyphs } = createAnalyser(format);
        rig.play({ [speaker]: tone }, 0.04);

        const [centroid] = parseDiscs(marks.centroid);
        expectWithin(getScreenAzimuth(centre, centroid), azimuth, 0.5);
        expect(findNearestGlyph(glyphs, centroid).channels).toEqual([channel]);
    });
});

test('equal L and R put the centroid straight ahead, midway between them', () => {
    const { rig, marks, centre, unitRadius } = createAnalyser('5.1');
    rig.play({ L: tone, R: tone }, 0.2);

    expect(getDistance(parseDiscs(marks.centroid)[0], { x: centre.x, y: centre.y - unitRadius * Math.cos(Math.PI / 6) })).toBeLessThan(1);
});

test.each([[-45, 0.25], [-30, 0.625], [-3, 1]])('on a scale from -55 to -15 dB, %d dBFS reaches %d of the radius', (levelDbfs, expected) => {
    const { rig, marks, centre, unitRadius } = createAnalyser('mono', { scaleMinDb: -55, scaleMaxDb: -15 });
    rig.play({ M: createTone(1000, levelDbfs) }, 1);

    const radii = parseVertices(marks['ear-level-polygon']).map((vertex) => getDistance(vertex, centre));
    expectWithin(Math.max(...radii) / unitRadius, expected, 0.003);
});

test.each([
    ['equal', { Lss: tone, Lrs: tone }, 'in-phase'],
    ['opposite', { Lss: tone, Lrs: invertedTone }, 'out-of-phase'],
    ['independent', { Lss: createNoise(1, -12), Lrs: createNoise(2, -12) }, 'uncorrelated'],
])('%s signals in Lss and Lrs mark the bezel between the two', (_description, signals, expectedMark) => {
    const { rig, marks, centre } = createAnalyser('7.1.4');
    rig.play(signals, 0.2);

    expect(BEZEL_MARKS.filter((name) => marks[name] !== '')).toEqual([expectedMark]);
    expectWithin(getScreenAzimuth(centre, getMeanPoint(parseVertices(marks[expectedMark]))), (90 + 135) / 2, 1);
});

test.each([['mono', 0], ['stereo', 1], ['LCR', 2], ['quad', 4], ['5.1.4', 5], ['9.1.6', 9]] as const)(
    'the bezel of %s has %d segments',
    (format, expectedCount) => expect(createBezelSegments(createAnalyser(format))).toHaveLength(expectedCount),
);

test('hidden parts are not painted', () => {
    const { rig, marks } = createAnalyser('stereo', { partAlpha: { lines: 1, glyphs: 'hidden', phase: 'hidden' } });
    rig.play({ L: tone, R: tone }, 0.2);

    expect(listVisibleMarks(marks)).toEqual(['ear-level-polygon', 'centroid']);
});

test('every mark settles on silence', () => {
    const { rig, marks } = createAnalyser('7.1.4');
    rig.play(createDiffuseField('7.1.4'), 0.2).play({}, 2);

    expect(listVisibleMarks(marks)).toEqual([]);
});
