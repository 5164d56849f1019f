import type { Kernels } from '@/dsp/kernelInterface';
import { DemoRenderer } from '@/stream/demo/DemoRenderer';
import type { DemoRouting } from '@/stream/demo/routing';

const SIX_STEM_ROUTING: DemoRouting = {
    stems: [
        { id: 'stem-1', label: 'Dialogue', format: '7.1.4', colour: '#f2b84b', group: 'Dialogue' },
        { id: 'stem-2', label: 'Music', format: '7.1.4', colour: '#a78bfa', group: 'Music' },
        { id: 'stem-3', label: 'Effects', format: '7.1.4', colour: '#f4728f', group: 'Effects' },
        { id: 'stem-4', label: 'Ambience', format: '7.1.4', colour: '#4cc9a0', group: 'Effects' },
        { id: 'stem-5', label: 'Drums', format: '7.1.4', colour: '#5aa9f7', group: 'Music' },
        { id: 'stem-6', label: 'Foley', format: '7.1.4', colour: '#f58f4c', group: 'Effects' },
    ],
    stemIndexes: { dialogue: 0, music: 1, effects: 2, ambience: 3, drums: 4, foley: 5 },
};

/** The demo's score as a 7.1.4 master and six 7.1.4 stems: 84 channels at 48 kHz. Call `dispose` when done. */
export function createSixStemProgramme(kernels: Kernels): DemoRenderer {
    return new DemoRenderer(kernels, SIX_STEM_ROUTING);
}
