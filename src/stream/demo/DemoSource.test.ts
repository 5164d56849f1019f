import { formatTimecode } from '@/utility/timecode';
import { kernels } from '../../../test/support/kernels';
import { DemoSource } from './DemoSource';

describe('DemoSource', () => {
    let source;
    let frames;
    let states;

    function getRenderedMs() {
        return frames.reduce((sum, frame) => sum + frame.sampleCount, 0) / 48;
    }

    /** The clock advances while no timer fires, as when the JavaScript thread is busy or suspended. */
    function stallTimers(durationMs) {
        jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + durationMs);
        jest.advanceTimersToNextTimer();
    }

    beforeEach(() => {
        jest.useFakeTimers();
        frames = [];
        states = [];
        source = new DemoSource(kernels);
        source.onFrame((frame) => frames.push(frame));
        source.onState((state) => states.push(state));
        source.start();
    });

    afterEach(() => {
        source.stop();
        jest.restoreAllMocks();
        jest.useRealTimers();
    });

    it('goes live at once with a 7.1.4 master and four stems', () => {
        const stems = ['Dialogue', 'Music', 'Effects', 'Ambience'].map((label) => ({ label, role: 'stem' }));
        const session = { senderId: 'demo', sources: [{ role: 'master', format: '7.1.4' }, ...stems] };
        expect(states).toMatchObject([{ status: 'live', isIdle: false, session }]);
    });

    it('starts its timecode at 01:00:00:00 and counts 24 frames a second', () => {
        jest.advanceTimersByTime(1520);
        const timecodes = [frames[0], frames.at(-1)].map(({ position, session }) => formatTimecode(position, session));
        expect(timecodes).toEqual(['01:00:00:00', '01:00:01:12']);
    });

    it('renders a second of audio a second', () => {
        jest.advanceTimersByTime(1000);
        expect(getRenderedMs()).toBe(1000);
    });

    it('catches up after a short stall', () => {
        stallTimers(300);
        expect(getRenderedMs()).toBe(300);
    });

    it('renders only 500 ms after a long stall', () => {
        stallTimers(60000);
        expect(getRenderedMs()).toBe(500);
    });

    it('does not jump in position after a long stall', () => {
        jest.advanceTimersByTime(100);
        stallTimers(60000);
        expect(frames.map((frame) => frame.position)).toEqual(frames.map((_, index) => index * 960));
    });

    it('emits nothing after a frame listener stops it', () => {
        source.onFrame(() => source.stop());
        stallTimers(300);
        expect(frames).toHaveLength(1);
        expect(states.at(-1)).toEqual({ status: 'stopped' });
    });

    it('can be restarted more often than the pool has synthesisers', () => {
        for (let count = 0; count < 20; count++) {
            source.stop();
            source.start();
        }
        jest.advanceTimersByTime(20);
        expect(frames).toMatchObject([{ position: 0 }]);
    });
});
