import { registerCleanUp } from '../../../test/support/cleanUp';
import { kernels } from '../../../test/support/kernels';
import { createSession, playSignals, type SessionSignals } from '../../../test/support/sessions';
import { createTone } from '../../../test/support/signals';
import type { AnalysisDefinition } from '../Analysis';
import { MeterEngine } from '../MeterEngine';
import { type CorrelationReading, defineDownmixCorrelation, definePairCorrelation } from './correlation';

const session = createSession([{ format: '5.1' }, { format: 'stereo' }, { format: 'mono' }, { format: '7.1.4' }]);
const [master, stereoStem, monoStem, immersiveStem] = session.sources;
const tone = createTone(1000, -20);
const invertedTone = createTone(1000, -20, 180);

function measureCorrelations(sourceId: string, definition: AnalysisDefinition<CorrelationReading>, signals: SessionSignals) {
    const engine = new MeterEngine(kernels);
    registerCleanUp(() => engine.release());
    const listener = jest.fn<void, [CorrelationReading]>();
    engine.subscribe(sourceId, definition, listener);
    playSignals(engine, session, signals, { toSeconds: 0.4, frameSampleCount: 1001 });
    engine.deliverReadings();
    return listener.mock.calls[0][0].correlations.map((correlation) => correlation?.value ?? null);
}

test('a pair’s channels are counted from its own source’s first channel', () => {
    const signals = { 'master': { L: tone, R: tone }, 'stem-3': { L: tone, R: invertedTone } };

    expect(measureCorrelations('stem-3', definePairCorrelation([[0, 1]]), signals)).toEqual([expect.closeTo(-1)]);
});

test('a group is measured on the sum of its stems, even when no stem has both sides', () => {
    const definition = defineDownmixCorrelation([[stereoStem, immersiveStem], [stereoStem]]);
    const signals = { 'stem-1': { L: tone }, 'stem-3': { Rtr: invertedTone } };

    expect(measureCorrelations('master', definition, signals)).toEqual([expect.closeTo(-1), null]);
});

test('a louder stem weighs more in its group', () => {
    const quietStem = { L: createTone(400, -26.02), R: createTone(400, -26.02, 180) };
    const signals = { 'stem-1': { L: tone, R: tone }, 'stem-3': quietStem };

    const expected = (1 - 0.25) / (1 + 0.25);
    expect(measureCorrelations('master', defineDownmixCorrelation([[stereoStem, immersiveStem]]), signals)[0]).toBeCloseTo(expected);
});

test('a source outside the group does not count, even between its stems in the stream', () => {
    const definition = defineDownmixCorrelation([[stereoStem, immersiveStem], [monoStem]]);

    expect(measureCorrelations('master', definition, { 'stem-2': { M: tone } })).toEqual([null, expect.closeTo(1)]);
});

test('the centre feeds both sides of a downmix at -3 dB, and the LFE neither', () => {
    const signals = { master: { C: tone, L: createTone(400, -20), R: createTone(600, -20), LFE: createTone(60, 0) } };

    expect(measureCorrelations('master', defineDownmixCorrelation([[master]]), signals)[0]).toBeCloseTo(0.5 / 1.5);
});
