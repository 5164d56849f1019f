import fc from 'fast-check';
import { getRunParameters } from '../../../../test/support/propertyRuns';
import { RangeSet } from './RangeSet';

test('a RangeSet counts the records and runs of a plain set', () => {
    const arbitraryRange = fc.record({ start: fc.integer({ min: -20, max: 20 }), length: fc.integer({ min: 1, max: 12 }) });
    fc.assert(fc.property(fc.array(fc.tuple(fc.constantFrom('add', 'delete'), arbitraryRange)), arbitraryRange, (operations, query) => {
        const ranges = new RangeSet();
        const model = new Set<number>();
        for (const [method, { start, length }] of operations) {
            ranges[method](start, start + length);
            Array.from({ length }).forEach((_value, index) => model[method](start + index));
        }
        const records = [...model].filter((record) => record >= query.start && record < query.start + query.length);
        expect(ranges.count(query.start, query.start + query.length)).toEqual({
            recordCount: records.length,
            runCount: records.filter((record) => !records.includes(record - 1)).length,
        });
    }), getRunParameters(500));
});
