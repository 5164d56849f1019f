import { powerToDb } from '@/dsp/decibels';
import { MAX_SOURCES } from '@/dsp/kernels/limits';
import { PARTICLE_POWER, PARTICLE_STRIDE } from '@/dsp/kernels/spatial/constants';
import type { Session } from '@/stream/session';
import { kernels } from '../../../test/support/kernels';
import { createSession, playSignals, type SessionSignals } from '../../../test/support/sessions';
import { createNoise, createTone } from '../../../test/support/signals';
import { MeterEngine } from '../MeterEngine';
import { type FieldReading, type FieldSnapshot, soundFieldAnalysis } from './soundField';

/** Returns the final reading of the session's last source. */
function measureField(session: Session, signals: SessionSignals, options: Parameters<typeof playSignals>[3]) {
    const engine = new MeterEngine(kernels);
    const listener = jest.fn<void, [FieldReading]>();
    engine.subscribe(session.sources[session.sources.length - 1].id, soundFieldAnalysis, listener);
    playSignals(engine, session, signals, options);
    engine.deliverReadings();
    engine.release();
    return listener.mock.calls[0][0];
}

function getLoudestBandDb({ particles }: FieldSnapshot) {
    return powerToDb(Math.max(...particles.filter((_value, index) => index % PARTICLE_STRIDE === PARTICLE_POWER)));
}

describe.each([44100, 48000, 88200, 192000])('at %d Hz', (sampleRate) => {
    const session = createSession([{ format: 'stereo' }], { sampleRate });

    test('a sine at -20 dBFS reads -20 dB in its channel and in its band', () => {
        const { channelPowers, snapshots } = measureField(session, { master: { R: createTone(1200, -20) } }, { toSeconds: 1 });

        expect(channelPowers.map(powerToDb)).toEqual([-Infinity, expect.closeTo(-20, 1)]);
        expect(getLoudestBandDb(snapshots[0])).toBeCloseTo(-20, 1);
    });

    test('the reading does not depend on the frame size', () => {
        const signals = { master: { L: createNoise(1, -12), R: createNoise(2, -12) } };
        const [small, large] = [37, 2048].map((frameSampleCount) => measureField(session, signals, { toSeconds: 0.12, frameSampleCount }));

        expect(small).toEqual(large);
    });
});

test('a stem’s directions go by its speaker labels, whatever their order', () => {
    const session = createSession([{ format: '5.1' }, { format: '5.1', speakers: ['L', 'C', 'R', 'Ls', 'Rs', 'LFE'] }]);
    const signals = { 'master': { L: createTone(1000, -12) }, 'stem-1': { R: createTone(1000, -12) } };

    expect(measureField(session, signals, { toSeconds: 0.04 }).snapshots[0].energyVector)
        .toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(Math.sqrt(3) / 2), z: 0 });
});

test.each([1856, 1919, 1920, 2880])('a click at sample %d makes particles, even between two windows', (clickIndex) => {
    const click = (seconds: number) => (Math.round(seconds * 48000) === clickIndex ? 1 : 0);
    const { snapshots } = measureField(createSession([{ format: 'mono' }]), { master: { M: click } }, { toSeconds: 0.12 });

    expect(Math.max(...snapshots.map(getLoudestBandDb))).toBeGreaterThan(-60);
});

test('a released handle is reused with none of its audio', () => {
    const session = createSession([{ format: 'stereo' }]);
    for (let count = 0; count <= MAX_SOURCES; count++) {
        measureField(session, { master: { L: createNoise(1, 0) } }, { toSeconds: 0.05 });
    }
    const { channelPowers, snapshots } = measureField(session, {}, { toSeconds: 0.04 });

    expect(new Set([...channelPowers, ...snapshots[0].particles])).toEqual(new Set([0]));
});
