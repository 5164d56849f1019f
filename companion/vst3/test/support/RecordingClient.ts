import { randomUUID } from 'node:crypto';
import { PCM_STRIDE } from '@/dsp/kernels/limits';
import type { AudioFrame, SourceState } from '@/stream/AudioSource';
import { SenderClient } from '@/stream/SenderClient';
import { countChannels } from '@/stream/session';
import type { SenderAddress } from '@/stream/socket';
import { kernels } from '../../../../test/support/kernels';
import { openNodeSocket } from '../../../../test/support/nodeSocket';
import { waitUntil } from '../../../../test/support/waitUntil';

export interface RecordedFrame extends AudioFrame {
    channels: Float32Array[];
    channelFlags: number[];
}

/** The app's own client, with a copy of everything that it has emitted. */
export class RecordingClient extends SenderClient {
    readonly recordedFrames: RecordedFrame[] = [];
    readonly recordedStates: SourceState[] = [];

    constructor(address: SenderAddress, receiverName = 'Desk iPad', receiverId: string = randomUUID()) {
        super({ kernels, openSocket: openNodeSocket, address, receiver: { id: receiverId, name: receiverName } });
        this.onState((state) => this.recordedStates.push(state));
        this.onFrame((frame) => {
            const channelFlags = [...kernels.channelFlags.subarray(0, countChannels(frame.session.sources))];
            const channels = channelFlags.map((_, index) => kernels.pcm.slice(index * PCM_STRIDE, index * PCM_STRIDE + frame.sampleCount));
            this.recordedFrames.push({ ...frame, channels, channelFlags });
        });
    }

    get latestSession() {
        return this.recordedStates.findLast((state) => state.status === 'live')?.session;
    }

    get lostSampleCount() {
        return this.recordedFrames.reduce((sum, frame) => sum + frame.lostSampleCount, 0);
    }

    get receivedSampleCount() {
        return this.recordedFrames.reduce((sum, frame) => sum + frame.sampleCount, 0);
    }

    waitForState(status: SourceState['status']) {
        return waitUntil(() => this.recordedStates.at(-1)?.status === status);
    }

    /** Returns the session once its sources have exactly `labels`. */
    async waitForSources(...labels: string[]) {
        await waitUntil(() => this.latestSession?.sources.map((source) => source.label).join() === labels.join());
        return this.latestSession!;
    }

    /** Waits for `sampleCount` more samples. */
    waitForSamples(sampleCount: number) {
        const targetCount = this.receivedSampleCount + sampleCount;
        return waitUntil(() => this.receivedSampleCount >= targetCount);
    }
}
