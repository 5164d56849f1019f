export { decodeBase64 } from './base64';
export { wireBytes } from './buffers';
export { packFrame } from './pack';
export { unpackFrame } from './unpack';
