import fc from 'fast-check';
import { FORMAT_SPEAKERS, FORMATS } from '@/stream/formats';
import { layOutScope } from '../../Scope/geometry';
import { layOutRoom } from '../../Spatial/geometry';
import type { ModuleContext } from '../../types';
import { createDomeGlyphs } from '../../VerticalScope/domeGlyphs';
import { layOutDome } from '../../VerticalScope/geometry';
import { estimateLabelWidth, getGlyphMetrics, type Glyph } from './glyphs';

const contexts = fc.record({
    width: fc.integer({ min: 90, max: 1340 }),
    height: fc.integer({ min: 70, max: 1000 }),
    detail: fc.constantFrom('full', 'reduced', 'minimal'),
    source: fc.constantFrom(...FORMATS.map((format) => ({ speakers: FORMAT_SPEAKERS[format] }))),
}) as fc.Arbitrary<unknown> as fc.Arbitrary<ModuleContext>;

const orientations = fc.record({ yaw: fc.integer({ min: 0, max: 359 }), pitch: fc.integer({ min: 5, max: 90 }) });

const GLYPH_LAYOUTS: Record<string, (...parameters: Parameters<typeof layOutRoom>) => Glyph[]> = {
    'from above': (context) => layOutScope(context).glyphs,
    'from the front': (context) => createDomeGlyphs(context, layOutDome(context)),
    'in perspective': (context, orientation) => layOutRoom(context, orientation).glyphs,
};

describe.each(Object.entries(GLYPH_LAYOUTS))('the room %s, at any size and in any format', (_name, layOutGlyphs) => {
    function assertProperty(predicate: (glyphs: Glyph[], context: ModuleContext) => boolean) {
        const property = fc.property(contexts, orientations, (context, orientation) => (
            predicate(layOutGlyphs(context, orientation), context)
        ));
        fc.assert(property, { seed: 1, numRuns: 400 });
    }

    test('keeps every glyph inside the module', () => {
        assertProperty((glyphs, context) => glyphs.every(({ centre: { x, y } }) => (
            Math.min(x, y, context.width - x, context.height - y) >= 0.4 * getGlyphMetrics(context).glyphSize
        )));
    });

    test('has no two labels that overlap', () => {
        assertProperty((glyphs, context) => {
            const { fontSize } = getGlyphMetrics(context);
            const labels = glyphs.flatMap(({ label }) => label ?? []);
            return labels.every((first, index) => labels.slice(index + 1).every((second) => (
                Math.abs(first.y - second.y) >= fontSize
                || Math.abs(first.x - second.x) >= estimateLabelWidth(first.text + second.text, fontSize) / 2
            )));
        });
    });

    test('has no labels at minimal detail', () => {
        assertProperty((glyphs, { detail }) => detail !== 'minimal' || glyphs.every(({ label }) => label === null));
    });
});
