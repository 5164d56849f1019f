import { setTimeout } from 'node:timers/promises';
import { MAX_RECEIVERS } from '@/stream/wire/constants';
import { formatClockTime, formatTimecode } from '@/utility/timecode';
import { STANDARD_INPUT_PATH } from '../audio/AudioInput';
import { Pacer } from '../Pacer';
import type { SenderServer } from '../server/SenderServer';
import type { OutgoingFrame } from '../wire/encoder';
import type { SendOptions } from './options';
import type { Player } from './Player';
import type { Terminal } from './Terminal';

/** A capture device's clock may run faster than this computer's, and must not build up a backlog in the pipe. */
const PIPE_SPEED = 1.0005;

/** Silence after the end, which lets the meters fall and brings out readings that a nudge is holding. */
const TAIL_SECONDS = 1;

const POLL_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 10000;

function describeProgress({ session, position, startPosition, endPosition }: Player, server: SenderServer): string {
    const formatElapsed = (end: number): string => formatClockTime(Math.round((end - startPosition) / session.sampleRate));
    const elapsed = formatElapsed(position) + (endPosition === Infinity ? '' : ` of ${formatElapsed(endPosition)}`);
    return `${formatTimecode(position, session)}   ${elapsed}   ${server.status.receiverCount} of ${MAX_RECEIVERS} receivers`;
}

async function pollUntil(isDone: () => boolean, timeoutMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < timeoutMs && !isDone(); elapsedMs += POLL_INTERVAL_MS) {
        await setTimeout(POLL_INTERVAL_MS);
    }
}

/** Plays in real time, and resolves once the receivers have the end of the audio. */
export async function runPlayback(player: Player, server: SenderServer, terminal: Terminal, options: SendOptions): Promise<void> {
    if (options.waitsForReceiver) {
        terminal.printLine(`Playback starts when a receiver connects: choose "${options.name}" in Sources.`);
        await pollUntil(() => server.seats.length > 0, Infinity);
    }

    const pacer = new Pacer(options.tracks[0].path === STANDARD_INPUT_PATH ? PIPE_SPEED : 1);
    async function sendFrames(frames: AsyncIterable<OutgoingFrame> | Iterable<OutgoingFrame>): Promise<void> {
        for await (const frame of frames) {
            server.sendFrame(frame);
            terminal.showProgress(() => describeProgress(player, server));
            await pacer.waitForPlayback(frame.sampleCount / frame.session.sampleRate);
        }
    }

    do {
        await sendFrames(player.readFrames());
    } while (options.shouldLoop);

    const endTimecode = formatTimecode(player.position, player.session);
    terminal.printLine(`Finished at ${endTimecode}.${options.shouldHold ? ' Press Ctrl+C to disconnect.' : ''}`);
    await sendFrames(player.readStoppedFrames(options.shouldHold ? Infinity : TAIL_SECONDS));
    await pollUntil(() => server.seats.every((seat) => seat.hasAcknowledgedAllAudio), DRAIN_TIMEOUT_MS);
}
