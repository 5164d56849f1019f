import { LoudnessFixture } from '../../../test/support/LoudnessFixture';
import { MeasurementControl } from './MeasurementControl';

const CONTINUOUS = { mode: 'continuous', dialogueSourceId: null, reRenderSourceId: null } as const;

let fixture: LoudnessFixture;
let control: MeasurementControl;

beforeEach(() => {
    fixture = new LoudnessFixture();
    control = new MeasurementControl(fixture.loudness);
    control.setInPoint(10);
    control.setOutPoint(20);
});

it('clears the out point when the in point moves onto it', () => {
    control.setInPoint(20);
    expect(control.getState()).toMatchObject({ inRecord: 20, outRecord: null });
});

it('clears the in point when the out point moves before it', () => {
    control.setOutPoint(5);
    expect(control.getState()).toMatchObject({ inRecord: null, outRecord: 5 });
});

it('keeps the points when the dialogue stem changes', () => {
    control.applySettings({ mode: 'timecode', dialogueSourceId: 'stem-1', reRenderSourceId: null });
    expect(control.getState()).toMatchObject({ inRecord: 10, outRecord: 20 });
});

it('clears the points when the mode changes', () => {
    control.applySettings(CONTINUOUS);
    expect(control.getState()).toMatchObject({ inRecord: null, outRecord: null });
});

it('keeps the points through a reset in timecode mode', () => {
    control.reset();
    expect(control.getState()).toMatchObject({ inRecord: 10, outRecord: 20 });
});

it('clears the points on a reset in continuous mode, until it is undone', () => {
    control.applySettings(CONTINUOUS);
    control.setInPoint(10);
    const undoReset = control.reset();
    expect(control.getState().inRecord).toBeNull();
    undoReset();
    expect(control.getState().inRecord).toBe(10);
});
