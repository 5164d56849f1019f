import { sumSpeakerPowers } from '@/dsp/spatial/directions';
import { soundFieldAnalysis } from '@/metering/spatial/soundField';
import { combineUnsubscribes } from '@/utility/Emitter';
import { createFigureThrottle, NO_READING } from '../shared/figures';
import { getBrightness, isOnScale, type LevelScale } from '../shared/room/levelScale';
import { startScopePainter } from '../shared/room/startScopePainter';
import type { StartPainter } from '../types';
import { getHeightSpeakers, layOutCeiling } from './geometry';

export const HEIGHT_SHARE_MARK = 'height-share';

/** Power that is on the scale never reads 0%. */
function formatShare(power: number, totalPower: number, scale: LevelScale): string {
    if (!isOnScale(totalPower, scale)) {
        return NO_READING;
    }
    const percentage = Math.round(100 * power / totalPower);
    return percentage === 0 && isOnScale(power, scale) ? '<1%' : `${percentage}%`;
}

export const startPainter: StartPainter = (context, setMark) => {
    if (getHeightSpeakers(context).length === 0) {
        return () => {};
    }
    const { tiles, particleView } = layOutCeiling(context);
    const isFigureDue = createFigureThrottle();

    const unsubscribe = context.subscribe(context.source.id, soundFieldAnalysis, ({ timeMs, channelPowers, snapshots }) => {
        tiles.forEach(({ channel, glowMark }) => setMark(glowMark, getBrightness(channelPowers[channel], context.settings)));
        if (!isFigureDue(timeMs)) {
            return;
        }
        const { totalPower } = snapshots[0];
        tiles.forEach(({ channel, shareMark }) => setMark(shareMark, formatShare(channelPowers[channel], totalPower, context.settings)));
        setMark(HEIGHT_SHARE_MARK, formatShare(sumSpeakerPowers(tiles, channelPowers), totalPower, context.settings));
    });

    return combineUnsubscribes([unsubscribe, startScopePainter(context, setMark, particleView, tiles.map(({ glyph }) => glyph))]);
};
