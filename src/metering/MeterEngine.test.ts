import { kernels } from '../../test/support/kernels';
import { createSession, playSignals } from '../../test/support/sessions';
import { MeterEngine } from './MeterEngine';

const session = createSession([{ format: 'stereo' }, { format: 'mono' }, { format: 'mono' }]);

/** An analysis that reads how many milliseconds it has processed. */
function defineClockAnalysis() {
    const definition = {
        key: 'clock',
        intervalMs: 20,
        instanceCount: 0,
        create({ sampleRate }) {
            let processedCount = 0;
            definition.instanceCount++;
            return {
                process: (_firstChannel, _offset, sampleCount) => (processedCount += sampleCount),
                read: () => processedCount * 1000 / sampleRate,
                release: () => definition.instanceCount--,
            };
        },
    };
    return definition;
}

let engine;
let clockAnalysis;

beforeEach(() => {
    engine = new MeterEngine(kernels);
    clockAnalysis = defineClockAnalysis();
});

afterEach(() => engine.release());

function subscribeToClock(sourceId) {
    const listener = jest.fn();
    engine.subscribe(sourceId, clockAnalysis, listener);
    return listener;
}

function playSecond(playedSession = session, frameSampleCount = 480) {
    playSignals(engine, playedSession, {}, { frameSampleCount });
    engine.deliverReadings();
}

test.each([1, 441, 2048])('readings fall on interval boundaries with frames of %d samples', (frameSampleCount) => {
    const listener = subscribeToClock('master');
    playSecond(session, frameSampleCount);
    expect(listener.mock.calls).toEqual([[1000]]);
});

test('subscribers of one source share one analysis', () => {
    subscribeToClock('master');
    subscribeToClock('master');
    playSecond();
    expect(clockAnalysis.instanceCount).toBe(1);
});

test('an analysis ends when its last subscriber has left', () => {
    const unsubscribe = engine.subscribe('master', clockAnalysis, jest.fn());
    playSecond();
    unsubscribe();
    engine.deliverReadings();
    expect(clockAnalysis.instanceCount).toBe(0);
});

test('an analysis keeps running when another stem is removed', () => {
    const listener = subscribeToClock('stem-2');
    playSecond();
    playSecond(createSession([{ format: 'stereo' }, { format: 'mono', id: 'stem-2' }]));
    expect(listener).toHaveBeenLastCalledWith(2000);
});

test('an analysis restarts when its source changes format', () => {
    const listener = subscribeToClock('master');
    playSecond();
    playSecond(createSession([{ format: '5.1' }]));
    expect(listener.mock.calls).toEqual([[1000], [1000]]);
});

test.each([
    [40, [1000, 960, 1000]],
    [-40, [960, 1000, 960]],
    [500, [1000, 500, 1000]],
])('with the first stem nudged by %d ms, the master and two stems show %j', (nudgeMs, expected) => {
    const listeners = session.sources.map(({ id }) => subscribeToClock(id));
    engine.setNudges(new Map([['stem-1', nudgeMs]]));
    playSecond();
    expect(listeners.map((listener) => listener.mock.lastCall[0])).toEqual(expected);
});

describe('an error', () => {
    const error = new Error('injected');
    const throwError = () => {
        throw error;
    };
    const failingAnalysis = { key: 'failing', intervalMs: 20, create: () => ({ process: throwError, release: jest.fn() }) };

    test.each([
        ['an analysis', () => [failingAnalysis, jest.fn()]],
        ['a listener', () => [clockAnalysis, throwError]],
    ])('in %s reaches only its own subscriber', (_origin, getArguments) => {
        const onFailure = jest.fn();
        engine.subscribe('master', ...getArguments(), onFailure);
        const otherListener = subscribeToClock('master');
        playSecond();
        expect(onFailure.mock.calls).toEqual([[error]]);
        expect(otherListener).toHaveBeenLastCalledWith(1000);
    });
});
