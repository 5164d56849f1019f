import path from 'node:path';
import { formatLevel } from '@/utility/formatNumber';
import { describeWithFiles, MANIFEST_ENTRIES } from '../conformance/manifest';
import { startCommand } from '../support/commandProcess';
import { createTone } from '../support/signals';
import { encodeWav, writeTemporaryFile } from '../support/wavFiles';
import { fixture, retryAssertion } from './support';
import { openBoard } from './support/bridge';

async function expectPanelAfterSending(file, expectedIntegrated) {
    const command = startCommand('companion/cli/send.ts', [file, '--port', '0', '--hold']);
    const [, port] = await command.waitForOutput(/127\.0\.0\.1:(\d+)\n/);
    fixture.addSender({ host: '127.0.0.1', port: Number(port) });
    const page = await openBoard([{ type: 'loudness', x: 0, y: 0, w: 12, h: 12 }]);

    await page.getByText(/stopped/i).waitFor();
    await retryAssertion(async () => expect(await page.getByTestId('readout-i').inputValue()).toBe(expectedIntegrated));
}

test('a file played with the send command shows its loudness on the panel', async () => {
    const tone = createTone(1000, -23);
    await expectPanelAfterSending(writeTemporaryFile(encodeWav({ signals: [tone, tone], seconds: 1 })), '−23.0');
});

describeWithFiles('with the public test files', () => {
    test('recorded dialogue shows the manifest\'s loudness on the panel', async () => {
        const { file, libebur128 } = MANIFEST_ENTRIES.find((entry) => entry.file === 'real/dialogue-stereo.wav');
        await expectPanelAfterSending(path.resolve('../shared/audio', file), formatLevel(libebur128.I));
    });
});
