// The compiled kernels as a C library. scripts/kernels generates their code and their tables from src/dsp/kernels.
#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <stdint.h>

#ifdef __cplusplus
extern "C" {
#endif

#define KERNEL_MAX_PARAMETERS 16
#define KERNEL_ERROR_CAPACITY 192
#define KERNEL_ARGUMENT_ERROR "an argument is missing or is not a number"
#define KERNEL_ALLOCATION_ERROR "Kernel memory could not be allocated."

/** The kernels' memory and global variables. Use an instance from one thread at a time. */
typedef struct w2c_kernels KernelInstance;

typedef struct {
    const char* name;
    unsigned parameter_count;
    bool has_result;
    double (*invoke)(KernelInstance* instance, const double* arguments);
} KernelFunction;

extern const KernelFunction kernel_functions[];
extern const size_t kernel_function_count;

/** JSON: the `name`, `type`, `byteOffset` and `length` of each exported typed array. */
extern const char kernel_array_table[];

extern const size_t kernel_memory_size;

/** Allocates an instance and runs the kernels' start-up. Returns NULL if the allocation fails. */
KernelInstance* kernel_create_instance(void);
void kernel_destroy_instance(KernelInstance* instance);
uint8_t* kernel_get_memory(KernelInstance* instance);

/** Calls `function`. Returns NULL and sets `result`, or returns the reason for a trap. */
const char* kernel_call(KernelInstance* instance, const KernelFunction* function, const double* arguments, double* result);

void kernel_format_error(const KernelFunction* function, const char* reason, char message[KERNEL_ERROR_CAPACITY]);

#ifdef __cplusplus
}
#endif
