// AssemblyScript source: the base class of the typed arrays in the compiled kernels.
//
// AssemblyScript's own typed array points to a header that points to the elements, and the C compiler must reload that
// header after every store. A FlatArray points straight at its elements. It therefore always spans its whole buffer:
// there is no `subarray`.

/** The byte length is stored in front of the elements. 16 bytes keep the allocator's alignment. */
const HEADER_BYTES: usize = 16;

/** AssemblyScript has no overloads, so a constructor's `source` is a length or, if negative, another array's `buffer`. */
function resolveElements<Element>(source: i32): usize {
    if (source < 0) {
        return -source as usize;
    }
    const byteLength = (source as usize) * sizeof<Element>();
    const header = heap.alloc(HEADER_BYTES + byteLength);
    store<usize>(header, byteLength);
    return header + HEADER_BYTES;
}

/** Resolves a `start` or `end` argument as JavaScript does: a negative `index` counts back from `length`. */
function resolveIndex(index: i32, length: i32): i32 {
    return index < 0 ? max(length + index, 0) : min(index, length);
}

/** Elements are stored as `Element` and read as the wider `Value`, as in JavaScript. */
@unmanaged
abstract class FlatArray<Element, Value> {
    [key: number]: Value;

    @inline get length(): i32 {
        return load<i32>(changetype<usize>(this) - HEADER_BYTES) >> (alignof<Element>() as i32);
    }

    @inline get buffer(): i32 {
        return -changetype<i32>(this);
    }

    @inline getAddress(index: i32): usize {
        return changetype<usize>(this) + ((index as usize) << alignof<Element>());
    }

    @inline @operator('[]') getElement(index: i32): Value {
        return load<Element>(this.getAddress(index)) as Value;
    }

    @inline @operator('[]=') setElement(index: i32, value: Value): void {
        store<Element>(this.getAddress(index), value as Element);
    }

    fillRange(value: Value, start: i32, end: i32): void {
        const startIndex = resolveIndex(start, this.length);
        const endIndex = resolveIndex(end, this.length);
        if (reinterpret<u64>(value as f64) === 0) {
            memory.fill(this.getAddress(startIndex), 0, max(endIndex - startIndex, 0) * sizeof<Element>());
            return;
        }
        for (let index = startIndex; index < endIndex; index++) {
            this.setElement(index, value);
        }
    }

    copyWithin(target: i32, start: i32, end: i32 = i32.MAX_VALUE): void {
        const targetIndex = resolveIndex(target, this.length);
        const startIndex = resolveIndex(start, this.length);
        const count = min(resolveIndex(end, this.length) - startIndex, this.length - targetIndex);
        memory.copy(this.getAddress(targetIndex), this.getAddress(startIndex), max(count, 0) * sizeof<Element>());
    }

    set(source: FlatArray<Element, Value>, offset: i32 = 0): void {
        assert(offset >= 0 && offset + source.length <= this.length);
        memory.copy(this.getAddress(offset), source.getAddress(0), source.length * sizeof<Element>());
    }

    indexOf(value: Value, start: i32 = 0): i32 {
        const length = this.length;
        for (let index = resolveIndex(start, length); index < length; index++) {
            if (this.getElement(index) === value) {
                return index;
            }
        }
        return -1;
    }
}
