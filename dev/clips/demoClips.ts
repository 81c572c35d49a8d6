import type { Point } from '../../src/domain/analysis/geometry';
import type { Phase } from '../../src/domain/analysis/schemas';
import type { Keyframe } from './figure';

export const DEMO_CLIP_SIZE = { width: 800, height: 640 };

export interface DemoClip {
  strokeType: 'serve' | 'forehand';
  fps: number;
  isLeftHanded: boolean;
  /** The pixel that shows the origin of the figure's coordinates, and the pixels per metre. */
  camera: Point & { scale: number };
  palette: { skin: string; hair: string; shirt: string; court: string };
  /** Each phase falls on a whole frame. */
  keyframes: Keyframe[];
}

const DRIVEN_SERVE: Keyframe[] = [
  [0.1, 'start', [-0.03, 0.9, 5, 0.6, -68, -15, 8, -62, -8, 0.22, 0, -0.3, 0]],
  [0.4, null, [-0.09, 0.88, 0, 0.8, -100, -90, -80, -62, -48, 0.22, 0, -0.3, 0]],
  [0.7, 'release', [-0.02, 0.89, -4, 1, -150, -170, -185, 28, 34, 0.22, 0, -0.28, 0.02]],
  [1.15, 'loading', [0.12, 0.8, -17, 1, -160, -255, -280, 86, 90, 0.22, 0, -0.06, 0.04]],
  [1.35, 'cocking', [0.22, 0.99, -12, 0.7, -228, -168, -98, 40, 50, 0.22, 0.06, 0, 0.1]],
  [1.4333, 'acceleration', [0.28, 1.08, 3, 0, -270, -200, -125, -15, 15, 0.24, 0.14, 0.04, 0.18]],
  [1.5, 'contact', [0.34, 1.11, 14, -0.6, -283, -272, -274, -70, 10, 0.27, 0.18, 0.03, 0.24]],
  [1.6, 'deceleration', [0.44, 1.05, 30, -0.9, -332, -352, -388, -105, -5, 0.45, 0.13, 0, 0.3]],
  [1.85, 'finish', [0.64, 0.83, 48, -0.9, -432, -478, -525, -165, -120, 0.76, 0, -0.12, 0.56]],
  [2.4, null, [0.72, 0.89, 12, -0.2, -440, -385, -335, -80, -10, 0.76, 0, 0.44, 0]],
];

/** Straight legs, no jump and a bent arm at contact. */
const FLAT_FOOTED_SERVE: Keyframe[] = [
  [0.4, 'start', [-0.03, 0.9, 5, 0.6, -68, -15, 8, -62, -8, 0.22, 0, -0.3, 0]],
  [0.7, null, [-0.07, 0.89, 1, 0.7, -98, -85, -70, -62, -48, 0.22, 0, -0.3, 0]],
  [1, 'release', [-0.03, 0.9, -2, 0.9, -135, -165, -190, 18, 34, 0.22, 0, -0.3, 0]],
  [1.4, 'loading', [0.03, 0.9, -6, 0.9, -135, -250, -275, 52, 72, 0.22, 0, -0.27, 0.02]],
  [1.6, 'cocking', [0.08, 0.92, -4, 0.6, -205, -215, -150, -5, 15, 0.22, 0, -0.25, 0.05]],
  [1.7, 'acceleration', [0.13, 0.93, 6, 0, -285, -215, -160, -50, -20, 0.22, 0, -0.22, 0.07]],
  [1.8, 'contact', [0.16, 0.94, 15, -0.5, -318, -268, -274, -85, -40, 0.22, 0, -0.19, 0.08]],
  [1.9, 'deceleration', [0.18, 0.93, 26, -0.8, -355, -350, -375, -105, -55, 0.22, 0, -0.17, 0.08]],
  [2.2, 'finish', [0.24, 0.9, 34, -0.8, -430, -465, -505, -130, -90, 0.22, 0, -0.2, 0.14]],
  [2.8, null, [0.3, 0.91, 10, -0.2, -440, -385, -335, -80, -10, 0.22, 0, 0.46, 0]],
];

