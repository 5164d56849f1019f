import { MAX_SOURCES } from '@/dsp/kernels/limits';
import { FORMATS } from '@/stream/formats';
import { registerCleanUp } from '../../../../test/support/cleanUp';
import { kernels } from '../../../../test/support/kernels';
import { createStereoTone, LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { getRetainedBytes } from '../../../../test/support/retainedBytes';
import { createSession, playSignals } from '../../../../test/support/sessions';
import { createNoise } from '../../../../test/support/signals';
import { MeterEngine } from '../../MeterEngine';
import { DEFAULT_MEASUREMENT_OPTIONS } from '../types';

function createStereoSession(stemIds: string[], overrides = {}) {
    return createSession(['master', ...stemIds].map((id) => ({ id, format: 'stereo' })), overrides);
}

describe('when the session changes', () => {
    let fixture: LoudnessFixture;

    beforeEach(() => {
        fixture = new LoudnessFixture(createStereoSession(['music', 'effects']));
        fixture.playTone(-23, 0, 1.03);
    });

    test('a renamed stem keeps its record, with nothing missing', () => {
        fixture.session = { ...fixture.session, sources: fixture.session.sources.map((source) => ({ ...source, label: 'Renamed' })) };
        fixture.playTone(-23, 1.03, 2);
        expect(fixture.getFigures('music')).toMatchObject({ measuredSeconds: 2, unplayedSeconds: 0 });
    });

    test('a stem that moves to other channels is measured on those', () => {
        fixture.session = createStereoSession(['effects', 'music']);
        fixture.play({ music: createStereoTone(-23), effects: createStereoTone(-3) }, 1.03, 2);
        expect(fixture.getFigures('music')).toMatchObject({ maxM: expect.closeTo(-23, 1), measuredSeconds: 2 });
    });

    test('a stem that joins late counts the master\'s earlier programme as unplayed', () => {
        fixture.session = createStereoSession(['music', 'effects', 'foley']);
        fixture.playTone(-23, 1.03, 2);
        expect(fixture.getFigures('foley')).toMatchObject({ integrated: expect.closeTo(-23, 1), measuredSeconds: 0.9, unplayedSeconds: 1.1 });
    });

    test('a stem that leaves and returns has a gap for its absence, and the master has none', () => {
        fixture.session = createStereoSession(['effects']);
        fixture.playTone(-23, 1.03, 3.03);
        fixture.session = createStereoSession(['music', 'effects']);
        fixture.playTone(-23, 3.03, 4);
        expect(fixture.getFigures('music')).toMatchObject({ measuredSeconds: 1.9, gapCount: 1, gapSeconds: 2 });
        expect(fixture.getFigures('master')).toMatchObject({ measuredSeconds: 4, gapCount: 0 });
    });

    test('a new format empties that source\'s record alone', () => {
        fixture.loudness.setSession(createSession([{ format: 'stereo' }, { id: 'music', format: '5.1' }]));
        expect([fixture.getFigures('master').measuredSeconds, fixture.getFigures('music').measuredSeconds]).toEqual([1, 0]);
    });

    test('another master empties the records of the stems', () => {
        fixture.loudness.setSession(createSession(['other-master', 'music'].map((id) => ({ id, format: 'stereo' }))));
        expect(fixture.loudness.getExtent('music')).toBeNull();
    });

    test('a master that returns has no gap for the time that another was played', () => {
        fixture.session = createSession([{ id: 'other-master', format: 'stereo' }]);
        fixture.playTone(-23, 0, 3);
        fixture.session = createStereoSession([]);
        fixture.playTone(-23, 0, 1);
        expect(fixture.getFigures()).toMatchObject({ measuredSeconds: 1, gapCount: 0 });
    });

    test.each([{ sampleRate: 96000 }, { senderId: 'other' }])('%j empties every record, beyond undoing', (change) => {
        fixture.loudness.reset();
        fixture.playTone(-23, 1.03, 2);
        fixture.loudness.setSession(createStereoSession(['music', 'effects'], change));
        fixture.loudness.undoReset();
        expect(['master', 'music'].map((id) => fixture.loudness.getExtent(id))).toEqual([null, null]);
    });
});

test('two interleaved engines read exactly what each reads alone', () => {
    const signals = { master: { L: createNoise(1, -6), Ltf: createNoise(2, -9), C: createNoise(3, -20) } };
    const sessions = [createSession([{ format: '7.1.4' }]), createSession([{ format: '5.1.4' }], { sampleRate: 44100 })];
    const measureTogether = (...activeSessions) => {
        const engines = activeSessions.map(() => new MeterEngine(kernels));
        engines.forEach((engine) => registerCleanUp(() => engine.release()));
        engines.forEach(({ loudness }) => loudness.configure({ ...DEFAULT_MEASUREMENT_OPTIONS, hasFoldDown: true }));
        for (let frame = 0; frame < 100; frame++) {
            const range = { fromSeconds: frame / 100, toSeconds: (frame + 1) / 100 };
            engines.forEach((engine, index) => playSignals(engine, activeSessions[index], signals, range));
        }
        return engines.map(({ loudness }) => [loudness.getReading('master'), loudness.getFoldDownFigures()]);
    };
    expect(measureTogether(...sessions)).toEqual(sessions.flatMap((session) => measureTogether(session)));
});

test('two engines can each replace every source of a full session', () => {
    const fixtures = [new LoudnessFixture(), new LoudnessFixture()];
    for (const prefix of ['old', 'new']) {
        const stems = Array.from({ length: MAX_SOURCES - 1 }, (_value, index) => ({ id: `${prefix}-${index}`, format: 'stereo' as const }));
        for (const fixture of fixtures) {
            fixture.session = createSession([{ format: '7.1.4' }, ...stems]);
            fixture.configure({ hasFoldDown: true });
            fixture.play({ 'new-62': createStereoTone(-23) }, 0, 0.5);
        }
    }
    expect(fixtures[1].getReading('new-62').momentary).toBeCloseTo(-23, 1);
});

test('memory stays flat over 1,000 changes of format and stems', () => {
    const fixture = new LoudnessFixture();
    fixture.configure({ hasFoldDown: true, dialogueSourceId: 'dialogue' });
    const playChanges = (count: number) => {
        for (let change = 0; change < count; change++) {
            const format = FORMATS[change % FORMATS.length];
            fixture.session = createSession([{ format }, { id: 'dialogue', format: 'mono' }, { id: `stem-${change}`, format }]);
            fixture.playTone(-23, 0, 0.02);
            fixture.loudness.getDialogueEstimate('master');
        }
    };
    playChanges(100);
    const bytesBefore = getRetainedBytes();
    playChanges(1000);
    // One leaked page for each change would be 15 MB.
    expect(getRetainedBytes() - bytesBefore).toBeLessThan(2e6);
});
