import {
  type BoxRange,
  createDataView,
  decodeLatin1,
  getPayload,
  listChildBoxes,
  listNestedBoxes,
} from './boxes';

/** A `keys` box has a version and a count before its entries; a `data` box has a type and a locale. */
const PREFIX_BYTES = 8;
const VALUE_TYPE_TEXT = 1;
const VALUE_TYPE_FLOAT32 = 23;

interface Tag {
  name: string;
  valueType: number;
  valueStart: number;
  valueEnd: number;
}

function listMetaTags(bytes: Uint8Array, meta: BoxRange): Tag[] {
  const children = listChildBoxes(bytes, meta);
  const keyNames = children
    .filter(box => box.type === 'keys')
    .flatMap(box =>
      listChildBoxes(bytes, { ...box, payloadStart: box.payloadStart + PREFIX_BYTES }),
    )
    .map(key => decodeLatin1(getPayload(bytes, key)));
  return children
    .filter(box => box.type === 'ilst')
    .flatMap(list => listChildBoxes(bytes, list))
    .flatMap(item =>
      listChildBoxes(bytes, item)
        .filter(box => box.type === 'data' && box.end >= box.payloadStart + PREFIX_BYTES)
        .map(data => ({
          // An item's type is a 1-based index into `keys`, or its own name in an iTunes-style list.
          name: keyNames[createDataView(bytes).getUint32(item.start + 4) - 1] ?? item.type,
          valueType: createDataView(bytes).getUint32(data.payloadStart),
          valueStart: data.payloadStart + PREFIX_BYTES,
          valueEnd: data.end,
        })),
    );
}

/** Lists the items of every `meta` box in `bytes`, with the position of each value. */
export function listTags(bytes: Uint8Array): Tag[] {
  return listNestedBoxes(bytes)
    .filter(box => box.type === 'meta')
    .flatMap(meta => listMetaTags(bytes, meta));
}

/** Android writes the rate as a float. Editors that remux the file write it as text. */
export function findCaptureFps(movieBytes: Uint8Array): number | null {
  const tag = listTags(movieBytes).find(({ name }) => name === 'com.android.capture.fps');
  if (!tag) {
    return null;
  }
  const value = movieBytes.subarray(tag.valueStart, tag.valueEnd);
  let captureFps = NaN;
  if (tag.valueType === VALUE_TYPE_TEXT) {
    captureFps = parseFloat(decodeLatin1(value));
  } else if (tag.valueType === VALUE_TYPE_FLOAT32 && value.length === 4) {
    captureFps = createDataView(value).getFloat32(0);
  }
  return Number.isFinite(captureFps) && captureFps > 0 ? captureFps : null;
}
