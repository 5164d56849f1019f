import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import type { ModuleSettings } from '@/store/board/types';
import { createReadoutGrid } from './readoutGrid';

describe.each([[220, 100], [354, 170], [230, 600], [760, 130], [1330, 600]])('in %d by %d points', (width, height) => {
    const listCells = (settings: Partial<ModuleSettings>) => {
        return createReadoutGrid({ width, height }, { ...DEFAULT_MODULE_SETTINGS, ...settings }).rows.flat();
    };

    it('keeps the order of the readouts, and ends with true peak', () => {
        const cells = listCells({ readoutOrder: ['lra', 'maxS', 'i', 'm', 'maxM', 's'] });
        expect(cells.map(({ name }) => name)).toEqual(['lra', 'maxS', 'i', 'm', 'maxM', 's', 'truePeak']);
    });

    it('gives a large LRA the size of the integrated readout', () => {
        const fontSizes = Object.fromEntries(listCells({ lraLarge: true }).map(({ name, fontSize }) => [name, fontSize]));
        expect(fontSizes.lra).toBe(fontSizes.i);
        expect(fontSizes.lra).toBeGreaterThan(fontSizes.maxS);
    });

    it('leaves each readout room for "−88.8", which is 2.9 em wide', () => {
        for (const cell of listCells({})) {
            expect(cell.width).toBeGreaterThan(2.9 * cell.fontSize);
        }
    });
});
