import { startScopePainter } from '../shared/room/startScopePainter';
import type { StartPainter } from '../types';
import { createDomeGlyphs } from './domeGlyphs';
import { layOutDome } from './geometry';

export const startPainter: StartPainter = (context, setMark) => {
    const dome = layOutDome(context);
    const { origin, horizontalScale, verticalScale } = dome;
    return startScopePainter(context, setMark, {
        origin,
        horizontalScale,
        verticalScale,
        verticalAxis: 'z',
        radius: 0.8 * Math.sqrt(horizontalScale * verticalScale),
        particleSet: 'particles',
    }, createDomeGlyphs(context, dome));
};
