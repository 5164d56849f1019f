import { channelFlags, pcm } from '../frame';
import { CHANNEL_SILENT, MAX_FRAME_SAMPLES, PCM_STRIDE } from '../limits';
import { FAST_FFT_SIZE, FIRST_SLOW_STAGE_HALVINGS, MAX_INPUT_HALVINGS, SLOW_FFT_SIZE, STAGE_COUNT } from './constants';
import { BLOCK_START, HalfBandDecimator } from './HalfBandDecimator';
import { SampleRing } from './SampleRing';

const block = new Float64Array(BLOCK_START + MAX_FRAME_SAMPLES);

/** How many times the rate of stage 0 is halved to reach that of `stage`. */
function getStageHalvings(stage: i32): i32 {
    return stage === 0 ? 0 : FIRST_SLOW_STAGE_HALVINGS + stage - 1;
}

/** Decimates one channel step by step, and keeps its latest window at the rate of each stage. */
export class ChannelCascade {
    readonly rings: SampleRing[] = [];
    private decimators: HalfBandDecimator[] = [];

    constructor() {
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            this.rings.push(new SampleRing(stage === 0 ? FAST_FFT_SIZE : SLOW_FFT_SIZE));
        }
        for (let index: i32 = 0; index < MAX_INPUT_HALVINGS + getStageHalvings(STAGE_COUNT - 1); index++) {
            this.decimators.push(new HalfBandDecimator());
        }
    }

    reset(): void {
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            this.rings[stage].reset();
        }
        for (let index: i32 = 0; index < this.decimators.length; index++) {
            this.decimators[index].reset();
        }
    }

    /** `inputHalvings` is how many times the stream's rate is halved to reach that of stage 0. */
    process(channel: i32, offset: i32, sampleCount: i32, inputHalvings: i32): void {
        let isSilent = (channelFlags[channel] & CHANNEL_SILENT) !== 0;
        if (!isSilent) {
            const start: i32 = channel * PCM_STRIDE + offset;
            for (let index: i32 = 0; index < sampleCount; index++) {
                block[BLOCK_START + index] = pcm[start + index];
            }
        }

        let count: i32 = sampleCount;
        let halvings: i32 = 0;
        for (let stage: i32 = 0; stage < STAGE_COUNT; stage++) {
            for (; halvings < inputHalvings + getStageHalvings(stage); halvings++) {
                const decimator = this.decimators[halvings];
                if (isSilent && !decimator.isSettled()) {
                    block.fill(0, BLOCK_START, BLOCK_START + count);
                    isSilent = false;
                }
                count = isSilent ? decimator.skip(count) : decimator.process(block, count);
            }
            if (isSilent) {
                this.rings[stage].appendSilence(count);
            } else {
                this.rings[stage].append(block, count);
            }
        }
    }
}
