import {
  type BoxRange,
  decodeLatin1,
  getPayload,
  listNestedBoxes,
  listTopLevelBoxes,
  readBox,
} from './boxes';
import { FREE_BOX_TYPE, parseMovie } from './movie';
import type { ByteSource } from './schemas';
import { listTags } from './tags';

/** Replaces `bytes.length` bytes at `offset`, so no other offset in the file changes. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array;
}

const TAGGED_TOP_LEVEL_TYPES = ['moov', 'udta', 'meta', 'uuid'];
/** Android and older iPhones write `©xyz`, 3GPP muxers `loci`, and editors XMP with EXIF GPS fields. */
const LOCATION_BOX_TYPES = ['©xyz', 'loci', 'XMP_'];
const XMP_UUID = '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';
/** Matches `com.apple.quicktime.location.*`, FFmpeg's `location-eng` and the iTunes-style `©xyz`. */
const LOCATION_TAG_PATTERN = /location|gps|xmp|©xyz/i;
/** Matches the sample description of a timed location track: Apple's, Google's and GoPro's. */
const LOCATION_TRACK_PATTERN = /quicktime\.location|^[^]{12}(camm|gpmd)/;

function isLocationBox(bytes: Uint8Array, box: BoxRange): boolean {
  return box.type === 'uuid'
    ? decodeLatin1(getPayload(bytes, box).subarray(0, XMP_UUID.length)) === XMP_UUID
    : LOCATION_BOX_TYPES.includes(box.type);
}

/** Offsets are relative to `bytes`. A location box becomes an empty `free` box of the same size. */
function listTagPatches(bytes: Uint8Array): BytePatch[] {
  const boxPatches = listNestedBoxes(bytes)
    .filter(box => isLocationBox(bytes, box))
    .flatMap(box => [
      { offset: box.start + 4, bytes: FREE_BOX_TYPE },
      { offset: box.payloadStart, bytes: new Uint8Array(box.end - box.payloadStart) },
    ]);
  const valuePatches = listTags(bytes)
    .filter(tag => LOCATION_TAG_PATTERN.test(tag.name))
    .map(tag => ({ offset: tag.valueStart, bytes: new Uint8Array(tag.valueEnd - tag.valueStart) }));
  return [...boxPatches, ...valuePatches];
}

/** Offsets are relative to the file, because the samples are in its media data. */
function listTrackPatches(movieBytes: Uint8Array, fileByteCount: number): BytePatch[] {
  const isLocationTrack = listNestedBoxes(movieBytes)
    .filter(box => box.type === 'stsd')
    .map(box => LOCATION_TRACK_PATTERN.test(decodeLatin1(getPayload(movieBytes, box))));
  if (!isLocationTrack.includes(true)) {
    return [];
  }
  const file = parseMovie([movieBytes]);
  return file
    .getInfo()
    .tracks.filter((_, index) => isLocationTrack[index])
    .flatMap(track => file.getTrackSamplesInfo(track.id))
    .filter(({ offset, size }) => offset + size <= fileByteCount)
    .map(({ offset, size }) => ({ offset, bytes: new Uint8Array(size) }));
}

/** Lists the replacements that blank every location in a clip that `indexClip` accepted. */
export async function findLocationPatches(source: ByteSource): Promise<BytePatch[]> {
  let patches: BytePatch[] = [];
  for (const box of await listTopLevelBoxes(source)) {
    if (TAGGED_TOP_LEVEL_TYPES.includes(box.type) && box.end <= source.byteCount) {
      const bytes = await readBox(source, box);
      patches = patches.concat(
        listTagPatches(bytes).map(patch => ({ ...patch, offset: box.start + patch.offset })),
        listTrackPatches(bytes, source.byteCount),
      );
    }
  }
  return patches;
}
