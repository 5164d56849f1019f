#pragma once

#include "capture/Block.h"
#include "vst3/abi.h"

namespace cupola {

/// Returns a BlockInfo with the transport and timecode of `context`, brought within the protocol's limits.
/// A null `context` reads as stopped at position 0, at 24 frames a second.
BlockInfo readTransport(const v3_process_context* context);

}
