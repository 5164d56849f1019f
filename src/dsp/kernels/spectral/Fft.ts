/** An in-place complex FFT by decimation in frequency, two radix-2 passes at a time. `size` is a power of two, 4 or more. */
export class Fft {
    /** Real and imaginary parts, interleaved: the input in time order, then the output in bit-reversed order. */
    readonly data: Float64Array;
    /** Bin `k` of the output is the complex number at index `bitReversal[k]`. */
    readonly bitReversal: Int32Array;
    readonly size: i32;
    /** Single precision, so that both kernel builds hold the same table. */
    private twiddles: Float32Array;

    constructor(size: i32) {
        this.size = size;
        this.data = new Float64Array(2 * size);
        this.bitReversal = new Int32Array(size);
        this.twiddles = new Float32Array(2 * size);
        for (let index: i32 = 0; index < size; index++) {
            const angle: f64 = -2 * Math.PI * (index as f64) / (size as f64);
            this.twiddles[2 * index] = Math.cos(angle);
            this.twiddles[2 * index + 1] = Math.sin(angle);
            this.bitReversal[index] = (this.bitReversal[index >> 1] >> 1) | ((index & 1) * (size >> 1));
        }
    }

    transform(): void {
        let span: i32 = this.size;
        const isPowerOfFour = (span & 0x55555555) !== 0;
        if (!isPowerOfFour) {
            this.runRadix2Pass();
            span >>= 1;
        }
        for (; span >= 4; span >>= 2) {
            this.runRadix4Pass(span);
        }
    }

    private runRadix2Pass(): void {
        const data = this.data;
        const twiddles = this.twiddles;
        const half: i32 = this.size;
        for (let a: i32 = 0; a < half; a += 2) {
            const aReal: f64 = data[a];
            const aImaginary: f64 = data[a + 1];
            const bReal: f64 = data[a + half];
            const bImaginary: f64 = data[a + half + 1];
            const cosine: f64 = twiddles[a];
            const sine: f64 = twiddles[a + 1];
            data[a] = aReal + bReal;
            data[a + 1] = aImaginary + bImaginary;
            storeProduct(data, a + half, aReal - bReal, aImaginary - bImaginary, cosine, sine);
        }
    }

    /** Splits each transform of `span` points into four. */
    private runRadix4Pass(span: i32): void {
        const data = this.data;
        const twiddles = this.twiddles;
        const end: i32 = 2 * this.size;
        const quarter: i32 = span >> 1;
        const twiddleStride: i32 = this.size / span;
        for (let first: i32 = 0; first < quarter; first += 2) {
            const twiddle: i32 = first * twiddleStride;
            const cosine1: f64 = twiddles[twiddle];
            const sine1: f64 = twiddles[twiddle + 1];
            const cosine2: f64 = twiddles[2 * twiddle];
            const sine2: f64 = twiddles[2 * twiddle + 1];
            const cosine3: f64 = twiddles[3 * twiddle];
            const sine3: f64 = twiddles[3 * twiddle + 1];
            for (let a: i32 = first; a < end; a += 2 * span) {
                const b: i32 = a + quarter;
                const c: i32 = b + quarter;
                const d: i32 = c + quarter;
                const evenSumReal: f64 = data[a] + data[c];
                const evenSumImaginary: f64 = data[a + 1] + data[c + 1];
                const evenDeltaReal: f64 = data[a] - data[c];
                const evenDeltaImaginary: f64 = data[a + 1] - data[c + 1];
                const oddSumReal: f64 = data[b] + data[d];
                const oddSumImaginary: f64 = data[b + 1] + data[d + 1];
                const oddDeltaReal: f64 = data[b] - data[d];
                const oddDeltaImaginary: f64 = data[b + 1] - data[d + 1];
                data[a] = evenSumReal + oddSumReal;
                data[a + 1] = evenSumImaginary + oddSumImaginary;
                storeProduct(data, b, evenSumReal - oddSumReal, evenSumImaginary - oddSumImaginary, cosine2, sine2);
                storeProduct(data, c, evenDeltaReal + oddDeltaImaginary, evenDeltaImaginary - oddDeltaReal, cosine1, sine1);
                storeProduct(data, d, evenDeltaReal - oddDeltaImaginary, evenDeltaImaginary + oddDeltaReal, cosine3, sine3);
            }
        }
    }
}

function storeProduct(data: Float64Array, index: i32, real: f64, imaginary: f64, cosine: f64, sine: f64): void {
    data[index] = real * cosine - imaginary * sine;
    data[index + 1] = real * sine + imaginary * cosine;
}
