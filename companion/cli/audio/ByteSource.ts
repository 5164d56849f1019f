import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { UsageError } from '../command';

const FILE_BLOCK_BYTES = 512 * 1024;

/** Returns the bytes that start at `offset`: as many as is convenient, and none at the end. */
type ReadBlock = (offset: number) => Promise<Buffer>;

/** Reads a file or a pipe through a sliding buffer, so that memory does not grow with its length. */
export class ByteSource {
    private buffer = Buffer.alloc(0);
    private bufferOffset = 0;

    /** `size` is Infinity for a pipe, whose reads must not go backwards. */
    constructor(readonly size: number, private readonly readBlock: ReadBlock, readonly close: () => void) {}

    get isSeekable(): boolean {
        return this.size !== Infinity;
    }

    private get bufferEnd(): number {
        return this.bufferOffset + this.buffer.length;
    }

    /** Returns fewer than `length` bytes only at the end of the input. */
    async read(offset: number, length: number): Promise<Buffer> {
        if (this.isSeekable && (offset < this.bufferOffset || offset > this.bufferEnd)) {
            this.buffer = Buffer.alloc(0);
            this.bufferOffset = offset;
        }
        while (this.bufferEnd < Math.min(offset + length, this.size)) {
            const block = await this.readBlock(this.bufferEnd);
            if (block.length === 0) {
                break;
            }
            const retained = this.buffer.subarray(offset - this.bufferOffset);
            this.bufferOffset = this.bufferEnd - retained.length;
            this.buffer = Buffer.concat([retained, block]);
        }
        return this.buffer.subarray(offset - this.bufferOffset, offset - this.bufferOffset + length);
    }
}

export function createPipeSource(stream: Readable): ByteSource {
    const chunks = stream[Symbol.asyncIterator]();
    return new ByteSource(Infinity, async () => (await chunks.next()).value ?? Buffer.alloc(0), () => stream.destroy());
}

export async function openFileSource(path: string): Promise<ByteSource> {
    const file = await open(path).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new UsageError(`There is no such file (${path}).`) : error;
    });
    const stats = await file.stat();
    if (stats.isDirectory()) {
        await file.close();
        throw new UsageError('It is a directory, not a file.');
    }
    if (!stats.isFile()) {
        return createPipeSource(file.createReadStream());
    }

    const block = Buffer.allocUnsafe(FILE_BLOCK_BYTES);
    const readBlock: ReadBlock = async (position) => block.subarray(0, (await file.read({ buffer: block, position })).bytesRead);
    return new ByteSource(stats.size, readBlock, () => file.close());
}
