import { formatReadout, formatTruePeak } from './formatLoudness';

it.each([
    [-23.04, '−23.0'], [1.26, '+1.3'], [-0.04, '0.0'], [-99.9, '−99.9'], [-120, '<−99'], [-Infinity, '−∞'],
])('formats a readout of %d as %s', (level, expected) => {
    expect(formatReadout(level)).toBe(expected);
});

it('formats the true peak of clipped input as a lower bound', () => {
    expect(formatTruePeak({ truePeak: 0.2, isClipped: true })).toBe('>0.2');
});
