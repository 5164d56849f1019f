import { expectWithin } from '../../../test/support/expectWithin';
import { createStereoTone, LoudnessFixture } from '../../../test/support/LoudnessFixture';
import { createSession } from '../../../test/support/sessions';
import { createTone, type Signal, silence } from '../../../test/support/signals';
import { assessDelivery } from './assessment';
import { MeasurementControl, type MeasurementState } from './MeasurementControl';
import { getStandard } from './standards';

function startMeasurement(sources: Parameters<typeof createSession>[0], settings: Partial<MeasurementState> = {}) {
    const fixture = new LoudnessFixture(createSession(sources, { startOffset: 3600 * 48000 }));
    const { loudness, session } = fixture;
    const control = new MeasurementControl(loudness);
    control.applySettings({ ...control.getState(), ...settings });
    const assess = (standardId: string) => {
        return assessDelivery({ loudness, session, source: session.sources[0] }, getStandard(standardId), control.getState());
    };
    return { fixture, control, assess };
}

/** `first` and `second` take turns of 2 s. */
function alternateSignals(first: Signal, second: Signal): Signal {
    return (seconds) => (seconds % 4 < 2 ? first : second)(seconds);
}

describe('a master at −27 LUFS during dialogue and −18 between', () => {
    const mix = alternateSignals(createTone(1000, -27), createTone(1000, -18));
    const signals = { 'master': { L: mix, R: mix }, 'stem-1': { M: alternateSignals(createTone(300, -27), silence) } };

    it('passes Netflix as an estimate', () => {
        const { fixture, assess } = startMeasurement([{ format: 'stereo' }, { format: 'mono' }], { dialogueSourceId: 'stem-1' });
        fixture.play(signals, 0, 16);
        const { outcome, basis } = assess('netflix').verdict;
        expectWithin(basis.loudness!, -27, 0.2);
        expect([outcome, basis.isEstimate]).toEqual(['pass', true]);
    });

    it('gets no loudness verdict with no dialogue stem', () => {
        const { fixture, assess } = startMeasurement([{ format: 'stereo' }]);
        fixture.play(signals, 0, 4);
        expect(assess('netflix').verdict).toMatchObject({ outcome: 'unjudged', basis: { loudness: null } });
    });
});

it.each(['netflix', 'disney-plus'])('gives %s no verdict on a −24 LUFS mix whose dialogue stem is muted', (standardId) => {
    const { fixture, assess } = startMeasurement([{ format: '5.1' }, { format: 'mono' }], { dialogueSourceId: 'stem-1' });
    fixture.play({ master: createStereoTone(-24) }, 0, 2);
    expect(assess(standardId).verdict.outcome).toBe('unjudged');
});

it('withholds a pass until a skipped stretch is played', () => {
    const { fixture, assess } = startMeasurement([{ format: 'stereo' }]);
    fixture.playTone(-23, 0, 1);
    fixture.playTone(-23, 2, 3);
    expect(assess('ebu-r128').verdict.outcome).toBe('incomplete');
    fixture.playTone(-23, 0.5, 2.5);
    expect(assess('ebu-r128').verdict.outcome).toBe('pass');
});

it('withholds a pass until a gap is played again', () => {
    const { fixture, assess } = startMeasurement([{ format: 'stereo' }]);
    fixture.playTone(-23, 0, 3);
    fixture.playTone(-23, 4, 7, { lostSampleCount: 48000 });
    expect(assess('ebu-r128').verdict.outcome).toBe('incomplete');
    fixture.playTone(-23, 2, 5);
    expect(assess('ebu-r128').verdict.outcome).toBe('pass');
});

it('withholds a pass while the out point has not been reached', () => {
    const { fixture, control, assess } = startMeasurement([{ format: 'stereo' }]);
    fixture.playTone(-23, 0, 3);
    control.setOutPoint(50);
    expect(assess('ebu-r128').verdict.outcome).toBe('incomplete');
});

it('leaves out line-up tone before the in point', () => {
    const { fixture, control, assess } = startMeasurement([{ format: 'stereo' }]);
    fixture.playTones([-20, 30], [-24, 30]);
    control.setInPoint(300);
    const { figures, verdict } = assess('op-59');
    expectWithin(figures.integrated, -24, 0.1);
    expect(verdict.outcome).toBe('pass');
});

it('lists overs by timecode and speaker, but not a peak that is displayed as the ceiling', () => {
    const { fixture, assess } = startMeasurement([{ format: '5.1' }]);
    const createBurst = (startSeconds: number, levelDbfs: number): Signal => {
        const tone = createTone(1000, levelDbfs);
        return (seconds) => (seconds >= startSeconds && seconds < startSeconds + 0.02 ? tone(seconds) : 0);
    };
    fixture.play({ master: { L: createBurst(0.52, -0.98), Rs: createBurst(1.52, -0.5) } }, 0, 2);
    expect(assess('ebu-r128').overs).toMatchObject([{ time: '01:00:01:12', speaker: 'Rs' }]);
});

describe('Dolby Atmos Music', () => {
    it('judges a 7.1.4 master on its fold-down, where the rears weigh 1.41', () => {
        const { fixture, assess } = startMeasurement([{ format: '7.1.4' }]);
        fixture.play({ master: { Lrs: createTone(1000, -16) } }, 0, 2);
        const { figures, verdict } = assess('atmos-music');
        expectWithin(figures.integrated, -19, 0.1);
        expectWithin(verdict.basis.loudness!, -17.5, 0.1);
        expect(verdict).toMatchObject({ outcome: 'fail', basis: { isEstimate: true } });
    });

    it('judges the nominated re-render and lists its overs', () => {
        const { fixture, assess } = startMeasurement([{ format: '7.1.4' }, { format: '5.1' }], { reRenderSourceId: 'stem-1' });
        fixture.play({ 'master': createStereoTone(-10), 'stem-1': { ...createStereoTone(-19), LFE: createTone(50, -0.5) } }, 0, 2);
        const { verdict, overs } = assess('atmos-music');
        expectWithin(verdict.basis.loudness!, -19, 0.1);
        expect(overs).toMatchObject([{ speaker: 'LFE' }]);
    });
});
