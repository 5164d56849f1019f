import { clamp } from '@/utility/clamp';
import type { ModuleContext } from '../types';

export interface VectorscopeGeometry {
    centreX: number;
    centreY: number;
    radius: number;
    figureFontSize: number;
    figureWidth: number;
    /** Whether the upper corners have room for the balance and the width. */
    hasUpperFigures: boolean;
}

/** Room outside the rim for the axis labels. */
export const LABEL_MARGIN = 16;

const FIGURE_WIDTH_EM = 5.6;
const FIGURE_HEIGHT_EM = 2.5;
/** The lower corners hold shorter text than the upper ones. */
const LOWER_FIGURE_WIDTH_EM = 3.2;

export function getVectorscopeGeometry({ width, height, detail }: ModuleContext): VectorscopeGeometry {
    const margin = detail === 'full' ? LABEL_MARGIN : 1;
    const figureFontSize = Math.round(clamp(Math.min(width, height) / 24, 11, 22));
    const figureWidth = Math.ceil(FIGURE_WIDTH_EM * figureFontSize);
    const figureHeight = FIGURE_HEIGHT_EM * figureFontSize;
    const centreX = Math.floor(width / 2);
    const centreY = Math.floor((height + margin) / 2);

    const lowerClearance = detail === 'minimal'
        ? Infinity
        : Math.hypot(centreX - LOWER_FIGURE_WIDTH_EM * figureFontSize, height - centreY - figureHeight);
    const radius = Math.max(1, Math.floor(Math.min(centreX - margin, centreY - margin - 1, lowerClearance)));
    const hasUpperFigures = Math.hypot(centreX - figureWidth, centreY - figureHeight) >= radius + LABEL_MARGIN / 2;
    return { centreX, centreY, radius, figureFontSize, figureWidth, hasUpperFigures };
}
