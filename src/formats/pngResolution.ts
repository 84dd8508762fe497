/** 200 dots an inch: the resolution at which a PNG prints at its stated scale. */
export const PNG_PIXELS_PER_METRE = 7874;

/** The CRC-32 of the pHYs chunk below. It depends on `PNG_PIXELS_PER_METRE`. */
const RESOLUTION_CHUNK_CRC = 0x6ed0753e;
const SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields of a chunk. */
const CHUNK_OVERHEAD = 12;
/** iOS states the screen's density in both of these. */
const RESOLUTION_CHUNK_TYPES = ['pHYs', 'eXIf'];

// Binary data is held as a string with one character for each byte, as `atob` returns it.

function encodeUint32(value: number): string {
  return String.fromCharCode(...[24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff));
}

function readUint32(bytes: string, offset: number): number {
  return [0, 1, 2, 3].reduce((value, index) => value * 256 + bytes.charCodeAt(offset + index), 0);
}

function createResolutionChunk(): string {
  const metreUnit = '\x01';
  const data = encodeUint32(PNG_PIXELS_PER_METRE).repeat(2) + metreUnit;
  return `${encodeUint32(data.length)}pHYs${data}${encodeUint32(RESOLUTION_CHUNK_CRC)}`;
}

/** Returns the base64 PNG with our resolution in place of any other, so that it prints to scale. */
export function setPngResolution(base64Png: string): string {
  const bytes = atob(base64Png);
  const parts = [bytes.slice(0, SIGNATURE_LENGTH)];
  for (let start = SIGNATURE_LENGTH; start < bytes.length;) {
    const end = start + CHUNK_OVERHEAD + readUint32(bytes, start);
    const type = bytes.slice(start + 4, start + 8);
    if (!RESOLUTION_CHUNK_TYPES.includes(type)) parts.push(bytes.slice(start, end));
    if (type === 'IHDR') parts.push(createResolutionChunk());
    start = end;
  }
  return btoa(parts.join(''));
}
