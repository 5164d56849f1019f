import { homedir } from 'node:os';
import { resolve } from 'node:path';

/** A fault in the arguments or the input. Its message is written for the user. */
export class UsageError extends Error {}

/** Replaces control and direction-override characters, so that a file's or a tablet's name cannot drive the terminal. */
export function sanitizeText(text: string): string {
    return text.replace(/[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu, '\ufffd');
}

/** Notices go to standard error, so that they never mix with JSON. */
export function printNotice(notice?: string): void {
    if (notice) {
        console.error(sanitizeText(notice));
    }
}

/** npm runs a script in the package's root, and records the directory that the user was in as INIT_CWD. */
export function resolveUserPath(path: string): string {
    // A shell does not always expand the tilde in `Label=~/file.wav`.
    return resolve(process.env.INIT_CWD ?? '', path.replace(/^~(?=[/\\])/, homedir));
}

/** Without `--`, npm keeps a script's options and passes them on only as environment variables, so they would be ignored. */
export function rejectOptionsTakenByNpm(options: object): void {
    // `json` is also a setting of npm itself, which a user may have switched on.
    const takenName = Object.keys(options).find((name) => name !== 'json' && process.env[`npm_config_${name.replaceAll('-', '_')}`]);
    if (takenName) {
        throw new UsageError(`npm took --${takenName} for itself. Put -- before the arguments: npm run ${process.env.npm_lifecycle_event} -- …`);
    }
}

/** Parses the value of the option `name`. */
export function parseIntegerOption(name: string, text: string, minimum: number, maximum: number): number {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    if (!(value >= minimum && value <= maximum)) {
        throw new UsageError(`--${name} must be a whole number from ${minimum} to ${maximum}, not "${text}".`);
    }
    return value;
}

/** A usage, argument or system error is described in one line. Any other is a defect, and keeps its stack. */
function describeError(error: NodeJS.ErrnoException): string | Error {
    if (error.code?.startsWith('ERR_PARSE_ARGS')) {
        // Node's further sentences advise on `--`, which misleads under npm.
        return sanitizeText(`${error.message.split(/\.\s/)[0]}. See --help.`);
    }
    return error instanceof UsageError || error.syscall ? sanitizeText(error.message) : error;
}

export function runCommand(main: () => Promise<void>): void {
    main().catch((error) => {
        console.error(describeError(error));
        process.exit(1);
    });
}
