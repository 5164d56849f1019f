import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A child process that answers each line of input with a line of output, and exits at the end of its input. */
export class LineProcess {
    private readonly child: ChildProcessWithoutNullStreams;
    private readonly lines: AsyncIterator<string>;
    private readonly closed: Promise<unknown[]>;
    private log = '';

    /** Output lines that do not start with `replyPrefix` are only logged. */
    constructor(private readonly file: string, args: string[], env: Record<string, string>, private readonly replyPrefix = '') {
        this.child = spawn(file, args, { env: { ...process.env, AVAHI_COMPAT_NOWARN: '1', ...env } });
        this.closed = once(this.child, 'close');
        this.lines = createInterface(this.child.stdout)[Symbol.asyncIterator]();
        this.child.stderr.on('data', (chunk) => this.appendToLog(chunk));
        this.child.stdin.on('error', (error) => this.appendToLog(`${error}\n`));
    }

    async sendLine(request: string) {
        this.child.stdin.write(`${request}\n`);
        for (let line = await this.lines.next(); !line.done; line = await this.lines.next()) {
            if (line.value.startsWith(this.replyPrefix)) {
                return line.value.slice(this.replyPrefix.length);
            }
            this.appendToLog(line.value && `${line.value}\n`);
        }
        await this.closed;
        throw new Error(`${this.file} exited without answering ${request}:\n${this.log}`);
    }

    async kill() {
        this.child.kill('SIGKILL');
        await this.closed;
    }

    /** Resolves to the log. Rejects unless the process exits with status 0, or `kill` ended it. */
    async stop() {
        this.child.stdin.end();
        const [exitCode, signal] = await this.closed;
        if (exitCode !== 0 && !this.child.killed) {
            throw new Error(`${this.file} exited with ${exitCode ?? signal}:\n${this.log}`);
        }
        return this.log;
    }

    private appendToLog(text: string) {
        this.log += text;
    }
}
