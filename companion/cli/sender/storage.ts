import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Receiver } from '../server/SenderServer';

/** 128 bits of SHA-256, in hexadecimal. */
export function hashText(text: string): string {
    return createHash('sha256').update(text).digest('hex').slice(0, 32);
}

function writePrivateFile(path: string, text: string): void {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(path, text, { mode: 0o600 });
}

function isOwnerRunning(pidPath: string): boolean {
    try {
        // Signal 0 only tests that the process exists.
        return process.kill(parseInt(readFileSync(pidPath, 'utf8'), 10), 0);
    } catch {
        return false;
    }
}

function getDefaultDirectory(): string {
    return join(process.env.XDG_CONFIG_HOME || process.env.APPDATA || join(homedir(), '.config'), 'cupola-send-cli');
}

/** What the command line remembers between runs. Each fact is a file of its own, so concurrent runs cannot undo each other. */
export class SenderStorage {
    private readonly tabletDirectory: string;

    constructor(private readonly directory = getDefaultDirectory()) {
        this.tabletDirectory = join(directory, 'allowed-tablets');
    }

    /** The id is the same for every run under `senderName` on this computer, but differs between runs that overlap. */
    claimSenderId(senderName: string): { senderId: string; release: () => void } {
        const seed = this.getInstallationId();
        for (let index = 0; ; index++) {
            const senderId = hashText(JSON.stringify([seed, senderName, index]));
            const pidPath = join(this.directory, `${senderId}.pid`);
            if (!isOwnerRunning(pidPath)) {
                writePrivateFile(pidPath, String(process.pid));
                return { senderId, release: () => rmSync(pidPath, { force: true }) };
            }
        }
    }

    isTabletAllowed({ id }: Receiver): boolean {
        return existsSync(join(this.tabletDirectory, hashText(id)));
    }

    /** Stores a hash, because the id itself is what proves the approval. */
    allowTablet({ id, name }: Receiver): void {
        writePrivateFile(join(this.tabletDirectory, hashText(id)), name);
    }

    forgetTablets(): void {
        rmSync(this.tabletDirectory, { recursive: true, force: true });
    }

    private getInstallationId(): string {
        const path = join(this.directory, 'installation-id');
        if (!existsSync(path)) {
            writePrivateFile(path, randomUUID());
        }
        return readFileSync(path, 'utf8');
    }
}
