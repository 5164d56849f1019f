export interface SenderAddress {
    host: string;
    port: number;
}

export interface SocketHandlers {
    onConnect(): void;
    /** `base64Text` is one chunk of the byte stream, padded on its own. */
    onData(base64Text: string): void;
    /** Called once, for a failed connect, an error or a close by the peer. Not called after `close`. */
    onClose(): void;
}

export interface StreamSocket {
    write(bytes: Uint8Array): void;
    close(): void;
}

/** Opens one TCP connection. No handler is called before this returns. */
export type OpenSocket = (address: SenderAddress, handlers: SocketHandlers) => StreamSocket;
