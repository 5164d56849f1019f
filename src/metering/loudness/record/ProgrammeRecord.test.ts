import fc from 'fast-check';
import { lufsToPower, powerToLufs } from '@/dsp/loudness/lufs';
import { expectWithin } from '../../../../test/support/expectWithin';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { getRecordFigures, WHOLE_PROGRAMME, writeRecords } from '../../../../test/support/records';
import { getRetainedBytes } from '../../../../test/support/retainedBytes';
import { ProgrammeRecord } from './ProgrammeRecord';
import { getExtent, listOvers } from './queries';

const RECORDS_PER_HOUR = 36000;

function getMean(values: number[]) {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The mean power of every run of `length` adjacent records. */
function listWindows(powers: Map<number, number>, length: number) {
    return [...powers.keys()]
        .map((first) => Array.from({ length }, (_value, index) => powers.get(first + index)))
        .filter((window) => !window.includes(undefined))
        .map(getMean);
}

/** Discards the generated case if windows lie on both sides of the relative gate in its 0.01 LU bin, which is gated as one. */
function applyGates(windows: number[], relativeGateLu: number) {
    const audible = windows.filter((power) => powerToLufs(power) > -70);
    const gateLufs = powerToLufs(getMean(audible)) + relativeGateLu;
    const gateBinLevels = audible.map(powerToLufs).filter((lufs) => Math.floor(100 * lufs) === Math.floor(100 * gateLufs));
    fc.pre(gateBinLevels.every((lufs) => lufs > gateLufs) || gateBinLevels.every((lufs) => lufs <= gateLufs));
    return audible.filter((power) => powerToLufs(power) > gateLufs).sort((first, second) => first - second);
}

/** ITU-R BS.1770 and EBU Tech 3342 as they are written, over every record. */
function computeExpectedFigures(powers: Map<number, number>) {
    const blocks = applyGates(listWindows(powers, 4), -10);
    const shortTerms = listWindows(powers, 30);
    const gated = applyGates(shortTerms, -20);
    const getPercentile = (fraction: number) => powerToLufs(gated[Math.round(fraction * (gated.length - 1))]);
    return {
        integrated: blocks.length > 0 ? powerToLufs(getMean(blocks)) : -Infinity,
        lra: gated.length > 0 ? getPercentile(0.95) - getPercentile(0.1) : 0,
        maxS: powerToLufs(Math.max(0, ...shortTerms)),
        truePeak: powerToLufs(Math.max(0, ...powers.values())),
        measuredSeconds: powers.size / 10,
    };
}

test('after any passes and moves of the in and out points, the figures equal a direct computation', () => {
    const arbitraryRecord = fc.noBias(fc.integer({ min: -300, max: 1200 }));
    const arbitraryStep = fc.record({
        start: arbitraryRecord,
        length: fc.noBias(fc.integer({ min: 1, max: 400 })),
        level: fc.integer({ min: -80, max: -10 }),
        inRecord: fc.oneof(fc.constant(-Infinity), arbitraryRecord),
        outRecord: fc.oneof(fc.constant(Infinity), arbitraryRecord),
    });
    fc.assert(fc.property(fc.array(arbitraryStep, { minLength: 1, maxLength: 8 }), (steps) => {
        const programme = new ProgrammeRecord();
        const powers = new Map<number, number>();
        for (const { start, length, level, inRecord, outRecord } of steps) {
            writeRecords(programme, start, start + length, (record) => {
                const recordLevel = level + 9 * Math.sin(record / 23);
                powers.set(record, lufsToPower(recordLevel));
                return recordLevel;
            });
            const actual = getRecordFigures(programme, { start: inRecord, end: outRecord });
            const expected = computeExpectedFigures(new Map([...powers].filter(([record]) => record >= inRecord && record < outRecord)));
            Object.entries(expected).forEach(([figure, value]) => expectWithin(actual[figure], value, 0.03));
        }
    }), getRunParameters(60));
});

describe('after a loud hour with a gap and 24 quieter hours', () => {
    const programme = new ProgrammeRecord();
    let byteCount: number;

    beforeAll(() => {
        const bytesBefore = getRetainedBytes();
        writeRecords(programme, 0, 1000, () => -3);
        programme.markGap(1000, 1500);
        writeRecords(programme, 1500, RECORDS_PER_HOUR, () => -3);
        writeRecords(programme, RECORDS_PER_HOUR, 25 * RECORDS_PER_HOUR, () => -23);
        byteCount = getRetainedBytes() - bytesBefore;
    });

    test('the latest 24 hours are stored', () => {
        expect(getExtent(programme)).toEqual({ start: RECORDS_PER_HOUR, end: 25 * RECORDS_PER_HOUR });
    });

    test('nothing of the first hour is left in the figures', () => {
        const level = expect.closeTo(-23, 2);
        expect(getRecordFigures(programme)).toMatchObject({
            integrated: level, lra: 0, maxM: level, maxS: level, truePeak: level,
            measuredSeconds: 24 * 3600, gapCount: 0, unplayedSeconds: 0,
        });
    });

    test('the record takes under 16 MB', () => {
        expect(byteCount).toBeLessThan(16e6);
    });
});

describe('a programme scattered over distant positions', () => {
    const STRETCH_COUNT = 3000;

    function writeStretches(programme: ProgrammeRecord) {
        for (let stretch = 0; stretch < STRETCH_COUNT; stretch++) {
            writeRecords(programme, -stretch * 5000, -stretch * 5000 + 40, () => (stretch < 1000 ? -3 : -23));
        }
    }

    test('takes under 16 MB', () => {
        const bytesBefore = getRetainedBytes();
        const programme = new ProgrammeRecord();
        writeStretches(programme);
        expect(getRetainedBytes() - bytesBefore).toBeLessThan(16e6);
        expect(getExtent(programme).start).toBe(-(STRETCH_COUNT - 1) * 5000);
    });

    test('drops what was written first, not what lies first', () => {
        const programme = new ProgrammeRecord();
        writeStretches(programme);
        expect(getRecordFigures(programme)).toMatchObject({ integrated: expect.closeTo(-23, 2), lra: 0, maxS: expect.closeTo(-23, 2) });
    });

    test('lists its overs in time order', () => {
        const programme = new ProgrammeRecord();
        [1e9, -1e9, 5].forEach((record) => writeRecords(programme, record, record + 1, () => 0));
        expect(listOvers(programme, WHOLE_PROGRAMME, -1, 10).map(({ record }) => record)).toEqual([-1e9, 5, 1e9]);
    });
});
