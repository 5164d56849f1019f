// The runtime that wasm2c's output expects, reduced to one memory of fixed size and no function tables.
#pragma once

#include <math.h>
#include <stdbool.h>
#include <stdint.h>
#include <string.h>

#define LIKELY(condition) __builtin_expect(!!(condition), 1)
#define UNLIKELY(condition) __builtin_expect(!!(condition), 0)
#define wasm_rt_memcpy __builtin_memcpy
#define wasm_rt_is_initialized() true

// Traps

#define WASM_RT_TRAP_OOB "memory access out of bounds"
#define WASM_RT_TRAP_DIV_BY_ZERO "integer division by zero"
#define WASM_RT_TRAP_INT_OVERFLOW "integer overflow"
#define WASM_RT_TRAP_UNREACHABLE "unreachable code was reached"

__attribute__((noreturn, cold)) void wasm_rt_trap(const char* reason);

// Memory

/** The bytes are part of the instance and their count is a constant, so a store forces no reload of the base or the size. */
typedef struct {
    uint64_t pages;
    uint64_t size;
    uint8_t data[KERNEL_MEMORY_BYTES];
} wasm_rt_memory_t;

static inline void wasm_rt_allocate_memory(wasm_rt_memory_t* memory, uint64_t min_pages, uint64_t max_pages, bool is_64, uint32_t page_size) {
    memory->pages = KERNEL_MEMORY_BYTES / page_size;
    memory->size = KERNEL_MEMORY_BYTES;
}

static inline uint32_t wasm_rt_grow_memory(wasm_rt_memory_t* memory, uint64_t page_count) {
    wasm_rt_trap("memory was allocated after start-up");
}

static inline void wasm_rt_free_memory(wasm_rt_memory_t* memory) {}

// These replace wasm2c's own definitions (see REPLACED_DEFINITIONS in scripts/kernels/generate-c.js), which spend
// branches on WebAssembly's rules for NaN payloads and for loads whose result is unused.

#define MEMCHECK_DEFAULT32(memory, address, type)                   \
    if (UNLIKELY((address) > KERNEL_MEMORY_BYTES - sizeof(type))) { \
        wasm_rt_trap(WASM_RT_TRAP_OOB);                             \
    }
#define FORCE_READ_INT(value)
#define FORCE_READ_FLOAT(value)
#define wasm_quiet(value) (value)
#define wasm_quietf(value) (value)
#define wasm_floor floor
#define wasm_ceil ceil
#define wasm_trunc trunc
#define wasm_fabs fabs
#define wasm_sqrt sqrt
#define I32_TRUNC_SAT_S_F64(value) \
    (uint32_t)(LIKELY(fabs(value) < 0x1p31) ? (int32_t)(value) : isnan(value) ? 0 : (value) < 0 ? INT32_MIN : INT32_MAX)

// Unlike Math.min and Math.max, these do not propagate NaN and do not order -0 below +0.
#define FMIN(left, right) ((left) < (right) ? (left) : (right))
#define FMAX(left, right) ((left) > (right) ? (left) : (right))

/** Converts a JavaScript argument for an i32 parameter: truncates, wraps at 32 bits, and gives 0 for NaN and infinities. */
static inline uint32_t kernel_to_i32(double value) {
    return fabs(value) < 0x1p63 ? (uint32_t)(int64_t)value : 0;
}

// Types named by helpers that wasm2c always emits and that the kernels never call.

typedef enum { WASM_RT_I32, WASM_RT_I64, WASM_RT_F32, WASM_RT_F64 } wasm_rt_type_t;
typedef const char* wasm_rt_func_type_t;
typedef void (*wasm_rt_function_ptr_t)(void);
typedef void* wasm_rt_tailcallee_t;
typedef void* wasm_rt_externref_t;

typedef struct {
    wasm_rt_func_type_t func_type;
    wasm_rt_function_ptr_t func;
    wasm_rt_tailcallee_t func_tailcallee;
    void* module_instance;
} wasm_rt_funcref_t;

typedef struct {
    wasm_rt_funcref_t* data;
    uint32_t size;
} wasm_rt_funcref_table_t;

typedef struct {
    wasm_rt_externref_t* data;
    uint32_t size;
} wasm_rt_externref_table_t;

#define wasm_rt_funcref_null_value ((wasm_rt_funcref_t){0})
#define wasm_rt_externref_null_value NULL
