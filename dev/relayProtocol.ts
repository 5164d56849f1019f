import type { DiscoveredSender } from '@/stream/discovery';

/** Carries DiscoveryEvents as JSON. */
export const DISCOVERY_PATH = '/relay/discovery';
/** Takes `host` and `port`. Bytes go to the sender as they are and come back as base64 text. */
export const SOCKET_PATH = '/relay/socket';
/** The relay's first message on SOCKET_PATH, sent when TCP has connected. It is not valid base64. */
export const CONNECTED_MESSAGE = '!connected';

export type DiscoveryEvent =
    | { type: 'found' | 'lost'; sender: DiscoveredSender }
    | { type: 'permission'; isGranted: boolean };
