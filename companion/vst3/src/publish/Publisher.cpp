#include "publish/Publisher.h"

#include "utility/text.h"

namespace cupola {

namespace {

constexpr auto IDLE_THRESHOLD = 500ms;
constexpr int FRAMES_PER_SECOND = 100;

/// An offline bounce can supply audio without end, and the receivers still have to be served.
constexpr auto MAX_ENCODING_TIME = 20ms;

std::vector<std::shared_ptr<Tap>> listStemTaps(const Route& route) {
    std::vector<std::shared_ptr<Tap>> taps;
    std::ranges::transform(std::span(route.tracks).subspan(1), std::back_inserter(taps), &Track::tap);
    return taps;
}

}

Publisher::Publisher(const Route& route, SeatPool& seatPool, Storage& storage)
    : senderId_(storage.getInstallationId() + "-" + route.getLead().source.id),
      route_(route),
      session_(std::make_shared<const Session>(describeSession())),
      aligner_(route.getLead().tap),
      server_(seatPool, storage, session_) {
    aligner_.setStems(listStemTaps(route));
}

bool Publisher::canPublish(const Route& route) const {
    return route.getLead().tap == route_.getLead().tap && route.getLead().source.id == route_.getLead().source.id;
}

void Publisher::setRoute(const Route& route) {
    if (route != route_) {
        route_ = route;
        hasRouteChanged_ = true;
        aligner_.setStems(listStemTaps(route));
    }
}

void Publisher::pollStream() {
    const bool isIdle = detectIdleLead();
    if (isIdle) {
        aligner_.flushUntil(leadEndSequence_);
    }
    const bool isDrained = publishSpans();
    if (isIdle && isDrained) {
        finishFrame();
        publishIdleSession();
    }
    server_.pollReceivers(isIdle);
}

/// Returns false if it ran out of time before it ran out of spans.
bool Publisher::publishSpans() {
    const Clock::time_point deadline = Clock::now() + MAX_ENCODING_TIME;
    while (const std::optional<AlignedSpan> span = aligner_.readSpan()) {
        publishSpan(*span);
        if (Clock::now() > deadline) {
            return false;
        }
    }
    return true;
}

bool Publisher::detectIdleLead() {
    const Clock::time_point now = Clock::now();
    const std::int64_t endSequence = route_.getLead().tap->ring.getEndSequence();
    if (endSequence != leadEndSequence_) {
        leadEndSequence_ = endSequence;
        lastAudioTime_ = now;
    }
    return !lastAudioTime_ || now - *lastAudioTime_ >= IDLE_THRESHOLD;
}

void Publisher::publishSpan(const AlignedSpan& span) {
    const auto& [leadBlock, leadOffset] = span.slices.front();
    if (!route_.getLead().describesBlock(*leadBlock)) {
        return;
    }
    std::vector<std::size_t> trackIndexes;
    std::vector<const float*> channels;
    for (std::size_t index = 0; index < route_.tracks.size(); ++index) {
        const Track& track = route_.tracks[index];
        const auto& [block, offset] = span.slices[index];
        if (!isTrackPresent(index) || (block && !track.describesBlock(*block))) {
            continue;
        }
        trackIndexes.push_back(index);
        for (int channel = 0; channel < std::ssize(track.source.layout.speakers); ++channel) {
            channels.push_back(block && !track.isMuted ? block->getChannel(channel) + offset : nullptr);
        }
    }
    updateSession(trackIndexes, leadBlock->timecode);

    firstSequence_ = firstSequence_.value_or(leadBlock->sequence + leadOffset);
    const FrameStart start{
        .session = session_,
        .sequence = leadBlock->sequence + leadOffset - *firstSequence_,
        .position = leadBlock->position + (leadBlock->isPlaying ? leadOffset : 0),
        .isPlaying = leadBlock->isPlaying,
    };
    if (!frame_ || !frame_->canAppend(start, span.sampleCount)) {
        finishFrame();
        frame_.emplace(start, channels.size());
    }
    frame_->appendSamples(channels, span.sampleCount);
    if (frame_->getSampleCount() >= session_->sampleRate / FRAMES_PER_SECOND) {
        finishFrame();
    }
}

/// Tracks are added, removed and renamed also while the host processes nothing.
void Publisher::publishIdleSession() {
    aligner_.handleIdleLead();
    std::vector<std::size_t> trackIndexes;
    for (std::size_t index = 0; index < route_.tracks.size(); ++index) {
        if (isTrackPresent(index)) {
            trackIndexes.push_back(index);
        }
    }
    updateSession(trackIndexes, hostTimecode_);
}

void Publisher::updateSession(const std::vector<std::size_t>& trackIndexes, const HostTimecode& hostTimecode) {
    if (!hasRouteChanged_ && trackIndexes == trackIndexes_ && hostTimecode == hostTimecode_) {
        return;
    }
    hasRouteChanged_ = false;
    trackIndexes_ = trackIndexes;
    hostTimecode_ = hostTimecode;
    if (Session session = describeSession(); session != *session_) {
        finishFrame();
        session_ = std::make_shared<const Session>(std::move(session));
        server_.setSession(session_);
    }
}

Session Publisher::describeSession() const {
    const Track& lead = route_.getLead();
    const bool isNamedAfterHost = lead.isMaster() && !route_.isSecondMaster && !lead.hostName.empty();

    Session session;
    session.senderId = senderId_;
    session.senderName = truncateUtf8((isNamedAfterHost ? lead.hostName : lead.source.label) + " on " + computerName_, MAX_NAME_LENGTH);
    session.sampleRate = lead.sampleRate;
    session.frameRate = lead.frameRateOverride.value_or(hostTimecode_.frameRate);
    session.startOffset = getStartOffset(lead.offset, hostTimecode_.offsetSubframes, session.frameRate, lead.sampleRate);
    for (const std::size_t index : trackIndexes_) {
        session.sources.push_back(route_.tracks[index].source);
    }
    return session;
}

void Publisher::finishFrame() {
    if (frame_) {
        server_.addFrame(frame_->encodeFrame());
        frame_.reset();
    }
}

}
