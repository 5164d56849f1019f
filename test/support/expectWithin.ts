/** Asserts that `actual` is at most `toleranceBelow` under `expected` and at most `toleranceAbove` over it. */
export function expectWithin(actual: number, expected: number, toleranceBelow: number, toleranceAbove = toleranceBelow) {
    expect(actual).toBeGreaterThanOrEqual(expected - toleranceBelow);
    expect(actual).toBeLessThanOrEqual(expected + toleranceAbove);
}
