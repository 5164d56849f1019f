import { createConnection, createServer, type Socket } from 'node:net';
import type { SenderAddress } from '@/stream/socket';
import { LOOPBACK_HOST, listenOnFreePort } from '../../companion/cli/server/listen';
import { registerCleanUp } from '../support/cleanUp';

/** What each fault does to the receiver's and the sender's socket, once nothing is forwarded any more. */
const FAULT_ACTIONS = {
    'a clean close': (receiverSocket: Socket, senderSocket: Socket) => [receiverSocket.end(), senderSocket.end()],
    'a reset': (receiverSocket: Socket, senderSocket: Socket) => [receiverSocket.resetAndDestroy(), senderSocket.resetAndDestroy()],
    'a stall': () => [],
    'a close that only the receiver sees': (receiverSocket: Socket) => [receiverSocket.destroy()],
    'a close that only the sender sees': (_: Socket, senderSocket: Socket) => [senderSocket.destroy()],
};

type Fault = keyof typeof FAULT_ACTIONS;

export const FAULTS = Object.keys(FAULT_ACTIONS) as Fault[];

/** A TCP proxy on loopback that breaks a connection at a chosen byte. It is closed when the test ends. */
export class FaultyLink {
    readonly address = { host: LOOPBACK_HOST, port: 0 };
    /** Null once the fault has happened. */
    pendingFault: { fault: Fault; remainingByteCount: number } | null = null;

    private readonly sockets = new Set<Socket>();

    private constructor(private readonly target: SenderAddress) {}

    static async open(target: SenderAddress) {
        const link = new FaultyLink(target);
        const server = createServer({ noDelay: true }, (socket) => link.forwardConnection(socket));
        link.address.port = await listenOnFreePort(server, [0], LOOPBACK_HOST);
        registerCleanUp(() => {
            server.close();
            link.sockets.forEach((socket) => socket.destroy());
        });
        return link;
    }

    /** Lets `byteCount` more bytes through from the sender, and then breaks the connection that carries the next one. */
    scheduleFault(fault: Fault, byteCount: number) {
        this.pendingFault = { fault, remainingByteCount: byteCount };
    }

    private forwardConnection(receiverSocket: Socket) {
        const senderSocket = createConnection({ ...this.target, noDelay: true });
        let isBroken = false;
        for (const [socket, peer] of [[receiverSocket, senderSocket], [senderSocket, receiverSocket]]) {
            this.sockets.add(socket);
            socket.on('error', () => socket.destroy());
            socket.on('close', () => isBroken || peer.end());
        }

        receiverSocket.on('data', (chunk) => isBroken || senderSocket.write(chunk));
        senderSocket.on('data', (chunk) => {
            if (isBroken) {
                return;
            }
            const pending = this.pendingFault;
            receiverSocket.write(chunk.subarray(0, pending?.remainingByteCount));
            if (pending && chunk.length > pending.remainingByteCount) {
                isBroken = true;
                this.pendingFault = null;
                FAULT_ACTIONS[pending.fault](receiverSocket, senderSocket);
            } else if (pending) {
                pending.remainingByteCount -= chunk.length;
            }
        });
    }
}
