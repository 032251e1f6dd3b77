import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG of a random colour, so that no two photos have the same bytes. */
export function createJpeg({ width = 640, height = 480, orientation = 1 } = {}) {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width, height, channels: 3, background } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

function buildMp4Box(type, contentLength) {
  const box = Buffer.alloc(8 + contentLength);
  box.writeUInt32BE(box.length);
  box.write(type, 4);
  return box;
}

/** The box structure of an MP4, with no playable content. */
export function buildMp4(dataLength = 4096) {
  return Buffer.concat([
    buildMp4Box('ftyp', 16),
    buildMp4Box('mdat', dataLength),
    buildMp4Box('moov', 128),
  ]);
}

export function buildMediaFields(fields = {}) {
  return { id: randomUUID(), kind: 'photo', capturedAt: new Date().toISOString(), ...fields };
}
