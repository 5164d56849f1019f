import { fitProgramme, followPlayhead, isPlayheadOnPage, panViewport, zoomViewport } from './viewport';

const HOUR = 36000;
const position = { playhead: HOUR, extent: { start: 0, end: HOUR } };
const viewport = { centre: 5000, span: 600, isFollowing: false };

it.each([[1, 100], [100 * HOUR, 24 * HOUR]])('limits a span of %d records to %d', (span, expected) => {
    expect(zoomViewport(viewport, span, position)).toEqual({ ...viewport, span: expected });
});

it.each([100, 333, 24 * HOUR])('keeps the playhead on a page of %d records while following', (span) => {
    expect(isPlayheadOnPage(followPlayhead(span, position), HOUR)).toBe(true);
});

it('follows a playhead that is located before the programme', () => {
    expect(isPlayheadOnPage(followPlayhead(600, { ...position, playhead: -5000 }), -5000)).toBe(true);
});

it('stops following on a pan', () => {
    expect(panViewport({ ...viewport, isFollowing: true }, -0.5, position)).toEqual({ centre: 4700, span: 600, isFollowing: false });
});

it('pans no further than the start of the programme', () => {
    expect(panViewport(viewport, -100, position).centre).toBe(-300);
});

it('fits the whole programme with the playhead on the page', () => {
    const fitted = fitProgramme(position);
    expect([isPlayheadOnPage(fitted, 0), isPlayheadOnPage(fitted, HOUR)]).toEqual([true, true]);
});
