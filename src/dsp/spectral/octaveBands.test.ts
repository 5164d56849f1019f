import { RTA_BAND_COUNT } from '../kernels/spectral/constants';
import { getOctaveBands, OCTAVE_FRACTIONS } from './octaveBands';

test.each([
    [1, 10, 31.62, 15849],
    [3, 31, 19.95, 19953],
    [6, 60, 21.13, 18836],
    [12, 120, 20.54, 19387],
] as const)('1/%i octave has the %i bands of IEC 61260-1, from %f to %i Hz', (fraction, count, firstHz, lastHz) => {
    const bands = getOctaveBands(fraction);

    expect(bands).toHaveLength(count);
    expect(bands[0].centreHz).toBeCloseTo(firstHz, 2);
    expect(bands[count - 1].centreHz).toBeCloseTo(lastHz, 0);
});

test('the kernel has room for exactly the bands of all resolutions', () => {
    expect(OCTAVE_FRACTIONS.flatMap(getOctaveBands)).toHaveLength(RTA_BAND_COUNT);
});
