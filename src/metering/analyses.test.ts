import { FORMATS } from '@/stream/formats';
import { registerCleanUp } from '../../test/support/cleanUp';
import { kernels } from '../../test/support/kernels';
import { getRetainedBytes } from '../../test/support/retainedBytes';
import { createSession, playSignals } from '../../test/support/sessions';
import { createNoise } from '../../test/support/signals';
import { defineLevelAnalysis } from './level/levelAnalysis';
import { MeterEngine } from './MeterEngine';
import { definePairCorrelation } from './spatial/correlation';
import { soundFieldAnalysis } from './spatial/soundField';
import { SPECTRUM } from './spectral/spectrum';
import { defineVectorscope } from './spectral/vectorscope';

/** Each analysis that has a kernel, with the part of its reading that the kernel computes. */
const ANALYSES = [
    [defineLevelAnalysis({ ballistics: 'bbc', rmsWindowMs: 300, weighting: 'a' }), ({ levels }) => levels],
    [definePairCorrelation([[0, 1]]), ({ correlations }) => correlations],
    [soundFieldAnalysis, ({ snapshots }) => snapshots[0]],
    [SPECTRUM, ({ levelsDb }) => levelsDb],
    [defineVectorscope('downmix'), ({ traces }) => traces],
];
const SIGNALS = { master: { L: createNoise(1, -6), R: createNoise(2, -12), Ltf: createNoise(3, -9) } };

function startEngine() {
    const engine = new MeterEngine(kernels);
    const latestValues = [];
    registerCleanUp(() => engine.release());
    ANALYSES.forEach(([definition, selectValue], index) => engine.subscribe('master', definition, (reading) => {
        latestValues[index] = selectValue(reading);
    }));
    return { engine, latestValues };
}

/** Plays each session into an engine of its own, one frame in turn. */
function analyseInterleaved(sessions) {
    const runs = sessions.map(startEngine);
    for (let frame = 0; frame < 30; frame++) {
        const range = { fromSeconds: frame / 100, toSeconds: (frame + 1) / 100 };
        runs.forEach(({ engine }, index) => playSignals(engine, sessions[index], SIGNALS, range));
    }
    runs.forEach(({ engine }) => engine.deliverReadings());
    return runs.flatMap(({ latestValues }) => latestValues);
}

test('the analyses of two interleaved engines read exactly what each reads alone', () => {
    const sessions = [createSession([{ format: '7.1.4' }]), createSession([{ format: '5.1.4' }], { sampleRate: 96000 })];
    const values = analyseInterleaved(sessions);

    expect(values).toHaveLength(2 * ANALYSES.length);
    expect(values).toEqual(sessions.flatMap((session) => analyseInterleaved([session])));
});

test('1,000 changes of format exhaust no kernel pool and retain no memory', () => {
    const { engine } = startEngine();
    const changeFormat = (count) => {
        for (let index = 0; index < count; index++) {
            playSignals(engine, createSession([{ format: FORMATS[index % FORMATS.length] }]), SIGNALS, { toSeconds: 0.001 });
        }
    };
    changeFormat(50);
    const bytesBefore = getRetainedBytes();
    changeFormat(1000);

    // One leaked spectrogram history for each change would be 450 MB.
    expect(getRetainedBytes() - bytesBefore).toBeLessThan(4e6);
});
