import type { Format } from '@/stream/formats';
import { expectWithin } from '../../../../../test/support/expectWithin';
import { PainterRig, type PainterRigOptions } from '../../../../../test/support/PainterRig';
import {
    createDiffuseField, findNearestGlyph, getDistance, getMeanPoint, getScreenAzimuth, listVisibleMarks, parseDiscs, parseParticles,
    SPEAKER_CASES,
} from '../../../../../test/support/roomMarks';
import { createNoise, createTone } from '../../../../../test/support/signals';
import { DEFAULT_LEVEL_SCALE } from '../shared/room/levelScale';
import { layOutScope } from './geometry';
import { startPainter } from './painter';

const tone = createTone(1000, -12);

function createScope(format: Format, { settings, sampleRate }: PainterRigOptions = {}) {
    const rig = new PainterRig(startPainter, { format, sampleRate, settings: { ...DEFAULT_LEVEL_SCALE, ...settings } });
    return { rig, marks: rig.marks, ...layOutScope(rig.context) };
}

test.each(SPEAKER_CASES)('$format: a tone on $speaker puts the particles at that speaker', ({ format, speaker, azimuth }) => {
    const { rig, marks, centre, glyphs } = createScope(format);
    rig.play({ [speaker]: tone }, 0.08);

    const cloud = getMeanPoint(parseParticles(marks));
    expectWithin(getScreenAzimuth(centre, cloud), azimuth, 2);
    expect(findNearestGlyph(glyphs, cloud).label?.text).toBe(speaker);
});

test('a tone lights its own speaker and no other', () => {
    const { rig, marks, glyphs } = createScope('7.1.4');
    rig.play({ Lrs: tone }, 0.4);

    expect(marks['lamps-4']).toBe(glyphs.find(({ label }) => label?.text === 'Lrs')?.path);
    expect([marks['lamps-1'], marks['lamps-2'], marks['lamps-3']]).toEqual(['', '', '']);
});

test.each([[0, 0], [-6.02, -0.3], [-20, -0.49]])('with R at %d dB from L, the image is at x = %d between them', (offsetDb, expectedX) => {
    const { rig, marks, centre, unitRadius } = createScope('stereo');
    rig.play({ L: createNoise(1, -12), R: createNoise(1, -12 + offsetDb) }, 0.2);

    const cloud = getMeanPoint(parseParticles(marks));
    expectWithin((cloud.x - centre.x) / unitRadius, expectedX, 0.01);
    expectWithin((centre.y - cloud.y) / unitRadius, Math.cos(Math.PI / 6), 0.01);
});

test('a low tone at Lrs with a high tone at Rtf makes two clouds, in two colours', () => {
    const { rig, marks, glyphs } = createScope('7.1.4');
    rig.play({ Lrs: createTone(80, -20), Rtf: createTone(5000, -20) }, 0.6);

    const findNearestSpeaker = (mark: string) => findNearestGlyph(glyphs, getMeanPoint(parseDiscs(marks[mark]))).label?.text;
    expect(findNearestSpeaker('particles-0')).toBe('Lrs');
    expect(findNearestSpeaker('particles-3')).toBe('Rtf');
});

test.each([[80, 5000], [1050, 1300]])('tones of %d and %d Hz in opposite corners put nothing between them', (firstHz, secondHz) => {
    const { rig, marks, centre, unitRadius } = createScope('7.1.4');
    rig.play({ Lrs: createTone(firstHz, -20), Rtf: createTone(secondHz, -20) }, 0.6);

    const particles = parseParticles(marks);
    expectWithin(particles.filter(({ x }) => x < centre.x).length / particles.length, 0.5, 0.3);
    expect(particles.filter((particle) => getDistance(particle, centre) < 0.4 * unitRadius)).toEqual([]);
});

test.each(['quad', '5.1', '7.1.4', '9.1.6'] as const)('%s: a diffuse field is all around, not gathered in the middle', (format) => {
    const { rig, marks, centre, unitRadius } = createScope(format);
    rig.play(createDiffuseField(format), 0.4);

    const particles = parseParticles(marks);
    const occupiedSectors = new Set(particles.map((particle) => Math.floor((getScreenAzimuth(centre, particle) + 360) / 60) % 6));
    const centralParticles = particles.filter((particle) => getDistance(particle, centre) < 0.3 * unitRadius);
    expect(occupiedSectors.size).toBe(6);
    const evenSpreadShare = 0.3 ** 2;
    expect(centralParticles.length / particles.length).toBeLessThan(evenSpreadShare);
});

test('one sound in both side speakers is a compact source in the middle', () => {
    const { rig, marks, centre, unitRadius } = createScope('7.1');
    rig.play({ Lss: createNoise(1, -12), Rss: createNoise(1, -12) }, 0.2);

    expectWithin(Math.max(...parseParticles(marks).map((particle) => getDistance(particle, centre))) / unitRadius, 0, 0.15);
});

describe.each([44100, 48000, 96000, 192000])('at %d Hz', (sampleRate) => {
    test.each([[63, 0], [250, 1], [1000, 2], [4000, 3], [16000, 4]])('a %d Hz tone has the colour of range %d', (frequencyHz, range) => {
        const { rig, marks } = createScope('mono', { sampleRate });
        rig.play({ M: createTone(frequencyHz, -30) }, 0.6);

        expect(parseDiscs(marks[`particles-${range}`]).length / parseParticles(marks).length).toBeGreaterThan(0.8);
    });
});

test('the LFE lights its lamp and makes no particles', () => {
    const { rig, marks } = createScope('5.1');
    rig.play({ LFE: createTone(50, -12) }, 0.4);

    expect(listVisibleMarks(marks)).toEqual(['lamps-4']);
});

test.each([[-39, true], [-41, false]])('with the scale starting at -40 dB, a tone at %d dBFS is drawn: %s', (levelDbfs, isDrawn) => {
    const { rig, marks } = createScope('mono', { settings: { scaleMinDb: -40 } });
    rig.play({ M: createTone(1200, levelDbfs) }, 0.2);

    expect(parseParticles(marks).length > 0).toBe(isDrawn);
});

test('a louder sound has larger particles', () => {
    const [quietRadius, loudRadius] = [-50, -20].map((levelDbfs) => {
        const { marks } = createScope('mono').rig.play({ M: createTone(1200, levelDbfs) }, 0.2);
        return Math.max(...parseParticles(marks).map(({ radius }) => radius));
    });

    expect(loudRadius).toBeGreaterThan(1.5 * quietRadius);
});

test('a display that skips readings draws the same picture', () => {
    const [steady, stalled] = [false, true].map((isDisplayStalled) => (
        createScope('5.1').rig.play(createDiffuseField('5.1'), 0.3, { isDisplayStalled }).marks
    ));

    expect(stalled).toEqual(steady);
});

test('every mark settles on silence', () => {
    const { rig, marks } = createScope('7.1.4');
    rig.play(createDiffuseField('7.1.4'), 0.2).play({}, 2);

    expect(listVisibleMarks(marks)).toEqual([]);
});
