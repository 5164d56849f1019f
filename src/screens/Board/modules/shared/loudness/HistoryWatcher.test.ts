import type { AudioFrame } from '@/stream/AudioSource';
import { createStereoTone } from '../../../../../../test/support/LoudnessFixture';
import { PainterRig } from '../../../../../../test/support/PainterRig';
import { playSignals } from '../../../../../../test/support/sessions';
import { startPainter as startRadar } from '../../Radar/painter';
import { startPainter as startTimeline } from '../../Timeline/painter';
import type { MarkValue, StartPainter } from '../../types';

const startZoomedTimeline: StartPainter = (context, setMark) => {
    return startTimeline(context, setMark, { viewport: { centre: 40, span: 150, isFollowing: false } });
};

const PASSES = [
    { levelDbfs: -23, fromSeconds: -2, toSeconds: 8 },
    { levelDbfs: -0.5, fromSeconds: 2.033, toSeconds: 3.533 },
    { levelDbfs: -30, fromSeconds: 4.533, toSeconds: 6.033, lostSampleCount: 48000 },
    { levelDbfs: -30, fromSeconds: 6.033, toSeconds: 6.533, isPlaying: false },
    { levelDbfs: -30, fromSeconds: 0, toSeconds: 0.5, isPlaying: false },
    { levelDbfs: -16, fromSeconds: 7, toSeconds: 9 },
];

describe.each([['timeline', startZoomedTimeline], ['radar', startRadar]])('the %s', (_name, startPainter) => {
    it('draws after every loop, gap and stop what it would draw from scratch', () => {
        const { engine, context, marks } = new PainterRig(startPainter);
        const processFrame = (frame: AudioFrame) => {
            engine.processFrame(frame);
            engine.deliverReadings();
        };
        for (const { levelDbfs, ...pass } of PASSES) {
            playSignals({ processFrame }, context.session, { master: createStereoTone(levelDbfs) }, pass);
            const expected: Record<string, MarkValue> = {};
            const stopPainter = startPainter(context, (name, value) => Object.assign(expected, { [name]: value }));
            stopPainter();
            // The histogram is redrawn only twice a second.
            expect(marks).toEqual({ ...expected, histogram: marks.histogram });
        }
    });

    it('rereads only a few columns for each reading', () => {
        const rig = new PainterRig(startPainter).play(createStereoTone(-23), 8);
        const getHistoryColumn = jest.spyOn(rig.engine.loudness, 'getHistoryColumn');
        rig.play(createStereoTone(-23), 0.1);
        expect(getHistoryColumn).toHaveBeenCalled();
        expect(getHistoryColumn.mock.calls.length).toBeLessThan(10);
    });
});
