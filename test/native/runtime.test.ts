import path from 'node:path';
import fc from 'fast-check';
import { loadCompiledKernels } from './compiledKernels';
import * as interpreted from './fixtures/runtime';

const loadFixture = (name) => loadCompiledKernels(path.join(__dirname, 'fixtures', name));
const compiled = loadFixture('runtime');

function expectSameSamples(operation) {
    for (const kernels of [interpreted, compiled]) {
        kernels.samples.set([1, 2, 3, 4, 5, 6]);
        operation(kernels);
    }
    expect(compiled.samples).toEqual(interpreted.samples);
}

describe('traps', () => {
    test.each([
        ['a read past the end of memory', () => compiled.readSample(1e6), 'Kernel readSample failed: memory access out of bounds.'],
        ['a write before the start of memory', () => compiled.writeSample(-1e6, 1), 'Kernel writeSample failed: memory access out of bounds.'],
        ['a division by zero', () => compiled.divideIntegers(1, 0), 'Kernel divideIntegers failed: integer division by zero.'],
        ['an allocation', () => compiled.allocateBytes(1e6), 'Kernel allocateBytes failed: memory was allocated after start-up.'],
        ['a copy that overruns its target', () => compiled.insertPair(5), 'Kernel insertPair failed: it threw an error.'],
        ['a missing argument', () => compiled.readSample(), 'Kernel readSample failed: an argument is missing or is not a number.'],
    ])('%s throws an error that names the kernel', (_name, callKernel, message) => {
        expect(callKernel).toThrow(message);
    });

    test('the bounds check admits the last element of memory and no more', () => {
        const lastIndex = (compiled.samples.buffer.byteLength - compiled.samples.byteOffset) / 4 - 1;

        expect(compiled.readSample(lastIndex)).toBe(0);
        expect(() => compiled.readSample(lastIndex + 1)).toThrow('out of bounds');
    });

    test('an instance keeps its state after a trap', () => {
        compiled.writeSample(0, 0.5);
        expect(() => compiled.readSample(1e6)).toThrow();

        expect(compiled.readSample(0)).toBe(0.5);
    });
});

describe('typed arrays', () => {
    const index = fc.integer({ min: -8, max: 8 });

    test('fill resolves its range as JavaScript does', () => {
        fc.assert(fc.property(fc.constantFrom(0, -0, 7), index, index, (value, start, end) => {
            expectSameSamples((kernels) => kernels.fillSamples(value, start, end));
        }));
    });

    test('copyWithin resolves its range as JavaScript does', () => {
        fc.assert(fc.property(index, index, index, (target, start, end) => {
            expectSameSamples((kernels) => kernels.moveSamples(target, start, end));
        }));
    });

    test('set copies at an offset', () => {
        expectSameSamples((kernels) => kernels.insertPair(4));
    });

    test('indexOf gives the first match, or -1', () => {
        compiled.samples.set([1, 2, 2, 4, 5, 6]);

        expect([compiled.findSample(2), compiled.findSample(3)]).toEqual([1, -1]);
    });

    test('a Float32Array read is widened to 64 bits', () => {
        compiled.samples.set([0.1, 0.3]);

        expect(compiled.multiplySamples(0, 1)).toBe(Math.fround(0.1) * Math.fround(0.3));
    });

    test('a Uint8Array read is widened to 32 signed bits', () => {
        compiled.textInput[0] = 0xff;

        expect(compiled.shiftByte(0)).toBe(-(2 ** 24));
    });

    test('a view of a buffer shares its bytes, little-endian', () => {
        compiled.writeText('ABCDEFGH');

        expect(Array.from(compiled.textWords)).toEqual([0x44434241, 0x48474645]);
    });
});

test.each([[-1.5, -2], [NaN, 0], [1e12, 2 ** 31 - 1], [-Infinity, -(2 ** 31)]])('%d floors to the i32 %d', (value, expected) => {
    expect(compiled.floorToInteger(value)).toBe(expected);
});

test('instances do not share memory', () => {
    compiled.writeSample(0, 0.25);

    expect(loadFixture('runtime').readSample(0)).toBe(0);
});

test('an export that the bindings cannot pass fails the build, by name', () => {
    expect(() => loadFixture('unsupportedExport')).toThrow('Kernel export "isPositive" must be');
});
