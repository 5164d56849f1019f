import { expectWithin } from '../../../../../test/support/expectWithin';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { createDiffuseField, listVisibleMarks, parseVertices } from '../../../../../test/support/roomMarks';
import { createNoise, createTone, silence } from '../../../../../test/support/signals';
import { layOutCorrelation } from './geometry';
import { startPainter } from './painter';

const noise = createNoise(1, -12);
const invertedNoise = (seconds: number) => -noise(seconds);

test.each([
    ['R = 0.1 L', '+1.00', { L: noise, R: createNoise(1, -32) }],
    ['R = −L', '−1.00', { L: noise, R: invertedNoise }],
    ['a phase difference of 60°', '+0.50', { L: createTone(1000, -12), R: createTone(1000, -12, 60) }],
    ['a phase difference of 90°', '0.00', { L: createTone(1000, -12), R: createTone(1000, -12, 90) }],
    ['a very quiet pair', '+1.00', { L: createTone(1000, -80), R: createTone(1000, -80) }],
    ['a side flagged as silent', '—', { L: noise }],
    ['a side of zeros', '—', { L: silence, R: noise }],
])('%s reads %s', (_description, expected, signals) => {
    expect(new PainterRig(startPainter).play(signals, 0.4).marks['correlation-0']).toBe(expected);
});

test('independent noise reads about 0', () => {
    const { marks } = new PainterRig(startPainter).play({ L: noise, R: createNoise(2, -12) }, 0.4);

    expect(marks['correlation-0']).toMatch(/^[+−]?0\.0[0-3]$/);
});

test('a shared DC offset does not make independent noise read as correlated', () => {
    const addOffset = (seed: number) => (seconds: number) => 0.01 + createNoise(seed, -50)(seconds);
    const { marks } = new PainterRig(startPainter).play({ L: addOffset(1), R: addOffset(2) }, 0.4);

    expect(marks['correlation-0']).toMatch(/^[+−]?0\.0[0-3]$/);
});

test.each([
    ['L', 'R', 0], ['Lw', 'Rw', 1], ['Lss', 'Rss', 2], ['Lrs', 'Rrs', 3], ['Ltf', 'Rtf', 4], ['Ltm', 'Rtm', 5], ['Ltr', 'Rtr', 6],
])('in 9.1.6, %s against %s shows in row %d alone', (left, right, rowIndex) => {
    const { marks } = new PainterRig(startPainter, { format: '9.1.6' }).play({ [left]: noise, [right]: invertedNoise }, 0.2);

    expect(listVisibleMarks(marks)).toEqual(['negative', 'minimum', `correlation-${rowIndex}`]);
});

test('a reading of +1 fills the bar from its middle to its right end', () => {
    const { context, marks } = new PainterRig(startPainter).play({ L: noise, R: noise }, 0.2);

    const { x, y, width } = layOutCorrelation(context, 1).rows[0].bar;
    expect(marks.positive).toContain(`M${x + width / 2} ${y}H${x + width}`);
});

test.each([[2.8, 0], [3.6, 1]])('%d s after a moment out of phase, the minimum marker is at %d of the bar', (seconds, expected) => {
    const { context, marks } = new PainterRig(startPainter).play({ L: noise, R: invertedNoise }, 0.4).play({ L: noise, R: noise }, seconds);

    const { x, width } = layOutCorrelation(context, 1).rows[0].bar;
    expectWithin((parseVertices(marks.minimum)[0].x - x) / width, expected, 0.01);
});

test('mono has no pair, so nothing is painted', () => {
    expect(new PainterRig(startPainter, { format: 'mono' }).play({ M: noise }, 0.2).marks).toEqual({});
});

test('every mark settles on silence', () => {
    const { marks } = new PainterRig(startPainter, { format: '7.1.4' }).play(createDiffuseField('7.1.4'), 0.2).play({}, 0.6);

    expect(listVisibleMarks(marks)).toEqual([]);
});
