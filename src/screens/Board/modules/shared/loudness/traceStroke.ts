/**
 * The outline of a loudness history. The round caps give a trace of one point an area: iOS paints a gradient stroke by
 * clipping to its outline, and ignores an empty clip, so that the gradient would fill the whole Svg.
 */
export const TRACE_STROKE = { strokeWidth: 1.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
