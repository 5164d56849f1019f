import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { interpretedKernels } from '@/dsp/interpretedKernels';
import { DEFAULT_FRAME_RATE, type Session } from '@/stream/session';
import { STANDARD_INPUT_PATH } from './audio/AudioInput';
import { printNotice, runCommand } from './command';
import { advertiseSender } from './sender/advertise';
import { DeskApproval } from './sender/DeskApproval';
import { HELP, parseSendArguments, type SendOptions } from './sender/options';
import { runPlayback } from './sender/playback';
import { Player } from './sender/Player';
import { SenderStorage } from './sender/storage';
import { Terminal } from './sender/Terminal';
import { openTracks, type Track } from './sender/tracks';
import { LOOPBACK_HOST, listenOnFreePort } from './server/listen';
import { SenderServer } from './server/SenderServer';

const SECONDS_PER_WEEK = 7 * 86400;

function createSession(senderId: string, tracks: Track[], options: SendOptions): Session {
    const { sampleRate, frameRate = DEFAULT_FRAME_RATE, startTime = 0 } = tracks[0].input.header;
    return {
        senderId,
        senderName: options.name,
        sampleRate,
        frameRate: options.frameRate ?? frameRate,
        // Keeps a nonsensical start time within the protocol's range.
        startOffset: startTime % (SECONDS_PER_WEEK * sampleRate),
        sources: tracks.map((track) => track.source),
    };
}

function listAddresses(port: number, servesLan: boolean): string {
    const interfaces = servesLan ? Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []) : [];
    const lanHosts = interfaces.filter(({ family, internal }) => family === 'IPv4' && !internal).map(({ address }) => address);
    return [...lanHosts, LOOPBACK_HOST].map((host) => `${host}:${port}`).join(', ');
}

async function sendTracks(options: SendOptions, storage: SenderStorage): Promise<void> {
    const terminal = new Terminal();
    const tracks = await openTracks(options);
    for (const { source, input, notice } of tracks) {
        terminal.printLine(`${source.label}: ${input.name}, ${source.format}, ${input.header.sampleRate} Hz`);
        printNotice(notice);
    }

    const { senderId, release } = storage.claimSenderId(options.name);
    process.on('exit', release);
    const session = createSession(senderId, tracks, options);
    const server = new SenderServer(interpretedKernels, session, new DeskApproval(storage, terminal));
    const port = await listenOnFreePort(server.tcpServer, options.ports, options.servesLan ? undefined : LOOPBACK_HOST);
    terminal.printLine(`Sending on ${listAddresses(port, options.servesLan)}`);

    let stopAdvertising;
    if (options.servesLan) {
        terminal.openKeyboard(options.tracks[0].path === STANDARD_INPUT_PATH);
        stopAdvertising = advertiseSender(server, port);
    } else {
        terminal.printLine('Only this computer can connect. Add --lan to serve tablets.');
    }

    try {
        const playback = runPlayback(new Player(interpretedKernels, session, tracks), server, terminal, options);
        await Promise.race([playback, once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    } finally {
        await stopAdvertising?.();
        await server.close();
    }
    terminal.printLine('Disconnected.');
    // After an interrupt, playback and the keyboard would keep the process alive.
    process.exit();
}

runCommand(async () => {
    const options = parseSendArguments(process.argv.slice(2));
    const storage = new SenderStorage();
    if (options === 'help') {
        console.log(HELP);
    } else if (options === 'forget-tablets') {
        storage.forgetTablets();
        console.log('Every tablet must now be allowed again.');
    } else {
        await sendTracks(options, storage);
    }
});
