export { decodeBase64 } from './base64';
export { wireBytes } from './buffers';
export { unpackFrame } from './unpack';
