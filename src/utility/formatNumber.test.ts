import { formatLevel, formatSignedLevel, formatSignedNumber } from './formatNumber';

test.each([[-23, '−23.0'], [-22.96, '−23.0'], [-0.04, '0.0'], [8.25, '8.3'], [-8.25, '−8.3'], [-Infinity, '−∞']])(
    'formatLevel(%d) is %s',
    (value, expected) => expect(formatLevel(value)).toBe(expected),
);

test.each([[1.5, '+1.5'], [0.04, '0.0'], [-1.5, '−1.5']])(
    'formatSignedLevel(%d) is %s',
    (value, expected) => expect(formatSignedLevel(value)).toBe(expected),
);

test.each([[9, '+9'], [0, '0'], [-18.5, '−18.5']])(
    'formatSignedNumber(%d) is %s',
    (value, expected) => expect(formatSignedNumber(value)).toBe(expected),
);