const FOREHAND: Keyframe[] = [
  [0.1, 'ready', [0, 0.85, 14, 0.1, -75, -5, 40, -65, 5, 0.2, 0, -0.22, 0]],
  [0.5, 'unitTurn', [-0.1, 0.84, 8, 0.9, -140, -25, 80, -60, 20, 0.24, 0.04, -0.4, 0]],
  [0.85, 'backswing', [-0.08, 0.78, 5, 1, -150, -190, 120, -5, 5, 0.42, 0.03, -0.4, 0]],
  [1.05, 'forwardSwing', [0.05, 0.76, 8, 0.6, -118, -105, 195, -20, 15, 0.46, 0, -0.4, 0.01]],
  [1.2, 'contact', [0.2, 0.83, 8, -0.3, -52, -22, 352, -85, 25, 0.46, 0, -0.36, 0.07]],
  [1.35, null, [0.28, 0.88, 8, -0.8, 5, 50, 440, -115, 10, 0.46, 0, -0.25, 0.11]],
  [1.6, 'followThrough', [0.32, 0.9, 6, -1, 18, 150, 565, -125, 20, 0.46, 0, -0.14, 0.1]],
  [2, null, [0.3, 0.88, 9, -0.5, -50, 60, 460, -90, 5, 0.46, 0, 0.02, 0]],
];

const SERVE_CAMERA = { x: 350, y: 596, scale: 182 };
const MAYA_PALETTE = { skin: '#9A6442', hair: '#1D1512', shirt: '#F4F1EA', court: '#35669B' };

export const DEMO_CLIPS = {
  'serve-120fps': {
    strokeType: 'serve',
    fps: 120,
    isLeftHanded: false,
    camera: SERVE_CAMERA,
    palette: MAYA_PALETTE,
    keyframes: DRIVEN_SERVE,
  },
  'serve-30fps': {
    strokeType: 'serve',
    fps: 30,
    isLeftHanded: false,
    camera: SERVE_CAMERA,
    palette: { ...MAYA_PALETTE, shirt: '#B9A4E3', court: '#B2603C' },
    keyframes: FLAT_FOOTED_SERVE,
  },
  'serve-left-handed': {
    strokeType: 'serve',
    fps: 60,
    isLeftHanded: true,
    camera: SERVE_CAMERA,
    palette: { skin: '#E3B08C', hair: '#8A6232', shirt: '#D9E6F2', court: '#35669B' },
    keyframes: DRIVEN_SERVE,
  },
  forehand: {
    strokeType: 'forehand',
    fps: 60,
    isLeftHanded: false,
    camera: { x: 385, y: 584, scale: 240 },
    palette: { ...MAYA_PALETTE, shirt: '#F2C9C0' },
    keyframes: FOREHAND,
  },
} satisfies Record<string, DemoClip>;

export type DemoClipName = keyof typeof DEMO_CLIPS;

/** Returns the time of the frame that shows `phase`. */
export function getPhaseTimeSec({ keyframes, fps }: DemoClip, phase: Phase): number {
  const keyframe = keyframes.find(([, keyframePhase]) => keyframePhase === phase);
  if (!keyframe) {
    throw new Error(`keyframes has no phase ${phase}`);
  }
  return Math.round(keyframe[0] * fps) / fps;
}

/** Converts metres to fractions of the frame. */
export function projectPoint({ camera, isLeftHanded }: DemoClip, point: Point): Point {
  const x = (camera.x + point.x * camera.scale) / DEMO_CLIP_SIZE.width;
  return {
    x: isLeftHanded ? 1 - x : x,
    y: (camera.y - point.y * camera.scale) / DEMO_CLIP_SIZE.height,
  };
}
