import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const sourceDirectory = join(
  dirname(require.resolve('react-native-video/package.json')),
  'android/src/main',
);
const readSource = path => readFileSync(join(sourceDirectory, path), 'utf8');

test('the installed Android player renders into a TextureView, which zoom and mirroring need', () => {
  const playerView = readSource('java/com/brentvatne/exoplayer/ExoPlayerView.kt');
  expect(playerView).toMatch(/val playerView = .*inflate\(R\.layout\.rnv_texture_player_view/);
  expect(readSource('res/layout/rnv_texture_player_view.xml')).toContain(
    'app:surface_type="texture_view"',
  );
});
