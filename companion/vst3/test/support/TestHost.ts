import { machine } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDirectory, registerCleanUp } from '../../../../test/support/cleanUp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { STEREO } from './arrangements';
import { getBuildDirectory, getBundlePath, type Build } from './builds';
import { LineProcess } from './LineProcess';
import { NAMESPACE_ADDRESS } from './namespace';

interface HostOptions {
    build?: Build;
    /** The name that the host gives itself. The plug-in trusts the speaker arrangements of the default. */
    hostName?: string;
    stateDirectory?: string;
    env?: Record<string, string>;
}

export interface TrackOptions {
    arrangement?: string;
    sampleRate?: number;
    /** Values by parameter title, as the generic panel shows them. */
    parameters?: Record<string, string>;
    /** IInfoListener attributes. */
    attributes?: Record<string, string | number>;
    /** What `saveState` returned. */
    state?: string;
    /** The channel of the ramp in test/protocol/programme.ts that the track's first channel plays. */
    firstChannel?: number;
    /** Played in a loop on every channel instead of the ramp. Text, so that it can hold NaN and Infinity. */
    repeatedSamples?: string[];
    /** How far ahead of the transport the track is processed. */
    prefetchSampleCount?: number;
    maxBlockSize?: number;
    isDoublePrecision?: boolean;
}

interface Transport {
    /** A multiple of real time. At 0, the initial value, only `renderOffline` processes audio. */
    speed?: number;
    isPlaying?: boolean;
    position?: number;
    blockSize?: number;
    framesPerSecond?: number;
    frameRateFlags?: number;
    offsetSubframes?: number;
}

/** Drives host/main.cpp. Tracks are known by the name that they were added with. The host is stopped when the test ends. */
export class TestHost {
    private readonly process: LineProcess;

    constructor({ build = 'linux', hostName = 'Nuendo', stateDirectory = createTemporaryDirectory(), env }: HostOptions = {}) {
        const modulePath = join(getBundlePath(build), `Contents/${machine()}-linux/CupolaSend.so`);
        const hostPath = join(getBuildDirectory(build), 'test/test-host');
        this.process = new LineProcess(hostPath, [modulePath, hostName], { XDG_CONFIG_HOME: stateDirectory, ...env });
        registerCleanUp(() => this.stop());
    }

    async runCommand(type: string, fields: object = {}) {
        return JSON.parse(await this.process.sendLine(JSON.stringify({ type, ...fields })));
    }

    addTrack(name: string, options: TrackOptions = {}) {
        const attributes = { 'channel name': name, ...options.attributes };
        return this.runCommand('addTrack', { key: name, arrangement: STEREO, parameters: {}, ...options, attributes });
    }

    /** Adds the track "Master", which the host marks as its master bus. */
    addMaster(options: TrackOptions = {}) {
        return this.addTrack('Master', { ...options, attributes: { 'channel index namespace': 'Master' } });
    }

    setTransport(transport: Transport) {
        return this.runCommand('setTransport', transport);
    }

    setParameter(name: string, title: string, text: string) {
        return this.runCommand('setParameter', { key: name, title, text });
    }

    getParameter(name: string, title: string): Promise<{ text: string; plainValue: number }> {
        return this.runCommand('getParameter', { key: name, title });
    }

    /** Returns the track's Status text once it matches `pattern`. */
    async waitForStatus(name: string, pattern: RegExp) {
        let text = '';
        await waitUntil(async () => {
            ({ text } = await this.getParameter(name, 'Status'));
            return pattern.test(text);
        });
        return text;
    }

    /** Returns the address of the sender that the track leads. */
    async waitForAddress(name = 'Master', { isRemote = false } = {}) {
        const [, port] = /port (\d+)/.exec(await this.waitForStatus(name, /port \d+/))!;
        return { host: isRemote ? NAMESPACE_ADDRESS : '127.0.0.1', port: Number(port) };
    }

    /** Ends the host as a crash does, with no clean-up. */
    kill() {
        return this.process.kill();
    }

    /** Unloads the plug-in, and resolves to what was written to standard error. */
    stop() {
        return this.process.stop();
    }
}
