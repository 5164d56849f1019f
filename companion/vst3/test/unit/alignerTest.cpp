#include <doctest/doctest.h>

#include "AlignerFixture.h"

namespace cupola::test {

TEST_CASE_FIXTURE(AlignerFixture, "blocks of different sizes are aligned") {
    pushPlaying(*stem, -300, 1000, 37);
    pushPlaying(*master, -300, 1000, 512);
    CHECK(readSpans().aligned == 1300);
}

TEST_CASE_FIXTURE(AlignerFixture, "a stem that is processed after the master is waited for") {
    pushPlaying(*stem, 0, 100);
    pushPlaying(*master, 0, 200);
    CHECK(readSpans().silent == 0);
    pushPlaying(*stem, 100, 200);
    CHECK(readSpans().aligned == 100);
}

TEST_CASE_FIXTURE(AlignerFixture, "a late stem is waited for across a jump backwards") {
    pushPlaying(*stem, 900, 1000);
    pushPlaying(*master, 900, 1000);
    pushPlaying(*master, 0, 100);
    readSpans();
    pushPlaying(*stem, 0, 100);
    CHECK(readSpans().aligned == 100);
}

TEST_CASE_FIXTURE(AlignerFixture, "a stem's first block is waited for when an idle host starts with the master") {
    aligner.handleIdleLead();
    pushPlaying(*master, 0, 100);
    readSpans();
    pushPlaying(*stem, 0, 100);
    CHECK(readSpans().aligned == 100);
}

TEST_CASE_FIXTURE(AlignerFixture, "a stem that is several passes of a loop ahead keeps each pass") {
    for (int pass = 0; pass < 3; ++pass) {
        pushPlaying(*stem, 0, 1000);
    }
    for (int pass = 0; pass < 3; ++pass) {
        pushPlaying(*master, 0, 1000);
        CHECK(readSpans().aligned == 1000);
    }
}

TEST_CASE_FIXTURE(AlignerFixture, "audio prefetched before a locate is skipped") {
    pushPlaying(*stem, 5000, 9000);
    pushPlaying(*master, 5000, 6000);
    pushPlaying(*stem, 0, 3000);
    pushPlaying(*master, 0, 1000);
    CHECK(readSpans().aligned == 2000);
}

TEST_CASE_FIXTURE(AlignerFixture, "a new stem is absent until its first sample") {
    pushPlaying(*stem, 250, 1000);
    pushPlaying(*master, 0, 1000);
    const SampleCounts counts = readSpans();
    CHECK(counts.absent == 250);
    CHECK(counts.aligned == 750);
}

TEST_CASE_FIXTURE(AlignerFixture, "a stem that the host never processes is silent after half a second") {
    pushPlaying(*master, 0, SECOND);
    CHECK(readSpans().silent == SECOND / 2);
}

TEST_CASE_FIXTURE(AlignerFixture, "a suspended stem delays the master for half a second, once") {
    pushPlaying(*stem, 0, 100);
    pushPlaying(*master, 0, 200);
    readSpans();
    pushPlaying(*master, 200, 200 + SECOND / 2);
    CHECK(readSpans().silent == 100 + SECOND / 2);
}

TEST_CASE_FIXTURE(AlignerFixture, "a deactivated stem is absent, not silent") {
    pushPlaying(*stem, 0, 100);
    stem->isActive = false;
    pushPlaying(*master, 0, 300);
    CHECK(readSpans().absent == 200);
}

TEST_CASE_FIXTURE(AlignerFixture, "the master's last block is released when the host goes idle") {
    pushPlaying(*stem, 0, 100);
    pushPlaying(*master, 0, 200);
    aligner.flushUntil(200);
    CHECK(readSpans().silent == 100);
}

TEST_CASE_FIXTURE(AlignerFixture, "audio that overflowed the stem's ring is skipped, not sent as silence") {
    pushPlaying(*stem, 0, 5 * SECOND, 512, 16);
    pushPlaying(*master, 0, 5 * SECOND, 512);
    aligner.flushUntil(5 * SECOND);
    const SampleCounts counts = readSpans();
    CHECK(counts.aligned == BlockRing::SAMPLE_CAPACITY / 16);
    CHECK(counts.silent == 0);
}

TEST_CASE_FIXTURE(AlignerFixture, "alignment resumes after the master's ring overflowed") {
    pushPlaying(*stem, 0, 10 * SECOND, 512);
    pushPlaying(*master, 0, 10 * SECOND, 512, 16);
    readSpans();
    pushPlaying(*stem, 10 * SECOND, 11 * SECOND, 512);
    pushPlaying(*master, 10 * SECOND, 11 * SECOND, 512, 16);
    CHECK(readSpans().aligned == SECOND);
}

TEST_CASE_FIXTURE(AlignerFixture, "with the transport stopped, blocks are aligned by continuous time") {
    pushStopped(*stem, 0, 1000, true);
    pushStopped(*master, 300, 1000, true);
    CHECK(readSpans().aligned == 700);
}

TEST_CASE_FIXTURE(AlignerFixture, "with no clock at all, blocks are paired in order") {
    pushStopped(*stem, 0, 1000, false);
    pushStopped(*master, 0, 1000, false);
    CHECK(readSpans().aligned == 1000);
}

TEST_CASE_FIXTURE(AlignerFixture, "an unpaired stopped block of the master does not discard the playback after it") {
    pushStopped(*master, 0, 100, false);
    pushPlaying(*stem, 0, 1000);
    pushPlaying(*master, 0, 1000);
    pushStopped(*stem, 0, 100, false);
    CHECK(readSpans().aligned == 1000);
}

}
