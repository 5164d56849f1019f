import { launchStore, MemoryStorage } from '../../../test/support/appStore';
import version1 from './fixtures/version-1.json';

function launchVersion1() {
    return launchStore(new MemoryStorage(Object.entries(version1).map(([key, record]) => [key, JSON.stringify(record)])));
}

describe('storage written in format version 1', () => {
    test('opens with no failure', async () => {
        const app = await launchVersion1();
        expect(app.getState().persistence).toEqual({ loadFailures: [], hasWriteFailed: false });
    });

    test.each(['settings', 'stems', 'loudness', 'board'])('restores the %s slice', async (name) => {
        const app = await launchVersion1();
        expect(app.getState()[name]).toMatchObject(version1[`cupola/primary/${name}`].data);
    });

    test.each(['cupola/primary/layout/reel-3', 'cupola/backup/layout/overview'])('restores every field of %s', async (key) => {
        const app = await launchVersion1();
        expect(app.getState().layouts).toContainEqual(version1[key].data);
    });

    test('gives omitted settings the defaults of version 1', async () => {
        const app = await launchVersion1();
        expect(app.getState().board.modules[0].settings).toMatchObject({
            sourceId: 'master',
            sourceLabel: '',
            label: '',
            colourIdx: 0,
            autoScale: true,
            ballistics: 'iec',
            rmsWindowMs: 300,
            weighting: 'none',
            kSystem: 'off',
            zones: [[-60, 3], [-42, 1], [-30, 0], [-18, 10], [-6, 8]].map(([fromDb, colourIdx]) => ({ fromDb, colourIdx })),
            scaleMinDb: -60,
            scaleMaxDb: 0,
            peakHold: true,
            bridgeSources: 'all',
            strips: [],
            partAlpha: { lines: 1, glyphs: 1, phase: 1 },
            readoutOrder: ['m', 's', 'i', 'maxM', 'maxS', 'lra'],
            lraLarge: false,
            loudnessUnit: 'lufs',
            loudnessScale: 'ebu9',
            radarPeriodS: 60,
            rtaFraction: 3,
            rtaRefDb: -30,
            vectorscopePair: 'front',
            correlationRows: 'pairs',
        });
    });
});
