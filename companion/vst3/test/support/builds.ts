import { join, resolve } from 'node:path';

/** A preset of CMakePresets.json. */
export type Build = 'linux' | 'address' | 'thread' | 'windows';

export function getBuildDirectory(build: Build) {
    return resolve(__dirname, '../../build', build);
}

export function getBundlePath(build: Build) {
    return join(getBuildDirectory(build), 'CupolaSend.vst3');
}
