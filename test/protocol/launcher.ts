import type { SenderAddress } from '@/stream/socket';

export interface LaunchOptions {
    /** Whether receivers must count as being on another machine, so that they need approval. */
    isRemote: boolean;
    /** Where the sender keeps what it remembers between runs. */
    stateDirectory: string;
}

export interface RunningSender {
    address: SenderAddress;
    /** Does what someone at the desk does to allow the one receiver that is waiting. */
    allowWaitingReceiver(): Promise<void> | void;
    /** May be called twice. */
    stop(): Promise<void>;
}

/** Starts a sender that plays the programme of programme.ts, transport rolling, in real time or up to eight times faster. */
export type LaunchSender = (options: LaunchOptions) => Promise<RunningSender>;
