const FAN_OUT = 16;
/** Records under one node, from the leaves up. The highest node spans seven hours. */
const NODE_SPANS = [64, 1024, 16384, 262144];
const TOP_LEVEL = NODE_SPANS.length - 1;
const LEAF_SPAN = NODE_SPANS[0];
/** Bounds the work that a query can inherit from earlier writes. */
const MAX_STALE_LEAF_COUNT = 4;

/** A summary is a row of non-negative fields, all zero where nothing is stored. */
interface SummaryDefinition {
    fieldCount: number;
    /** The first fields combine by addition, the others by maximum. */
    sumFieldCount: number;
    /** Combines records `start` to `end`, which lie in one aligned run of 64, into `summary`. */
    scanRecords(start: number, end: number, summary: number[]): void;
}

/** A sparse segment tree over record numbers: it summarises any range at a cost that does not depend on the range's length. */
export class SummaryTree {
    /** For each level, the rows of FAN_OUT sibling nodes, by the index of their parent. */
    private readonly levels = NODE_SPANS.map(() => new Map<number, Float32Array>());
    private readonly staleLeaves = new Set<number>();
    private readonly emptySummary: number[];

    constructor(private readonly definition: SummaryDefinition) {
        this.emptySummary = new Array(definition.fieldCount).fill(0);
    }

    /** Declares that records `start` to `end` have changed. */
    invalidate(start: number, end: number): void {
        for (let leaf = Math.floor(start / LEAF_SPAN); leaf * LEAF_SPAN < end; leaf++) {
            this.staleLeaves.add(leaf);
        }
        if (this.staleLeaves.size > MAX_STALE_LEAF_COUNT) {
            this.refresh();
        }
    }

    /** Either bound may be infinite. */
    summarise(start: number, end: number): number[] {
        const summary = this.emptySummary.slice();
        if (start < end) {
            this.refresh();
            this.levels[TOP_LEVEL].forEach((_rows, parent) => this.summariseChildren(TOP_LEVEL, parent, start, end, summary));
        }
        return summary;
    }

    /** Calls `visit` with the records of each leaf whose `field` exceeds `threshold`, in order from `start`, until it returns false. */
    visitLeavesAbove(field: number, threshold: number, start: number, visit: (leafStart: number, leafEnd: number) => boolean): void {
        const visitChildren = (level: number, parent: number): boolean => {
            const rows = this.levels[level].get(parent);
            const firstNode = parent * FAN_OUT;
            for (let node = Math.max(firstNode, Math.floor(start / NODE_SPANS[level])); rows && node < firstNode + FAN_OUT; node++) {
                if (rows[(node - firstNode) * this.definition.fieldCount + field] <= threshold) {
                    continue;
                }
                const shouldContinue = level > 0 ? visitChildren(level - 1, node) : visit(node * LEAF_SPAN, (node + 1) * LEAF_SPAN);
                if (!shouldContinue) {
                    return false;
                }
            }
            return true;
        };
        this.refresh();
        Array.from(this.levels[TOP_LEVEL].keys()).sort((a, b) => a - b).every((parent) => visitChildren(TOP_LEVEL, parent));
    }

    private summariseChildren(level: number, parent: number, start: number, end: number, summary: number[]): void {
        const rows = this.levels[level].get(parent);
        if (!rows) {
            return;
        }
        const span = NODE_SPANS[level];
        const firstNode = parent * FAN_OUT;
        for (let node = Math.max(firstNode, Math.floor(start / span)); node < firstNode + FAN_OUT && node * span < end; node++) {
            const nodeStart = node * span;
            if (start <= nodeStart && nodeStart + span <= end) {
                this.combineRows(rows, node - firstNode, 1, summary);
            } else if (level > 0) {
                this.summariseChildren(level - 1, node, start, end, summary);
            } else {
                this.definition.scanRecords(Math.max(start, nodeStart), Math.min(end, nodeStart + span), summary);
            }
        }
    }

    private combineRows(rows: Float32Array, firstRow: number, rowCount: number, summary: number[]): void {
        const { fieldCount, sumFieldCount } = this.definition;
        const endIndex = (firstRow + rowCount) * fieldCount;
        for (let field = 0; field < fieldCount; field++) {
            let combined = summary[field];
            for (let index = firstRow * fieldCount + field; index < endIndex; index += fieldCount) {
                const value = rows[index];
                if (field < sumFieldCount) {
                    combined += value;
                } else if (value > combined) {
                    combined = value;
                }
            }
            summary[field] = combined;
        }
    }

    private refresh(): void {
        if (this.staleLeaves.size === 0) {
            return;
        }
        let nodes = Array.from(this.staleLeaves);
        this.staleLeaves.clear();
        for (let level = 0; level <= TOP_LEVEL; level++) {
            const parents: number[] = [];
            for (const node of nodes) {
                const parent = Math.floor(node / FAN_OUT);
                this.refreshNode(level, node, parent);
                if (!parents.includes(parent)) {
                    parents.push(parent);
                }
            }
            nodes = parents;
        }
    }

    private refreshNode(level: number, node: number, parent: number): void {
        const summary = this.emptySummary.slice();
        const childRows = level > 0 ? this.levels[level - 1].get(node) : undefined;
        if (childRows) {
            this.combineRows(childRows, 0, FAN_OUT, summary);
            if (summary.every((value) => value === 0)) {
                this.levels[level - 1].delete(node);
            }
        } else {
            this.definition.scanRecords(node * LEAF_SPAN, (node + 1) * LEAF_SPAN, summary);
        }

        const rows = this.levels[level].get(parent) ?? new Float32Array(FAN_OUT * summary.length);
        rows.set(summary, (node - parent * FAN_OUT) * summary.length);
        this.levels[level].set(parent, rows);
    }
}
