#include "settings/layouts.h"

#include <array>
#include <iterator>
#include <map>
#include <sstream>

namespace cupola {

namespace {

constexpr Arrangement BITS_MONO = 1 << 19;
constexpr Arrangement BITS_STEREO = 0b11;
constexpr Arrangement BITS_CENTRE = 1 << 2;
constexpr Arrangement BITS_LFE = 1 << 3;
constexpr Arrangement BITS_SURROUND = 0b11 << 4;
constexpr Arrangement BITS_INNER_FRONT = 0b11 << 6;
constexpr Arrangement BITS_SIDE = 0b11 << 9;
constexpr Arrangement BITS_TOP_FRONT = 0b101 << 12;
constexpr Arrangement BITS_TOP_REAR = 0b101 << 15;
constexpr Arrangement BITS_TOP_SIDE = 0b11 << 24;
constexpr Arrangement BITS_WIDE = Arrangement{0b11} << 59;
constexpr Arrangement BITS_5_1 = BITS_STEREO | BITS_CENTRE | BITS_LFE | BITS_SURROUND;
constexpr Arrangement BITS_7_1 = BITS_5_1 | BITS_SIDE;
constexpr Arrangement BITS_7_1_4 = BITS_7_1 | BITS_TOP_FRONT | BITS_TOP_REAR;

/// Hosts whose buses have a speaker layout. The others derive an arrangement from the channel count alone.
constexpr std::array HOSTS_WITH_SPEAKER_LAYOUTS{"Cubase", "Nuendo", "WaveLab", "Studio One"};

Layout createLayout(const char* format, const char* speakerList) {
    std::istringstream speakers(speakerList);
    return {format, {std::istream_iterator<std::string>(speakers), std::istream_iterator<std::string>()}};
}

// VST3's "surround" pair is the rear pair once there are sides, and its inner front pair is the wides of a 9.1 bed.
const std::map<Arrangement, Layout>& getLayoutsByArrangement() {
    static const std::map<Arrangement, Layout> layouts{
        {BITS_MONO, createLayout("mono", "M")},
        {BITS_CENTRE, createLayout("mono", "M")},
        {BITS_STEREO, createLayout("stereo", "L R")},
        {BITS_STEREO | BITS_CENTRE, createLayout("LCR", "L R C")},
        {BITS_STEREO | BITS_SURROUND, createLayout("quad", "L R Ls Rs")},
        {BITS_5_1, createLayout("5.1", "L R C LFE Ls Rs")},
        {BITS_5_1 | BITS_TOP_FRONT, createLayout("5.1.2", "L R C LFE Ls Rs Ltf Rtf")},
        {BITS_5_1 | BITS_TOP_SIDE, createLayout("5.1.2", "L R C LFE Ls Rs Ltm Rtm")},
        {BITS_5_1 | BITS_TOP_FRONT | BITS_TOP_REAR, createLayout("5.1.4", "L R C LFE Ls Rs Ltf Rtf Ltr Rtr")},
        {BITS_7_1, createLayout("7.1", "L R C LFE Lrs Rrs Lss Rss")},
        {BITS_7_1 | BITS_TOP_FRONT, createLayout("7.1.2", "L R C LFE Lrs Rrs Lss Rss Ltf Rtf")},
        {BITS_7_1 | BITS_TOP_SIDE, createLayout("7.1.2", "L R C LFE Lrs Rrs Lss Rss Ltm Rtm")},
        {BITS_7_1_4, createLayout("7.1.4", "L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr")},
        {BITS_7_1_4 | BITS_WIDE, createLayout("9.1.4", "L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr Lw Rw")},
        {BITS_7_1_4 | BITS_INNER_FRONT, createLayout("9.1.4", "L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr")},
        {BITS_7_1_4 | BITS_TOP_SIDE | BITS_WIDE, createLayout("9.1.6", "L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm Lw Rw")},
        {BITS_7_1_4 | BITS_TOP_SIDE | BITS_INNER_FRONT, createLayout("9.1.6", "L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm")},
    };
    return layouts;
}

bool hasSpeakerLayouts(std::string_view hostName) {
    return std::ranges::any_of(HOSTS_WITH_SPEAKER_LAYOUTS, [&](const char* name) { return hostName.find(name) != hostName.npos; });
}

}

// Saved sessions hold the name, and some hosts also the index: append only, and never rename.
const std::vector<FormatChoice>& getFormatChoices() {
    static const std::vector<FormatChoice> choices{
        {"Auto", std::nullopt},
        {"Mono", createLayout("mono", "M")},
        {"Stereo", createLayout("stereo", "L R")},
        {"LCR", createLayout("LCR", "L R C")},
        {"LCR film", createLayout("LCR", "L C R")},
        {"Quad", createLayout("quad", "L R Ls Rs")},
        {"5.1", createLayout("5.1", "L R C LFE Ls Rs")},
        {"5.1 film", createLayout("5.1", "L C R Ls Rs LFE")},
        {"5.1.2", createLayout("5.1.2", "L R C LFE Ls Rs Ltm Rtm")},
        {"5.1.2 film", createLayout("5.1.2", "L C R Ls Rs LFE Ltm Rtm")},
        {"5.1.4", createLayout("5.1.4", "L R C LFE Ls Rs Ltf Rtf Ltr Rtr")},
        {"5.1.4 film", createLayout("5.1.4", "L C R Ls Rs LFE Ltf Rtf Ltr Rtr")},
        {"7.1 sides first", createLayout("7.1", "L R C LFE Lss Rss Lrs Rrs")},
        {"7.1 rears first", createLayout("7.1", "L R C LFE Lrs Rrs Lss Rss")},
        {"7.1 film", createLayout("7.1", "L C R Lss Rss Lrs Rrs LFE")},
        {"7.1.2 sides first", createLayout("7.1.2", "L R C LFE Lss Rss Lrs Rrs Ltm Rtm")},
        {"7.1.2 rears first", createLayout("7.1.2", "L R C LFE Lrs Rrs Lss Rss Ltm Rtm")},
        {"7.1.2 film", createLayout("7.1.2", "L C R Lss Rss Lrs Rrs LFE Ltm Rtm")},
        {"7.1.4 sides first", createLayout("7.1.4", "L R C LFE Lss Rss Lrs Rrs Ltf Rtf Ltr Rtr")},
        {"7.1.4 rears first", createLayout("7.1.4", "L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr")},
        {"7.1.4 film", createLayout("7.1.4", "L C R Lss Rss Lrs Rrs LFE Ltf Rtf Ltr Rtr")},
        {"9.1.4 sides first", createLayout("9.1.4", "L R C LFE Lss Rss Lrs Rrs Lw Rw Ltf Rtf Ltr Rtr")},
        {"9.1.4 rears first", createLayout("9.1.4", "L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr")},
        {"9.1.4 film", createLayout("9.1.4", "L C R Lw Rw Lss Rss Lrs Rrs LFE Ltf Rtf Ltr Rtr")},
        {"9.1.6 sides first", createLayout("9.1.6", "L R C LFE Lss Rss Lrs Rrs Lw Rw Ltf Rtf Ltm Rtm Ltr Rtr")},
        {"9.1.6 rears first", createLayout("9.1.6", "L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm")},
        {"9.1.6 film", createLayout("9.1.6", "L C R Lw Rw Lss Rss Lrs Rrs LFE Ltf Rtf Ltm Rtm Ltr Rtr")},
    };
    return choices;
}

std::optional<Layout> findHostLayout(std::string_view hostName, Arrangement arrangement) {
    const auto& layouts = getLayoutsByArrangement();
    const auto entry = layouts.find(arrangement);
    if (entry == layouts.end() || (entry->second.speakers.size() > 2 && !hasSpeakerLayouts(hostName))) {
        return std::nullopt;
    }
    return entry->second;
}

}
