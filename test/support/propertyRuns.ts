/** fast-check parameters: seeded and quick. FUZZ_SCALE multiplies the number of runs, and FUZZ_SEED picks other inputs. */
export function getRunParameters(quickRunCount: number) {
    return { seed: Number(process.env.FUZZ_SEED ?? 1770), numRuns: quickRunCount * Number(process.env.FUZZ_SCALE ?? 1) };
}
