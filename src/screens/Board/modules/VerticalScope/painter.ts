import { startScopePainter } from '../shared/room/startScopePainter';
import type { StartPainter } from '../types';
import { createDomeGlyphs } from './domeGlyphs';
import { layOutDome } from './geometry';

/** The dome is about half an ellipse, so a disc of the same area is smaller than its scales suggest. */
const DISC_RADIUS_FACTOR = 0.8;

export const startPainter: StartPainter = (context, setMark) => {
    const dome = layOutDome(context);
    const { origin, horizontalScale, verticalScale } = dome;
    return startScopePainter(context, setMark, {
        origin,
        horizontalScale,
        verticalScale,
        verticalAxis: 'z',
        radius: DISC_RADIUS_FACTOR * Math.sqrt(horizontalScale * verticalScale),
        particleSet: 'particles',
    }, createDomeGlyphs(context, dome));
};
