import { openSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { ReadStream } from 'node:tty';
import { sanitizeText } from '../command';

const TERMINAL_DEVICE = process.platform === 'win32' ? '\\\\.\\CONIN$' : '/dev/tty';
const TTY_PROGRESS_INTERVAL_MS = 100;
const LOG_PROGRESS_INTERVAL_MS = 5000;

/** The sender's output: lines, one progress line that they do not collide with, and questions. */
export class Terminal {
    private nextProgressTimeMs = 0;
    private hasKeyboard = false;
    private resolveAnswer?: (answer: string | null) => void;

    /** Starts to read answers. Lines typed while no question is open are discarded, so that they cannot answer a later one. */
    openKeyboard(isStandardInputAudio: boolean): void {
        let input;
        try {
            input = isStandardInputAudio ? new ReadStream(openSync(TERMINAL_DEVICE, 'r+')) : process.stdin;
        } catch {
            // The process has no terminal, which `askQuestion` reports.
            return;
        }
        this.hasKeyboard = true;
        createInterface({ input })
            .on('line', (line) => this.resolveAnswer?.(line))
            .on('close', () => {
                this.hasKeyboard = false;
                this.resolveAnswer?.(null);
            });
    }

    printLine(text: string): void {
        this.clearProgress();
        console.log(sanitizeText(text));
    }

    /** A terminal's progress line is redrawn in place. A log gets a line every few seconds. */
    showProgress(getText: () => string): void {
        const { stdout } = process;
        if (this.resolveAnswer || performance.now() < this.nextProgressTimeMs) {
            return;
        }
        this.nextProgressTimeMs = performance.now() + (stdout.isTTY ? TTY_PROGRESS_INTERVAL_MS : LOG_PROGRESS_INTERVAL_MS);
        this.clearProgress();
        stdout.write(getText() + (stdout.isTTY ? '' : '\n'));
    }

    /** Resolves to the next line typed, or to null if there is no keyboard. One question may be open at a time. */
    async askQuestion(question: string): Promise<string | null> {
        if (!this.hasKeyboard) {
            return null;
        }
        this.printLine(question);
        const answer = await new Promise<string | null>((resolve) => {
            this.resolveAnswer = resolve;
        });
        this.resolveAnswer = undefined;
        return answer;
    }

    private clearProgress(): void {
        if (process.stdout.isTTY) {
            process.stdout.cursorTo(0);
            process.stdout.clearLine(0);
        }
    }
}
