import type { ByteSource } from './schemas';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** A fragmented 240 fps clip of 60 s with one fragment per frame has 28,800 top-level boxes. */
const MAX_TOP_LEVEL_BOX_COUNT = 40_000;

/** The position of an MP4 or QuickTime box in a file or in a buffer. `end` is exclusive. */
export interface BoxRange {
  type: string;
  start: number;
  payloadStart: number;
  end: number;
}

export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getPayload(bytes: Uint8Array, box: BoxRange): Uint8Array {
  return bytes.subarray(box.payloadStart, box.end);
}

/** Returns null if `header` is no box header. Size 1 announces a 64-bit size, and 0 means "the rest". */
function parseBoxHeader(header: Uint8Array, start: number, parentEnd: number): BoxRange | null {
  if (header.length < HEADER_BYTES) {
    return null;
  }
  const view = createDataView(header);
  const declaredSize = view.getUint32(0);
  const isLarge = declaredSize === 1 && header.length >= LARGE_HEADER_BYTES;
  const size = isLarge
    ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
    : declaredSize || parentEnd - start;
  const payloadStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  return start + size < payloadStart
    ? null
    : { type: decodeLatin1(header.subarray(4, 8)), start, payloadStart, end: start + size };
}

/** Reads only headers. In a truncated file, the last box ends after `source.byteCount`. */
export async function listTopLevelBoxes(source: ByteSource): Promise<BoxRange[]> {
  const boxes: BoxRange[] = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= source.byteCount && boxes.length < MAX_TOP_LEVEL_BOX_COUNT) {
    const length = Math.min(LARGE_HEADER_BYTES, source.byteCount - offset);
    const box = parseBoxHeader(await source.readRange(offset, length), offset, source.byteCount);
    if (!box || !/^[ -~]{4}$/.test(box.type)) {
      break;
    }
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Returns a copy of the box, with its header, that the caller may modify. */
export async function readBox(source: ByteSource, box: BoxRange): Promise<Uint8Array> {
  return new Uint8Array(await source.readRange(box.start, box.end - box.start));
}

/** Lists the children of `parent`, or the outermost boxes of `bytes` without one. */
export function listChildBoxes(bytes: Uint8Array, parent?: BoxRange): BoxRange[] {
  const end = parent?.end ?? bytes.length;
  let offset = parent?.payloadStart ?? 0;
  // An ISO `meta` box starts with 4 zero bytes of version and flags. A QuickTime one does not.
  if (parent?.type === 'meta' && bytes.subarray(offset, offset + 4).every(byte => byte === 0)) {
    offset += 4;
  }
  const boxes: BoxRange[] = [];
  for (;;) {
    const box = parseBoxHeader(bytes.subarray(offset, end), offset, end);
    if (!box || box.end > end) {
      return boxes;
    }
    boxes.push(box);
    offset = box.end;
  }
}

const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'udta', 'meta', 'moof', 'traf'];

/** Lists the boxes of `bytes` at every depth, each before its children. */
export function listNestedBoxes(bytes: Uint8Array, parent?: BoxRange): BoxRange[] {
  return listChildBoxes(bytes, parent).flatMap(box =>
    CONTAINER_TYPES.includes(box.type) ? [box, ...listNestedBoxes(bytes, box)] : [box],
  );
}
