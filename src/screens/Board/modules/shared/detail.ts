import type { Detail } from '../types';

const REDUCED_BELOW_WIDTH = 240;
const MINIMAL_BELOW_WIDTH = 160;

export function getDetail(moduleWidth: number, autoScale: boolean): Detail {
    if (!autoScale || moduleWidth >= REDUCED_BELOW_WIDTH) {
        return 'full';
    }
    return moduleWidth >= MINIMAL_BELOW_WIDTH ? 'reduced' : 'minimal';
}

/** The ticks that get a label at `detail`: all, every other one, or none. */
export function selectLabelledTicks<Tick>(ticks: readonly Tick[], detail: Detail): readonly Tick[] {
    if (detail === 'minimal') {
        return [];
    }
    return detail === 'full' ? ticks : ticks.filter((_tick, index) => index % 2 === 0);
}
