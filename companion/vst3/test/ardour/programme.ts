import { DEMO_BLOCK_SAMPLES } from '@/dsp/kernels/demo/constants';
import { PCM_STRIDE } from '@/dsp/kernels/limits';
import { DemoRenderer } from '@/stream/demo/DemoRenderer';
import { DEMO_ROUTING } from '@/stream/demo/routing';
import { kernels } from '../../../../test/support/kernels';
import { encodeWav } from '../../../../test/support/wavFiles';

export const SAMPLE_RATE = 48000;
export const PROGRAMME_SECONDS = 5;
export const PROGRAMME_SAMPLES = PROGRAMME_SECONDS * SAMPLE_RATE;

export interface ProgrammeTrack {
    name: string;
    channels: Float32Array[];
}

/** The opening of the demo. The stems are rounded to 24 bits, so their sum is exact in any order of addition. */
export function renderProgramme() {
    const renderer = new DemoRenderer(kernels, DEMO_ROUTING);
    const [master, ...stems] = renderer.session.sources.map(({ label, speakers, firstChannel }) => (
        { name: label, firstChannel, channels: speakers.map(() => new Float32Array(PROGRAMME_SAMPLES)) }
    ));
    for (let position = 0; position < PROGRAMME_SAMPLES; position += DEMO_BLOCK_SAMPLES) {
        renderer.renderFrame();
        for (const { firstChannel, channels } of stems) {
            channels.forEach((samples, channel) => {
                for (let offset = 0; offset < DEMO_BLOCK_SAMPLES; offset++) {
                    const sample = Math.round(kernels.pcm[(firstChannel + channel) * PCM_STRIDE + offset] * 2 ** 23) / 2 ** 23;
                    samples[position + offset] = sample;
                    master.channels[channel][position + offset] += sample;
                }
            });
        }
    }
    renderer.dispose();
    return { master, stems };
}

export function encodeTrack({ channels }: ProgrammeTrack) {
    const signals = channels.map((samples) => (seconds: number) => samples[Math.round(seconds * SAMPLE_RATE)]);
    return encodeWav({ signals, seconds: PROGRAMME_SECONDS });
}
