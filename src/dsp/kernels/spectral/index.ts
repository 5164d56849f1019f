import { MAX_ENGINES, MAX_SOURCES } from '../limits';
import { HandlePool, NO_HANDLE } from '../pool';
import { SpectrumAnalyser } from './SpectrumAnalyser';
import { Vectorscope } from './Vectorscope';

export { contourFloorInput, contourLevelInput, loadContourGrid, traceContours } from './contours';
export { pathTextOutput } from './pathText';
export { rtaLevelOutput, rtaPeakOutput, spectrogramColumnOutput } from './SpectrumAnalyser';
export { vectorscopeEnergyOutput } from './StereoEnergy';

const POOL_SIZE: i32 = MAX_SOURCES * MAX_ENGINES;

const analyserPool = new HandlePool(POOL_SIZE);
const analysers: SpectrumAnalyser[] = [];
const vectorscopePool = new HandlePool(POOL_SIZE);
const vectorscopes: Vectorscope[] = [];
for (let handle: i32 = 0; handle < POOL_SIZE; handle++) {
    analysers.push(new SpectrumAnalyser());
    vectorscopes.push(new Vectorscope());
}

/** Stage 0 runs at the stream's rate halved `inputHalvings` times, and is transformed every `hopSampleCount` input samples. */
export function acquireSpectrum(channelCount: i32, inputHalvings: i32, hopSampleCount: i32): i32 {
    const handle: i32 = analyserPool.acquire();
    if (handle !== NO_HANDLE && !analysers[handle].open(channelCount, inputHalvings, hopSampleCount)) {
        analyserPool.release(handle);
        return NO_HANDLE;
    }
    return handle;
}

export function releaseSpectrum(handle: i32): void {
    analysers[handle].close();
    analyserPool.release(handle);
}

/** Every band below SPECTRUM_BAND_COUNT must be set before the first reading. */
export function setSpectrumBand(handle: i32, band: i32, stage: i32, lowerBin: f64, upperBin: f64): void {
    analysers[handle].setBand(band, stage, lowerBin, upperBin);
}

/** Every band below RTA_BAND_COUNT must be set before the first reading. */
export function setSpectrumAveraging(handle: i32, band: i32, readingCount: f64): void {
    analysers[handle].ballistics.averageLengths[band] = readingCount;
}

export function processSpectrum(handle: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    analysers[handle].process(firstChannel, offset, sampleCount);
}

export function readSpectrum(handle: i32): void {
    analysers[handle].read();
}

export function acquireVectorscope(intervalSampleCount: f64): i32 {
    const handle: i32 = vectorscopePool.acquire();
    if (handle !== NO_HANDLE) {
        vectorscopes[handle].reset(intervalSampleCount);
    }
    return handle;
}

export function releaseVectorscope(handle: i32): void {
    vectorscopePool.release(handle);
}

export function appendVectorscopeChannel(handle: i32, leftGain: f64, rightGain: f64): void {
    vectorscopes[handle].mixer.appendChannel(leftGain, rightGain);
}

export function processVectorscope(handle: i32, firstChannel: i32, offset: i32, sampleCount: i32): void {
    vectorscopes[handle].process(firstChannel, offset, sampleCount);
}

export function readVectorscope(handle: i32): i32 {
    return vectorscopes[handle].read();
}

export function getVectorscopeGain(handle: i32): f64 {
    return vectorscopes[handle].gain;
}
