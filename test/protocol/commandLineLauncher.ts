import { startCommand } from '../support/commandProcess';
import { encodeWav, writeTemporaryFile } from '../support/wavFiles';
import type { LaunchSender } from './launcher';
import { MASTER_SIGNALS, STEM_LABEL, STEM_SIGNALS } from './programme';

/**
 * Launches the real command line. A remote launch passes `--lan`, so use this only inside a network namespace,
 * of which `remoteHost` is a non-loopback address.
 */
export function createCommandLineLauncher(remoteHost: string): LaunchSender {
    const masterBytes = encodeWav({ signals: MASTER_SIGNALS, seconds: 1, channelMask: 0x3f });
    const stemBytes = encodeWav({ signals: STEM_SIGNALS, seconds: 1 });

    return async ({ isRemote, stateDirectory }) => {
        const args = [writeTemporaryFile(masterBytes), '--stem', `${STEM_LABEL}=${writeTemporaryFile(stemBytes)}`];
        args.push('--loop', '--no-wait', '--port', '0', ...(isRemote ? ['--lan'] : []));
        const command = startCommand('companion/cli/send.ts', args, { XDG_CONFIG_HOME: stateDirectory });
        const [, port] = await command.waitForOutput(/127\.0\.0\.1:(\d+)\n/);

        return {
            address: { host: isRemote ? remoteHost : '127.0.0.1', port: Number(port) },
            async allowWaitingReceiver() {
                await command.waitForOutput(/\[y\/N\]/);
                command.stdin.write('y\n');
            },
            stop: command.stop,
        };
    };
}
