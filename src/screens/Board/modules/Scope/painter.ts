import { startScopePainter } from '../shared/room/startScopePainter';
import type { StartPainter } from '../types';
import { layOutScope } from './geometry';

export const startPainter: StartPainter = (context, setMark) => {
    const { centre, unitRadius, wallRadius, glyphs } = layOutScope(context);
    return startScopePainter(context, setMark, {
        origin: centre,
        horizontalScale: unitRadius,
        verticalScale: unitRadius,
        verticalAxis: 'y',
        radius: wallRadius,
        particleSet: 'particles',
    }, glyphs);
};
