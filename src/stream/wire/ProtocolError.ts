/** The peer sent something that docs/protocol.md does not allow. The connection cannot be used any further. */
export class ProtocolError extends Error {}
