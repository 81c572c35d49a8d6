import { inspectClip } from '../inspectClip';
import { findLocationPatches } from '../locationPatches';
import { buildBox, createBufferSource, encodeUint32, readTestClip } from './clipFixtures';

const LOCATION = '+51.4340-000.2140/';
const XMP_UUID = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');
const androidLocation = buildBox('©xyz', '\0\x12\x15\xc7', LOCATION);

const buildData = (valueType, value) =>
  buildBox('data', encodeUint32(valueType), encodeUint32(0), value);

/** The test clip ends with its movie box, so that box can grow. */
function appendToMovie(...boxes) {
  const bytes = Buffer.concat([readTestClip('24fps.mp4'), ...boxes]);
  const movieStart = bytes.indexOf('moov') - 4;
  bytes.writeUInt32BE(bytes.length - movieStart, movieStart);
  return bytes;
}

/** Retypes the sound track as a camera motion track, and writes a location into its first sample. */
function buildLocationTrackClip() {
  const bytes = readTestClip('b-frames.mov');
  bytes.write('camm', bytes.indexOf('mp4a'));
  bytes.write('+51.', bytes.readUInt32BE(bytes.lastIndexOf('stco') + 12));
  return bytes;
}

async function applyPatches(bytes) {
  const patchedBytes = Buffer.from(bytes);
  for (const patch of await findLocationPatches(createBufferSource(bytes))) {
    patchedBytes.set(patch.bytes, patch.offset);
  }
  return patchedBytes;
}

const quickTimeTags = buildBox(
  'meta',
  buildBox('hdlr', Buffer.alloc(25)),
  buildBox(
    'keys',
    encodeUint32(0),
    encodeUint32(2),
    buildBox('mdta', 'com.apple.quicktime.location.ISO6709'),
    buildBox('mdta', 'com.android.capture.fps'),
  ),
  buildBox(
    'ilst',
    buildBox(encodeUint32(1), buildData(1, LOCATION)),
    buildBox(encodeUint32(2), buildData(23, encodeUint32(0x43700000))),
  ),
);

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test.each([
  ['a QuickTime ©xyz box', readTestClip('location-xyz.mov'), '+51.4340'],
  ['a 3GPP loci box', readTestClip('location-loci.mp4'), encodeUint32(Math.floor(51.434 * 65536))],
  ['a keyed tag in an ISO meta box', readTestClip('location-keys.mov'), '+51.4340'],
  ["an iPhone's keyed tag", appendToMovie(quickTimeTags), LOCATION],
  ["Android's ©xyz box", appendToMovie(buildBox('udta', androidLocation)), LOCATION],
  [
    'an iTunes-style item',
    appendToMovie(
      buildBox(
        'udta',
        buildBox(
          'meta',
          encodeUint32(0),
          buildBox('ilst', buildBox('©xyz', buildData(1, LOCATION))),
        ),
      ),
    ),
    LOCATION,
  ],
  ['XMP in the movie', appendToMovie(buildBox('udta', buildBox('XMP_', LOCATION))), LOCATION],
  [
    'top-level XMP',
    Buffer.concat([readTestClip('24fps.mp4'), buildBox('uuid', XMP_UUID, LOCATION)]),
    LOCATION,
  ],
  ['a timed track', buildLocationTrackClip(), '+51.'],
])('blanks the location in %s and keeps the clip', async (_, bytes, location) => {
  const patchedBytes = await applyPatches(bytes);
  const { clip } = await inspectClip(createBufferSource(bytes));
  expect([bytes.includes(location), patchedBytes.includes(location)]).toEqual([true, false]);
  expect(await inspectClip(createBufferSource(patchedBytes))).toEqual({
    clip,
    validationMessage: null,
  });
});

test('keeps a capture rate that is stored as a float beside the location', async () => {
  const { clip } = await inspectClip(
    createBufferSource(await applyPatches(appendToMovie(quickTimeTags))),
  );
  expect(clip.captureFps).toBe(240);
});

test('changes nothing in a clip without a location', async () => {
  expect(await findLocationPatches(createBufferSource(readTestClip('slow-motion.mp4')))).toEqual(
    [],
  );
});
