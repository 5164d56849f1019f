import { fork } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { attachRelay } from './relay';
import { browseLanAddresses, loopbackAddresses } from './senderAddresses';
import { SenderList } from './SenderList';

const USAGE = `Usage: npm run dev [-- OPTIONS]

Serves the app to a browser on this machine, with a stand-in sender.

  --no-sender      Start no stand-in sender
  --deny-network   Act as if the local-network permission had been refused
  --port N         The page's port on 127.0.0.1 (default: 5173, or the next free one)
  --lan            Also find and dial senders on other machines`;

function parsePort(text: string): number {
    if (!/^\d+$/.test(text) || Number(text) > 65535) {
        throw new Error(`--port must be a whole number up to 65535, not "${text}".`);
    }
    return Number(text);
}

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: {
            'no-sender': { type: 'boolean', default: false },
            'deny-network': { type: 'boolean', default: false },
            'port': { type: 'string' },
            'lan': { type: 'boolean', default: false },
            'help': { type: 'boolean', default: false },
        },
    });
    if (values.help) {
        console.log(USAGE);
        return;
    }

    const { createServer } = await import('vite');
    const port = values.port === undefined ? undefined : parsePort(values.port);
    const vite = await createServer({
        root: path.join(__dirname, '..'),
        clearScreen: false,
        server: { host: '127.0.0.1', port, strictPort: port !== undefined },
    });
    const { listCandidates, isSenderAddress } = values.lan ? browseLanAddresses() : loopbackAddresses;
    attachRelay(vite.httpServer!, { senderList: new SenderList(listCandidates), isSenderAddress, isNetworkDenied: values['deny-network'] });
    await vite.listen();

    if (!values['no-sender']) {
        // The stand-in exits when this process closes its IPC channel.
        fork(path.join(__dirname, '../../test/stand-in/main.ts'), { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    }
    console.log(`Cupola is running. Open ${vite.resolvedUrls?.local[0]} in Chromium.`);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
