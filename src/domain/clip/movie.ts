import { createFile, type ISOFile, MP4BoxBuffer } from 'mp4box';
import { createDataView, listNestedBoxes } from './boxes';

/** mp4box requires an `ftyp` box, and QuickTime files can lack one. Its brand is irrelevant here. */
const FILE_TYPE_BOX = '\0\0\0\x10ftypisom\0\0\0\0';
/** Over an hour at 240 fps. mp4box allocates an object per declared sample. */
const MAX_SAMPLE_COUNT = 1_000_000;
/** The offset of the sample or entry count in the payload of each table box. */
const COUNT_OFFSETS: Record<string, number> = {
  stsz: 8,
  stz2: 8,
  trun: 4,
  stts: 4,
  ctts: 4,
  stsc: 4,
  stss: 4,
  stco: 4,
  co64: 4,
};

function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** The type of a box that every reader skips. */
export const FREE_BOX_TYPE = encodeLatin1('free');

/**
 * Returns a copy of `bytes` in which metadata boxes are retyped as `free`. mp4box decodes their text
 * with `TextDecoder`, which React Native does not provide, and rejects QuickTime's "©" box types.
 */
function prepareBox(bytes: Uint8Array): Uint8Array {
  const preparedBytes = new Uint8Array(bytes);
  for (const { type, start, payloadStart } of listNestedBoxes(bytes)) {
    if (type === 'meta' || type === 'udta') {
      preparedBytes.set(FREE_BOX_TYPE, start + 4);
    } else if (type in COUNT_OFFSETS) {
      const count = createDataView(bytes).getUint32(payloadStart + COUNT_OFFSETS[type]);
      if (count > MAX_SAMPLE_COUNT) {
        throw new RangeError(
          `${type} count must be at most ${MAX_SAMPLE_COUNT}, received ${count}`,
        );
      }
    }
  }
  return preparedBytes;
}

/** Parses a `moov` box and any `moof` boxes after it. Throws if they are malformed. */
export function parseMovie(boxes: readonly Uint8Array[]): ISOFile {
  const file = createFile();
  let offset = 0;
  for (const bytes of [encodeLatin1(FILE_TYPE_BOX), ...boxes.map(prepareBox)]) {
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.buffer, offset));
    offset += bytes.length;
  }
  return file;
}
