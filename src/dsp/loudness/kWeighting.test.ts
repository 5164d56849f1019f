import { designRlbFilter, designShelfFilter } from './kWeighting';

function matchCoefficients(...[b0, b1, b2, a1, a2]: number[]) {
    return Object.fromEntries(Object.entries({ b0, b1, b2, a1, a2 }).map(([name, value]) => [name, expect.closeTo(value, 12)]));
}

test('the shelf at 48 kHz is Table 1 of ITU-R BS.1770', () => {
    const expected = matchCoefficients(1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585);
    expect(designShelfFilter(48000)).toEqual(expected);
});

test('the RLB filter at 48 kHz is Table 2 of ITU-R BS.1770', () => {
    expect(designRlbFilter(48000)).toEqual(matchCoefficients(1, -2, 1, -1.99004745483398, 0.99007225036621));
});
