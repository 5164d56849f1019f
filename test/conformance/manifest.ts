import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import type { Speaker } from '@/stream/formats';

const AUDIO_DIRECTORY = path.resolve(__dirname, '../../../shared/audio');
const MANIFEST_FILE = path.join(AUDIO_DIRECTORY, 'manifest.json');

export const FIGURES_BY_METRIC = { I: 'integrated', LRA: 'lra', maxM: 'maxM', maxS: 'maxS', TP: 'truePeak' } as const;

type Metric = keyof typeof FIGURES_BY_METRIC;

export interface ManifestEntry {
    file: string;
    channels: Speaker[];
    sampleRate: number;
    /** The values that the EBU or the ITU publishes for the file. */
    expected: Array<{ metric: Metric; value: number; tolMinus: number; tolPlus: number }>;
    libebur128: Record<Metric, number>;
    /** libebur128 samples LRA once a second, where EBU Tech 3342 asks for ten times. */
    lraAt10Hz?: { ffmpeg: number };
}

const hasManifest = fs.existsSync(MANIFEST_FILE);

/** The test files may not be redistributed, so their suites are skipped where they are absent. */
export const describeWithFiles = hasManifest ? describe : describe.skip;

function readEntries(): ManifestEntry[] {
    return JSON.parse(fs.readFileSync(MANIFEST_FILE, 'utf8'), (_key, value) => (value === '-inf' ? -Infinity : value)).files;
}

export const MANIFEST_ENTRIES = hasManifest ? readEntries() : [];

/** Runs ffmpeg on a file of the manifest and returns its standard output. */
export function convertFile(file: string, ...outputArguments: string[]) {
    return execFileSync('ffmpeg', ['-v', 'error', '-i', path.join(AUDIO_DIRECTORY, file), ...outputArguments], { maxBuffer: Infinity });
}
