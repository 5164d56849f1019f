import { LEVEL_FIELD_COUNT, LEVEL_HOLD, LEVEL_PEAK, LEVEL_RMS, LEVEL_STEPS_PER_DB } from '@/dsp/kernels/level/constants';
import { defineLevelAnalysis } from '@/metering/level/levelAnalysis';
import { shortTermAnalysis } from '@/metering/level/shortTermAnalysis';
import { combineUnsubscribes } from '@/utility/Emitter';
import { formatLevel } from '@/utility/formatNumber';
import type { StartPainter } from '../types';
import { type BridgeLayout, getBridgeLayout, type StripLayout } from './layout';

const HOLD_THICKNESS = 2;
/** RMS bars and held peaks move slowly, so they are drawn on one reading in this many. */
const SLOW_MARK_DIVISOR = 3;

/** Path data for a bar and for a hold mark of each whole height, relative to the bar's bottom left corner. */
function createShapeTables({ strips, barWidth }: BridgeLayout): { bars: string[]; holds: string[] } {
    const heights = Array.from({ length: strips[0].bars.height + 1 }, (_value, height) => height);
    return {
        bars: heights.map((height) => `v-${height}h${barWidth}v${height}z`),
        holds: heights.map((height) => `m0-${height}h${barWidth}v${HOLD_THICKNESS}h-${barWidth}z`),
    };
}

/** Draws one field of a strip's levels from a table of shapes. */
type PathBuilder = (levels: Int16Array, field: number, shapes: string[]) => string;

function createPathBuilder({ bars, channels, range }: StripLayout, pitch: number): PathBuilder {
    const origins = channels.map((_channel, index) => `M${bars.x + index * pitch} ${bars.y + bars.height}`);
    const offsets = channels.map((channel) => channel * LEVEL_FIELD_COUNT);
    const floor = range.minDb * LEVEL_STEPS_PER_DB;
    const pointsPerStep = bars.height / ((range.maxDb - range.minDb) * LEVEL_STEPS_PER_DB);
    const fullHeight = bars.height;

    return (levels, field, shapes) => {
        let path = '';
        for (let index = 0; index < offsets.length; index++) {
            const height = ((levels[offsets[index] + field] - floor) * pointsPerStep + 0.5) | 0;
            if (height > 0) {
                path += origins[index] + shapes[height < fullHeight ? height : fullHeight];
            }
        }
        return path;
    };
}

export const startPainter: StartPainter = (context, setMark) => {
    const layout = getBridgeLayout(context);
    const shapes = createShapeTables(layout);
    const levelAnalysis = defineLevelAnalysis(context.settings);

    return combineUnsubscribes(layout.strips.flatMap((strip, index) => {
        const buildPath = createPathBuilder(strip, layout.pitch);
        const [peakMark, rmsMark, holdMark, shortTermMark] = ['peak', 'rms', 'hold', 'short-term'].map((name) => `${name}-${index}`);
        let readingCount = 0;
        return [
            context.subscribe(strip.source.id, levelAnalysis, ({ levels }) => {
                setMark(peakMark, buildPath(levels, LEVEL_PEAK, shapes.bars));
                if (readingCount++ % SLOW_MARK_DIVISOR === 0) {
                    setMark(rmsMark, buildPath(levels, LEVEL_RMS, shapes.bars));
                    setMark(holdMark, context.settings.peakHold ? buildPath(levels, LEVEL_HOLD, shapes.holds) : '');
                }
            }),
            context.subscribe(strip.source.id, shortTermAnalysis, (shortTerm) => setMark(shortTermMark, formatLevel(shortTerm))),
        ];
    }));
};
