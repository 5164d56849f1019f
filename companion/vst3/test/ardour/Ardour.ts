import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getBundlePath } from '../support/builds';
import { LineProcess } from '../support/LineProcess';
import type { ProgrammeTrack } from './programme';
import { addStemRegions } from './sessionFile';

const LIBRARY_DIRECTORY = '/usr/lib/ardour7';

/** Debian's Ardour 7, headless on its dummy audio backend, with a home directory of its own that has the plug-in installed. */
export class Ardour {
    private readonly home = mkdtempSync(join(tmpdir(), 'cupola-ardour-'));
    private readonly sessionDirectory = join(this.home, 'mix');
    private readonly process: LineProcess;

    constructor() {
        const env = { HOME: this.home, XDG_CONFIG_HOME: this.home, XDG_CACHE_HOME: this.home, LD_LIBRARY_PATH: LIBRARY_DIRECTORY };
        const bundlePath = join(this.home, '.vst3/CupolaSend.vst3');
        // Ardour discards a scan result that is not at least a second newer than the plug-in.
        cpSync(getBundlePath('linux'), bundlePath, { recursive: true, preserveTimestamps: true });
        execFileSync(join(LIBRARY_DIRECTORY, 'ardour-vst3-scanner'), ['-f', bundlePath], { env });
        this.process = new LineProcess('ardour7-lua', [join(__dirname, 'driver.lua')], env, 'reply: ');
    }

    /** Calls a function of driver.lua, and returns its result as text. */
    callFunction(name: string, ...args: Array<string | number>) {
        return this.process.sendLine(`${name}(${args.map((argument) => JSON.stringify(argument)).join()})`);
    }

    /** Creates and opens a session in which a track for each stem feeds the master bus. */
    async createSession(master: ProgrammeTrack, stems: ProgrammeTrack[]) {
        await this.callFunction('create_mix', this.sessionDirectory, master.channels.length);
        for (const { name, channels } of stems) {
            await this.callFunction('add_track', name, channels.length);
        }
        await this.callFunction('save_and_close');
        addStemRegions(this.sessionDirectory, stems);
        await this.openSession();
    }

    openSession() {
        return this.callFunction('load_session', this.sessionDirectory, 'mix');
    }

    async stop() {
        await this.callFunction('close_session');
        await this.process.stop();
        rmSync(this.home, { recursive: true });
    }
}
