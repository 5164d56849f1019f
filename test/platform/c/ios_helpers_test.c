// Tests of the portable C in native/ios. The argument names the test to run.
#include <assert.h>
#include <pthread.h>
#include <stdlib.h>
#include <string.h>

#include "frame_ring.h"
#include "srv_record.h"

static FrameRing *create_ring(size_t capacity) {
    return frame_ring_initialise(malloc(frame_ring_get_size(capacity)), capacity);
}

static void ring_deinterleaves_and_scales(void) {
    FrameRing *ring = create_ring(4);
    float left, right;
    frame_ring_write(ring, (int16_t[]){-32768, 16384}, 1);
    frame_ring_read(ring, &left, &right, 1);
    assert(left == -1.0f && right == 0.5f);
}

static void ring_plays_silence_on_underrun(void) {
    FrameRing *ring = create_ring(4);
    float left[2] = {9, 9}, right[2] = {9, 9};
    frame_ring_write(ring, (int16_t[]){1, 1}, 1);
    frame_ring_read(ring, left, right, 2);
    assert(left[1] == 0 && right[1] == 0);
}

static void ring_drops_what_does_not_fit(void) {
    FrameRing *ring = create_ring(2);
    float left[3], right[3];
    assert(frame_ring_write(ring, (int16_t[]){8192, 0, 16384, 0, 24576, 0}, 3) == 2);
    frame_ring_read(ring, left, right, 3);
    assert(left[0] == 0.25f && left[1] == 0.5f && left[2] == 0);
}

enum { SEQUENCE_LENGTH = 30000, SEQUENCE_RING_CAPACITY = 997 };

static void *write_sequence(void *ring) {
    for (int16_t value = 1; value <= SEQUENCE_LENGTH;) {
        if (frame_ring_write(ring, NULL, 0) < SEQUENCE_RING_CAPACITY) {
            frame_ring_write(ring, (int16_t[]){value, -value}, 1);
            value++;
        }
    }
    return NULL;
}

static void ring_keeps_order_across_threads(void) {
    FrameRing *ring = create_ring(SEQUENCE_RING_CAPACITY);
    pthread_t writer;
    pthread_create(&writer, NULL, write_sequence, ring);
    for (int expected = 1; expected <= SEQUENCE_LENGTH;) {
        float left, right;
        frame_ring_read(ring, &left, &right, 1);
        if (left != 0) {
            assert(left == expected / 32768.0f && right == -left);
            expected++;
        }
    }
    pthread_join(writer, NULL);
}

/** Priority 0, weight 0, port 17700, target desk.local. The literal's terminator is the root label. */
static const uint8_t SRV_DATA[] = "\0\0\0\0\x45\x24\4desk\5local";

static void srv_gives_port_and_host(void) {
    SrvRecord record;
    assert(parse_srv_record(SRV_DATA, sizeof(SRV_DATA), &record));
    assert(record.port == 17700 && strcmp(record.host, "desk.local.") == 0);
}

static void srv_rejects_every_truncation(void) {
    SrvRecord record;
    for (size_t length = 0; length < sizeof(SRV_DATA); length++) {
        assert(!parse_srv_record(SRV_DATA, length, &record));
    }
}

static void srv_rejects_an_oversized_name(void) {
    SrvRecord record;
    uint8_t data[401];
    memset(data, 1, sizeof(data));
    data[400] = 0;
    assert(!parse_srv_record(data, sizeof(data), &record));
}

int main(int argument_count, char **arguments) {
#define RUN_IF_NAMED(test) if (strcmp(arguments[1], #test) == 0) { test(); return EXIT_SUCCESS; }
    RUN_IF_NAMED(ring_deinterleaves_and_scales)
    RUN_IF_NAMED(ring_plays_silence_on_underrun)
    RUN_IF_NAMED(ring_drops_what_does_not_fit)
    RUN_IF_NAMED(ring_keeps_order_across_threads)
    RUN_IF_NAMED(srv_gives_port_and_host)
    RUN_IF_NAMED(srv_rejects_every_truncation)
    RUN_IF_NAMED(srv_rejects_an_oversized_name)
    return EXIT_FAILURE;
}
