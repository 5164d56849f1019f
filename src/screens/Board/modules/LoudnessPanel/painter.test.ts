import { INITIAL_MEASUREMENT_STATE } from '@/metering/delivery/MeasurementControl';
import { createStereoTone } from '../../../../../test/support/LoudnessFixture';
import { PainterRig } from '../../../../../test/support/PainterRig';
import { startPainter } from './painter';

it('shows every readout of a −20 dBFS tone', () => {
    const { marks } = new PainterRig(startPainter).play(createStereoTone(-20), 4.2);
    expect(marks).toMatchObject({ m: '−20.0', s: '−20.0', i: '−20.0', maxM: '−20.0', maxS: '−20.0', lra: '0.0', truePeak: '−20.0' });
    expect(marks['measured-time']).toBe('00:00:04');
});

it('shows loudness, but not true peak, relative to the target in LU', () => {
    const { marks } = new PainterRig(startPainter, { settings: { loudnessUnit: 'lu' } }).play(createStereoTone(-20), 1);
    expect(marks).toMatchObject({ m: '+3.0', i: '+3.0', truePeak: '−20.0' });
});

it('shows −∞ before any audio', () => {
    expect(new PainterRig(startPainter).marks).toMatchObject({ 'm': '−∞', 'i': '−∞', 'truePeak': '−∞', 'm-bar': 0 });
});

it.each([['ebu9', 9 / 27], ['ebu18', 27 / 54]] as const)('fills the %s bar to %d at −32 LUFS', (loudnessScale, expected) => {
    const { marks } = new PainterRig(startPainter, { settings: { loudnessScale } }).play(createStereoTone(-32), 1);
    expect(marks['m-bar']).toBeCloseTo(expected, 2);
});

it.each([[-1.1, 0], [-0.8, 1]])('at %d dBTP sets the over mark to %d', (levelDbfs, expected) => {
    expect(new PainterRig(startPainter).play(createStereoTone(levelDbfs), 0.5).marks['truePeak-over']).toBe(expected);
});

it('asks for no render while the wording stays the same', () => {
    const onStatusChange = jest.fn();
    const viewState = { measurement: INITIAL_MEASUREMENT_STATE, onStatusChange };
    const rig = new PainterRig((context, setMark) => startPainter(context, setMark, viewState)).play(createStereoTone(-23), 1);
    expect(onStatusChange.mock.lastCall[0].verdict.outcome).toBe('pass');
    onStatusChange.mockClear();
    rig.play(createStereoTone(-23), 3);
    expect(onStatusChange).not.toHaveBeenCalled();
});

it('shows a reset when it restarts, although no audio has arrived since', () => {
    const rig = new PainterRig(startPainter).play(createStereoTone(-23), 1);
    rig.engine.loudness.reset();
    const setMark = jest.fn();
    startPainter(rig.context, setMark);
    expect(setMark.mock.calls.filter(([name]) => name === 'i')).toEqual([['i', '−∞']]);
});
