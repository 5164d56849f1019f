export const MAX_SOURCES: i32 = 64;
export const MAX_CHANNELS: i32 = 256;
export const MAX_SOURCE_CHANNELS: i32 = 16;
export const MAX_FRAME_SAMPLES: i32 = 2048;

/** Pools are sized for this many full sessions at once. */
export const MAX_ENGINES: i32 = 2;

/** Distance between channels in `pcm`. The padding keeps channels out of each other's cache sets. */
export const PCM_STRIDE: i32 = MAX_FRAME_SAMPLES + 16;

/** Bit of `channelFlags`: every sample of the channel in this frame is zero. */
export const CHANNEL_SILENT: i32 = 1;
/** Bit of `channelFlags`: the sender saturated at least one sample of the channel in this frame. */
export const CHANNEL_CLIPPED: i32 = 2;
