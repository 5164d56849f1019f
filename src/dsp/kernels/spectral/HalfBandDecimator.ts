// All-pass coefficients of a 17th-order elliptic half-band filter: flat to 0.23 of the input rate, 99 dB down from 0.27.
const A1: f64 = 0.040633460924;
const A2: f64 = 0.300757055992;
const A3: f64 = 0.609524314896;
const A4: f64 = 0.849223810392;
const B1: f64 = 0.150505129023;
const B2: f64 = 0.460774504961;
const B3: f64 = 0.738503841119;
const B4: f64 = 0.949742783705;

/** The previous input and the four previous section outputs of branch A, then those of branch B. */
const STATE_LENGTH: i32 = 10;
/** -180 dBFS. State below this is flushed to zero. */
const SETTLED_AMPLITUDE: f64 = 1e-9;

/** A block's samples start at this index. The slot before it takes the sample left over from an odd block. */
export const BLOCK_START: i32 = 1;

/** Halves the sample rate with a polyphase IIR filter: two chains of all-pass sections, each fed every other sample. */
export class HalfBandDecimator {
    private state: Float64Array = new Float64Array(STATE_LENGTH);
    private leftoverSample: f64 = 0;
    private leftoverCount: i32 = 0;

    reset(): void {
        this.state.fill(0);
        this.leftoverSample = 0;
        this.leftoverCount = 0;
    }

    /** Whether silence in would give silence out. */
    isSettled(): boolean {
        let sum: f64 = Math.abs(this.leftoverSample);
        for (let index: i32 = 0; index < STATE_LENGTH; index++) {
            sum += Math.abs(this.state[index]);
        }
        return sum === 0;
    }

    /** Consumes `sampleCount` zeros while settled. Returns the output's sample count. */
    skip(sampleCount: i32): i32 {
        const totalCount: i32 = sampleCount + this.leftoverCount;
        this.leftoverCount = totalCount & 1;
        return totalCount >> 1;
    }

    /** Decimates `block` in place. Returns the output's sample count. */
    process(block: Float64Array, sampleCount: i32): i32 {
        const state = this.state;
        let input: i32 = BLOCK_START - this.leftoverCount;
        const outputCount: i32 = this.skip(sampleCount);
        block[0] = this.leftoverSample;
        this.leftoverSample = block[sampleCount];

        let a0: f64 = state[0], a1: f64 = state[1], a2: f64 = state[2], a3: f64 = state[3], a4: f64 = state[4];
        let b0: f64 = state[5], b1: f64 = state[6], b2: f64 = state[7], b3: f64 = state[8], b4: f64 = state[9];
        for (let output: i32 = 0; output < outputCount; output++, input += 2) {
            const newer: f64 = block[input + 1];
            const nextA1: f64 = (newer - a1) * A1 + a0;
            const nextA2: f64 = (nextA1 - a2) * A2 + a1;
            const nextA3: f64 = (nextA2 - a3) * A3 + a2;
            a4 = (nextA3 - a4) * A4 + a3;
            a3 = nextA3;
            a2 = nextA2;
            a1 = nextA1;
            a0 = newer;

            const older: f64 = block[input];
            const nextB1: f64 = (older - b1) * B1 + b0;
            const nextB2: f64 = (nextB1 - b2) * B2 + b1;
            const nextB3: f64 = (nextB2 - b3) * B3 + b2;
            b4 = (nextB3 - b4) * B4 + b3;
            b3 = nextB3;
            b2 = nextB2;
            b1 = nextB1;
            b0 = older;

            block[BLOCK_START + output] = 0.5 * (a4 + b4);
        }
        this.storeBranch(0, a0, a1, a2, a3, a4);
        this.storeBranch(5, b0, b1, b2, b3, b4);
        return outputCount;
    }

    private storeBranch(start: i32, input: f64, output1: f64, output2: f64, output3: f64, output4: f64): void {
        const state = this.state;
        state[start] = flushToZero(input);
        state[start + 1] = flushToZero(output1);
        state[start + 2] = flushToZero(output2);
        state[start + 3] = flushToZero(output3);
        state[start + 4] = flushToZero(output4);
    }
}

function flushToZero(value: f64): f64 {
    return Math.abs(value) < SETTLED_AMPLITUDE ? 0 : value;
}
