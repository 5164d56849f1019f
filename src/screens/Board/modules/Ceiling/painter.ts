import { sumSpeakerPowers } from '@/dsp/spatial/directions';
import { soundFieldAnalysis } from '@/metering/spatial/soundField';
import { combineUnsubscribes } from '@/utility/Emitter';
import { createFigureThrottle, NO_READING } from '../shared/figures';
import { getBrightness, getLevelFraction } from '../shared/room/levelScale';
import { startScopePainter } from '../shared/room/startScopePainter';
import type { StartPainter } from '../types';
import { layOutCeiling } from './geometry';

export const HEIGHT_SHARE_MARK = 'height-share';

export const startPainter: StartPainter = (context, setMark) => {
    const { tiles, particleView } = layOutCeiling(context);
    const isFigureDue = createFigureThrottle();

    const unsubscribe = context.subscribe(context.source.id, soundFieldAnalysis, ({ timeMs, channelPowers, snapshots }) => {
        tiles.forEach(({ channel, glowMark }) => setMark(glowMark, getBrightness(channelPowers[channel], context.settings)));
        if (!isFigureDue(timeMs)) {
            return;
        }
        const { totalPower } = snapshots[0];
        const hasSignal = getLevelFraction(totalPower, context.settings) > 0;
        const formatShare = (power: number): string => (hasSignal ? `${Math.round(100 * power / totalPower)}%` : NO_READING);
        tiles.forEach(({ channel, shareMark }) => setMark(shareMark, formatShare(channelPowers[channel])));
        setMark(HEIGHT_SHARE_MARK, formatShare(sumSpeakerPowers(tiles, channelPowers)));
    });

    return combineUnsubscribes([unsubscribe, startScopePainter(context, setMark, particleView, tiles.map(({ glyph }) => glyph))]);
};
