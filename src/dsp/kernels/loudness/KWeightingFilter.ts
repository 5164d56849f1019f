import { CHANNEL_SILENT, MAX_SOURCE_CHANNELS, PCM_STRIDE } from '../limits';

/** 60 dB below one 24-bit step. A smaller state is zeroed, so that silence reads exactly zero and no denormal arises. */
const FLUSH_THRESHOLD: f64 = 1e-10;

/** One channel's weight and direct form I state: the last two inputs, shelf outputs and high-pass outputs. */
class FilterChannel {
    weight: f64 = 0;
    input1: f64 = 0;
    input2: f64 = 0;
    shelf1: f64 = 0;
    shelf2: f64 = 0;
    output1: f64 = 0;
    output2: f64 = 0;

    /** Sets the state that a constant input of `value` settles to. */
    settle(value: f64): void {
        this.setState(value, value, value, value, 0, 0);
    }

    setState(input1: f64, input2: f64, shelf1: f64, shelf2: f64, output1: f64, output2: f64): void {
        this.input1 = input1;
        this.input2 = input2;
        this.shelf1 = shelf1;
        this.shelf2 = shelf2;
        this.output1 = output1;
        this.output2 = output2;
    }

    getStateMagnitude(): f64 {
        return Math.abs(this.input1) + Math.abs(this.input2) + Math.abs(this.shelf1) + Math.abs(this.shelf2)
            + Math.abs(this.output1) + Math.abs(this.output2);
    }
}

/** Completes a pair when the number of active channels is odd. Its weight is zero. */
const paddingChannel: FilterChannel = new FilterChannel();

/** K-weights the channels of one source and sums their weighted energy (ITU-R BS.1770 Annex 1). */
export class KWeightingFilter {
    shelfB0: f64 = 0;
    shelfB1: f64 = 0;
    shelfB2: f64 = 0;
    shelfA1: f64 = 0;
    shelfA2: f64 = 0;
    highPassA1: f64 = 0;
    highPassA2: f64 = 0;
    private channelCount: i32 = 0;
    private channels: FilterChannel[] = [];

    constructor() {
        for (let channel: i32 = 0; channel < MAX_SOURCE_CHANNELS; channel++) {
            this.channels.push(new FilterChannel());
        }
    }

    reset(channelCount: i32): void {
        this.channelCount = channelCount;
        for (let channel: i32 = 0; channel < channelCount; channel++) {
            this.channels[channel].settle(0);
        }
    }

    setWeight(channel: i32, weight: f64): void {
        this.channels[channel].weight = weight;
    }

    /** Settles each channel on its sample at `offset`, so that the step of a splice adds no energy. */
    prime(samples: Float32Array, firstChannel: i32, offset: i32): void {
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            const sample: f64 = samples[(firstChannel + channel) * PCM_STRIDE + offset];
            this.channels[channel].settle(sample);
        }
    }

    flushDecayedState(): void {
        for (let channel: i32 = 0; channel < this.channelCount; channel++) {
            if (this.channels[channel].getStateMagnitude() < FLUSH_THRESHOLD) {
                this.channels[channel].settle(0);
            }
        }
    }

    /** Returns the weighted sum of squares of `sampleCount` filtered samples from `offset` of every channel. */
    process(samples: Float32Array, flags: Uint8Array, firstChannel: i32, offset: i32, sampleCount: i32): f64 {
        let energy: f64 = 0;
        let unpaired: FilterChannel = paddingChannel;
        let unpairedStart: i32 = 0;
        for (let index: i32 = 0; index < this.channelCount; index++) {
            const channel: FilterChannel = this.channels[index];
            const channelFlags: i32 = flags[firstChannel + index];
            if (channel.weight === 0 || ((channelFlags & CHANNEL_SILENT) !== 0 && channel.getStateMagnitude() === 0)) {
                continue;
            }
            const start: i32 = (firstChannel + index) * PCM_STRIDE + offset;
            if (unpaired === paddingChannel) {
                unpaired = channel;
                unpairedStart = start;
            } else {
                energy += this.filterPair(samples, unpaired, unpairedStart, channel, start, sampleCount);
                unpaired = paddingChannel;
            }
        }
        if (unpaired !== paddingChannel) {
            paddingChannel.settle(0);
            energy += this.filterPair(samples, unpaired, unpairedStart, paddingChannel, unpairedStart, sampleCount);
        }
        return energy;
    }

    /**
     * A recursive filter is bound by the latency of its feedback, so two channels take little longer than one.
     * The loop's body is written out for each, because only locals stay in registers.
     */
    private filterPair(samples: Float32Array, a: FilterChannel, startA: i32, b: FilterChannel, startB: i32, sampleCount: i32): f64 {
        const b0: f64 = this.shelfB0, b1: f64 = this.shelfB1, b2: f64 = this.shelfB2, a1: f64 = this.shelfA1, a2: f64 = this.shelfA2;
        const highPassA1: f64 = this.highPassA1, highPassA2: f64 = this.highPassA2;
        let inputA1: f64 = a.input1, inputA2: f64 = a.input2, inputB1: f64 = b.input1, inputB2: f64 = b.input2;
        let shelfA1: f64 = a.shelf1, shelfA2: f64 = a.shelf2, shelfB1: f64 = b.shelf1, shelfB2: f64 = b.shelf2;
        let outputA1: f64 = a.output1, outputA2: f64 = a.output2, outputB1: f64 = b.output1, outputB2: f64 = b.output2;
        let energyA: f64 = 0, energyB: f64 = 0;

        for (let index: i32 = 0; index < sampleCount; index++) {
            const inputA: f64 = samples[startA + index];
            const shelfA: f64 = b0 * inputA + b1 * inputA1 + b2 * inputA2 - a2 * shelfA2 - a1 * shelfA1;
            const outputA: f64 = shelfA - 2 * shelfA1 + shelfA2 - highPassA2 * outputA2 - highPassA1 * outputA1;
            energyA += outputA * outputA;
            inputA2 = inputA1;
            inputA1 = inputA;
            shelfA2 = shelfA1;
            shelfA1 = shelfA;
            outputA2 = outputA1;
            outputA1 = outputA;

            const inputB: f64 = samples[startB + index];
            const shelfB: f64 = b0 * inputB + b1 * inputB1 + b2 * inputB2 - a2 * shelfB2 - a1 * shelfB1;
            const outputB: f64 = shelfB - 2 * shelfB1 + shelfB2 - highPassA2 * outputB2 - highPassA1 * outputB1;
            energyB += outputB * outputB;
            inputB2 = inputB1;
            inputB1 = inputB;
            shelfB2 = shelfB1;
            shelfB1 = shelfB;
            outputB2 = outputB1;
            outputB1 = outputB;
        }

        a.setState(inputA1, inputA2, shelfA1, shelfA2, outputA1, outputA2);
        b.setState(inputB1, inputB2, shelfB1, shelfB2, outputB1, outputB2);
        return a.weight * energyA + b.weight * energyB;
    }
}
