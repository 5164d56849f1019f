/** Closing a WebSocket that is still connecting logs a warning, so that case waits for it to open. */
export function closeWithoutEvents(socket: WebSocket): void {
    socket.onmessage = null;
    socket.onclose = null;
    socket.onopen = () => socket.close();
    if (socket.readyState === WebSocket.OPEN) {
        socket.close();
    }
}
