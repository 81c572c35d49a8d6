// Rewrites the committed clips in ./demo. It needs ffmpeg and rsvg-convert:
// npx tsx dev/clips/generateDemoClips.ts
import { execFileSync } from 'node:child_process';
import { getDemoClipPath } from './clipPaths';
import { DEMO_CLIPS, getPhaseTimeSec } from './demoClips';
import { renderScene } from './renderScene';
import { runFfmpeg } from './runFfmpeg';

for (const [name, clip] of Object.entries(DEMO_CLIPS)) {
  const [durationSec] = clip.keyframes[clip.keyframes.length - 1];
  const frames = Array.from({ length: Math.round(durationSec * clip.fps) }, (_, index) =>
    execFileSync('rsvg-convert', { input: renderScene(clip, index / clip.fps) }),
  );
  runFfmpeg(
    `-f image2pipe -framerate ${clip.fps} -i - -c:v libx264 -pix_fmt yuv420p -crf 24 -tune animation
    -bf 0 -g 30 -movflags faststart`,
    getDemoClipPath(`${name}.mp4`),
    Buffer.concat(frames),
  );
  const thumbnailSec = getPhaseTimeSec(clip, clip.strokeType === 'serve' ? 'loading' : 'contact');
  runFfmpeg(
    '-f image2pipe -i - -vf scale=400:-1 -q:v 4',
    getDemoClipPath(`${name}.jpg`),
    frames[Math.round(thumbnailSec * clip.fps)],
  );
}
