import { createHash } from 'node:crypto';
import { interpretedKernels } from '@/dsp/interpretedKernels';
import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { INITIAL_MEASUREMENT_STATE } from '@/metering/delivery/MeasurementControl';
import { ListenEngine } from '@/metering/listen/ListenEngine';
import { MeterEngine } from '@/metering/MeterEngine';
import { DemoRenderer } from '@/stream/demo/DemoRenderer';
import { DEMO_ROUTING } from '@/stream/demo/routing';
import { StreamParser } from '@/stream/wire/StreamParser';
import { encodeAudioFrame, encodeSession } from '../../companion/cli/wire/encoder';
import { startEveryModule } from '../support/everyModule';
import { createNoise } from '../support/signals';
import { loadCompiledKernels } from './compiledKernels';

const compiledKernels = loadCompiledKernels();
const OUTPUT_NAMES = Object.keys(interpretedKernels).filter((name) => name.endsWith('Output'));

function hashBytes(view) {
    return createHash('md5').update(view).digest('hex');
}

/** Returns kernels that append each call's name, arguments and result to `trace`. */
function traceCalls(kernels, trace) {
    const tracedFunctions = Object.entries(kernels)
        .filter(([name, value]) => typeof value === 'function' && name !== 'writeText')
        .map(([name, callKernel]) => [name, (...parameters) => {
            const result = callKernel(...parameters);
            trace.push([name, ...parameters, result]);
            return result;
        }]);
    return { ...kernels, ...Object.fromEntries(tracedFunctions) };
}

/** Sends the demo over the wire to every module and to Listen. Returns every kernel call and a hash of every output. */
function tracePipeline(build, { sampleRate, frameCount, settings, alterSamples }) {
    const trace = [];
    const kernels = traceCalls(build, trace);
    const demo = new DemoRenderer(kernels, DEMO_ROUTING);
    const session = { ...demo.session, sampleRate };

    const engine = new MeterEngine(kernels);
    engine.loudness.configure(INITIAL_MEASUREMENT_STATE);
    engine.setSession(session);
    startEveryModule(engine, (type, value) => trace.push([type, value]), settings);

    const listen = new ListenEngine(kernels, { start() {}, stop() {}, write: () => sampleRate / 8 });
    listen.setOptions({ isOn: true, gainDb: 12, sourceId: null });

    const parser = new StreamParser(kernels, {
        onMessage() {},
        onFrame(frame) {
            engine.processFrame(frame);
            listen.processFrame(frame);
            engine.deliverReadings();
            OUTPUT_NAMES.forEach((name) => trace.push([name, hashBytes(build[name])]));
        },
    });
    parser.pushBytes(encodeSession(session));
    for (let index = 0; index < frameCount; index++) {
        const frame = { ...demo.renderFrame(), session };
        alterSamples?.(kernels, index);
        const message = encodeAudioFrame(kernels, frame, index * frame.sampleCount);
        trace.push(['message', hashBytes(message)]);
        parser.pushText(Buffer.from(message).toString('base64'));
    }

    listen.stop();
    engine.release();
    demo.dispose();
    return trace;
}

/** Replaces the first few channels with noise that is loud enough to clip. */
function writeClippingNoise({ pcm, channelFlags }, frameIndex) {
    const noise = createNoise(frameIndex, 1);
    pcm.set(Float32Array.from({ length: 4 * PCM_STRIDE }, (_sample, index) => noise(index / 48000)));
    channelFlags.fill(0, 0, 4);
}

// Listen reads the clock, which must be the same for both builds.
beforeAll(() => jest.useFakeTimers());

test('both builds export the same functions and arrays', () => {
    const describeExports = (kernels) => Object.entries(kernels)
        .map(([name, value]) => `${name}: ${ArrayBuffer.isView(value) ? `${value.constructor.name}(${value.length})` : typeof value}`)
        .sort();

    expect(describeExports(compiledKernels)).toEqual(describeExports(interpretedKernels));
});

test.each([
    ['the demo', { sampleRate: 48000, frameCount: 1500 }],
    ['A weighting and DIN ballistics at 44.1 kHz', { sampleRate: 44100, frameCount: 200, settings: { weighting: 'a', ballistics: 'din' } }],
    ['clipping noise at 192 kHz', { sampleRate: 192000, frameCount: 400, alterSamples: writeClippingNoise }],
])('both builds agree bit for bit on %s', (_name, scenario) => {
    const expected = tracePipeline(interpretedKernels, scenario);
    const actual = tracePipeline(compiledKernels, scenario);

    // Comparing only the first difference keeps a failure readable.
    const firstDifference = expected.findIndex((row, index) => row.some((value, column) => !Object.is(value, actual[index]?.[column])));
    expect(actual[firstDifference]).toEqual(expected[firstDifference]);
    expect(actual.length).toBe(expected.length);
});
