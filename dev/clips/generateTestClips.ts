// Rewrites the committed clips in ./test. It needs ffmpeg: npx tsx dev/clips/generateTestClips.ts
import { getTestClipPath } from './clipPaths';
import { runFfmpeg } from './runFfmpeg';

const H264 = '-c:v libx264 -pix_fmt yuv420p -crf 30';

/** Each frame shows its index as 16 bars, white for 1, with the least significant bit on the left. */
function buildBarCodeInput(rate: number | string, durationSec: number): string {
  const bars = "format=gray,geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=256:144:flags=neighbor";
  return `-f lavfi -i nullsrc=s=16x2:r=${rate}:d=${durationSec},${bars},setsar=1`;
}

function buildConstantRateOptions(rate: number | string, durationSec: number): string {
  return `${buildBarCodeInput(rate, durationSec)} ${H264} -bf 0 -g 12`;
}

/** Red, green and blue squares. The angle at the green one is 120°. */
const ANGLE_FIGURE = [
  ['red', 560, 300],
  ['lime', 280, 300],
  ['blue', 146, 68],
] as const;
const angleFilters = ANGLE_FIGURE.map(
  ([color, x, y]) => `drawbox=x=${x - 8}:y=${y - 8}:w=16:h=16:c=${color}:t=fill`,
);

const OPTIONS_BY_FILE_NAME = {
  '24fps.mp4': buildConstantRateOptions(24, 1),
  '29.97fps.mp4': buildConstantRateOptions('30000/1001', 1),
  '30fps.mp4': buildConstantRateOptions(30, 5),
  '60fps.mp4': buildConstantRateOptions(60, 0.5),
  '120fps.mp4': buildConstantRateOptions(120, 0.25),
  '240fps.mp4': buildConstantRateOptions(240, 0.125),
  'variable-rate.mp4': `${buildBarCodeInput(30, 1)} ${H264} -bf 0 -g 12 -fps_mode passthrough
    -vf settb=1/90000,setpts=N*750+floor(N/3)*2251+floor(N/7)*9000 -enc_time_base 1/90000`,
  'b-frames.mov': `${buildBarCodeInput(30, 1)} -f lavfi -i anullsrc=d=1 ${H264} -bf 3 -b_strategy 0 -g 12`,
  // The cut falls after a keyframe, so the edit list hides frames 0 to 4.
  'b-frames-trimmed.mov': '-ss 0.15 -i b-frames.mov -c copy',
  'rotated.mp4': '-i 24fps.mp4 -c copy -metadata:s:v rotate=270',
  'fragmented.mp4': '-i 24fps.mp4 -c copy -movflags frag_keyframe+empty_moov',
  'slow-motion.mp4':
    '-i 30fps.mp4 -c copy -movflags use_metadata_tags -metadata com.android.capture.fps=240.000000',
  'location-xyz.mov': '-i 24fps.mp4 -c copy -metadata location=+51.4340-000.2140/',
  'location-loci.mp4': '-i 24fps.mp4 -c copy -metadata location=+51.4340-000.2140/',
  'location-keys.mov': `-i 24fps.mp4 -c copy -movflags use_metadata_tags
    -metadata com.apple.quicktime.location.ISO6709=+51.4340-000.2140+012.000/`,
  'hevc.mp4': `${buildBarCodeInput(24, 1)} -c:v libx265 -x265-params log-level=none:info=0 -pix_fmt yuv420p -tag:v hvc1`,
  'audio-only.mp4': '-f lavfi -i anullsrc=d=1',
  '60.03-seconds.mp4': `${buildBarCodeInput('6000/6003', 61)} ${H264} -bf 0 -r 6000/6003 -frames:v 60`,
  '75-seconds.mp4': buildConstantRateOptions(1, 75),
  'angle.mp4': `-f lavfi -i color=c=0x404040:s=640x360:r=10:d=1,${angleFilters.join()} ${H264}`,
  'angle-rotated.mp4': '-i angle.mp4 -c copy -metadata:s:v rotate=270',
};

for (const [fileName, options] of Object.entries(OPTIONS_BY_FILE_NAME)) {
  runFfmpeg(options, getTestClipPath(fileName));
}
