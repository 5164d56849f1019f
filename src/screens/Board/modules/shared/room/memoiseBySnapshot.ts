import { type FieldSnapshot, SNAPSHOT_COUNT } from '@/metering/spatial/soundField';

/** A snapshot stays on screen for many readings. The returned function calls `compute` once for each. */
export function memoiseBySnapshot<Value>(compute: (snapshot: FieldSnapshot) => Value): (snapshot: FieldSnapshot) => Value {
    const entries = new Array<{ snapshot: FieldSnapshot; value: Value } | null>(SNAPSHOT_COUNT).fill(null);
    return (snapshot) => {
        const index = snapshot.sequence % SNAPSHOT_COUNT;
        let entry = entries[index];
        if (entry?.snapshot !== snapshot) {
            entry = { snapshot, value: compute(snapshot) };
            entries[index] = entry;
        }
        return entry.value;
    };
}
