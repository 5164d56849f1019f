import { parseNumber } from './parseNumber';

test.each([
    ['-18', -18], ['−18', -18], ['–18', -18], [' - 18 ', -18], ['-18,5', -18.5], ['+.5', 0.5], ['18.', 18],
    ['-18 dB', -18], ['-18DBFS', -18], ['－１８', -18], ['3 600', 3600], ['0,125', 0.125], ['-0', 0],
])('%j is %d', (text, expected) => {
    expect(parseNumber(text, ['dB', 'dBFS'])).toBe(expected);
});

test.each(['', '-', 'dB', '1e3', '0x10', '1 8', '1.2.3', '--1', '18 ms', 'Infinity', '1,000', '3.600'])('%j is rejected', (text) => {
    expect(parseNumber(text, ['dB'])).toBeNull();
});
