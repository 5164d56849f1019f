// The numbers of docs/protocol.md.
import { MAX_PACKED_BYTES } from '@/dsp/kernels/wire/constants';

export const PROTOCOL_VERSION = 1;
export const MAX_RECEIVERS = 4;

export const DEFAULT_PORT = 17700;
export const LOCAL_PORTS = Array.from({ length: 8 }, (_, index) => DEFAULT_PORT + index);

export const HEARTBEAT_INTERVAL_MS = 500;

/** ASCII `CUP` as a little-endian integer. */
export const MAGIC = 0x505543;
export const HEADER_BYTES = 8;
export const CONTROL_KIND = 1;
export const AUDIO_KIND = 2;

/** Byte offsets in an audio payload. */
export const AUDIO_OFFSETS = { sequence: 0, position: 8, sampleCount: 16, channelCount: 18, transport: 20, channels: 24 } as const;
export const TRANSPORT_PLAYING = 1;

export const MIN_SAMPLE_RATE = 44100;
export const MAX_SAMPLE_RATE = 192000;
export const MAX_POSITION = 2 ** 40;
export const MAX_ID_LENGTH = 64;
export const MAX_NAME_LENGTH = 255;

/** The largest payload in bytes, by message kind. A kind that is not listed may not be sent. */
export type PayloadLimits = Partial<Record<number, number>>;

export const SENDER_PAYLOAD_LIMITS: PayloadLimits = { [CONTROL_KIND]: 262144, [AUDIO_KIND]: AUDIO_OFFSETS.channels + MAX_PACKED_BYTES };
export const RECEIVER_PAYLOAD_LIMITS: PayloadLimits = { [CONTROL_KIND]: 4096 };
