import type { Drawing, Phase, PhaseMarker, VideoComment } from '../../src/domain/analysis/schemas';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/common/dates';
import { buildScopedId } from '../../src/domain/common/records';
import type { StrokeType } from '../../src/domain/video/schemas';
import {
  DEMO_CLIPS,
  type DemoClip,
  type DemoClipName,
  getPhaseTimeSec,
  projectPoint,
} from './demoClips';
import { computeJoints, type Joints } from './figure';

const COMMENT_INTERVAL_MS = 12 * MS_PER_MINUTE;

/** Drawings in metres, on the joints of the figure. */
const DRAWING_BUILDERS = {
  kneeAngle: ({ hip, frontKnee, frontAnkle }) => ({
    kind: 'angle',
    color: 'amber',
    points: [hip, frontKnee, frontAnkle],
  }),
  elbowAngle: ({ shoulder, elbow, wrist }) => ({
    kind: 'angle',
    color: 'amber',
    points: [shoulder, elbow, wrist],
  }),
  tossingArm: ({ freeShoulder, freeWrist }) => ({
    kind: 'arrow',
    color: 'green',
    points: [freeShoulder, freeWrist],
  }),
  bodyLine: ({ frontAnkle, wrist }) => ({
    kind: 'line',
    color: 'green',
    points: [frontAnkle, wrist],
  }),
  racketCircle: ({ racketHead }) => ({
    kind: 'circle',
    color: 'text',
    points: [racketHead, { ...racketHead, x: racketHead.x + 0.24 }],
  }),
  legDrive: ({ hip }) => ({
    kind: 'arrow',
    color: 'red',
    points: [0.1, -0.35].map(rise => ({ x: hip.x - 0.4, y: hip.y + rise })),
  }),
} satisfies Record<string, (joints: Joints) => Drawing>;

/** The coach writes the first message. The player and the coach then take turns. */
type DemoThread = [
  phase: Phase,
  drawingNames: (keyof typeof DRAWING_BUILDERS)[],
  ...messages: string[],
];

interface DemoVideo {
  id: string;
  playerId: string;
  ownerId: string;
  strokeType: StrokeType;
  clipName: DemoClipName;
  ageHours: number;
  threads: DemoThread[];
}

const COACH_ID = 'marcus';

const VIDEO_ROWS: [
  playerId: string,
  ownerId: string,
  clipName: DemoClipName,
  ageHours: number,
  threads: DemoThread[],
][] = [
  [
    'maya',
    COACH_ID,
    'serve-120fps',
    20,
    [
      [
        'loading',
        ['kneeAngle', 'tossingArm'],
        'This is the knee bend we wanted, and your tossing arm stays up. Compare it with three weeks ago.',
        'It feels so much easier to get up to the ball!',
        'Good. Twenty like this before each practice.',
      ],
      ['cocking', ['racketCircle'], 'Racket drops while your legs push up. Keep that wrist loose.'],
      [
        'contact',
        ['bodyLine', 'racketCircle'],
        'Off the ground and at full stretch. One line from foot to hand.',
      ],
    ],
  ],
  [
    'maya',
    'maya',
    'forehand',
    120,
    [
      ['backswing', ['tossingArm'], 'Good turn. Your free arm points at the ball.'],
      [
        'contact',
        ['elbowAngle', 'racketCircle'],
        'Contact is well in front. Keep your head still a moment longer.',
      ],
    ],
  ],
  [
    'maya',
    COACH_ID,
    'serve-30fps',
    504,
    [
      [
        'loading',
        ['kneeAngle', 'legDrive'],
        'Your legs are almost straight here. Sit down into the toss.',
        "I'll try it with shadow swings tonight.",
      ],
      ['contact', ['elbowAngle'], 'The toss is low, so your arm is still bent. Reach up for it.'],
    ],
  ],
  [
    'leo',
    COACH_ID,
    'serve-left-handed',
    50,
    [
      [
        'loading',
        ['kneeAngle'],
        'Strong load. No more baskets this week, your legs need the rest.',
      ],
      [
        'finish',
        ['kneeAngle'],
        'Soft landing on the front leg. Well balanced.',
        'Thanks. Can we look at the slice next?',
      ],
    ],
  ],
  [
    'amara',
    COACH_ID,
    'forehand',
    75,
    [
      [
        'forwardSwing',
        ['kneeAngle', 'racketCircle'],
        'Low legs and the racket under the ball. That is your topspin.',
      ],
    ],
  ],
  ['sofia', 'sofia', 'serve-30fps', 3, []],
  ['zara', 'zara', 'serve-left-handed', 27, []],
  ['theo', 'priya', 'forehand', 46, []],
];

export const DEMO_VIDEOS: DemoVideo[] = VIDEO_ROWS.map(
  ([playerId, ownerId, clipName, ageHours, threads], index) => ({
    id: buildScopedId(playerId, `demo${index}`),
    playerId,
    ownerId,
    strokeType: DEMO_CLIPS[clipName].strokeType,
    clipName,
    ageHours,
    threads,
  }),
);

function getPhaseAtMs(clip: DemoClip, phase: Phase): number {
  return Math.floor(Math.round(getPhaseTimeSec(clip, phase) * 1e6) / 1000);
}

export function buildDemoComments(video: DemoVideo, nowMs: number): VideoComment[] {
  const { id: videoId, playerId } = video;
  const clip = DEMO_CLIPS[video.clipName];
  return video.threads.flatMap(([phase, drawingNames, ...messages], threadIndex) => {
    const joints = computeJoints(clip.keyframes, getPhaseTimeSec(clip, phase));
    const drawings = drawingNames
      .map(name => DRAWING_BUILDERS[name](joints))
      .map(drawing => ({
        ...drawing,
        points: drawing.points.map(point => projectPoint(clip, point)),
      }));
    const threadId = `${videoId}${phase}`;
    return messages.map((text, index) => {
      const createdAt =
        nowMs - video.ageHours * MS_PER_HOUR + (1 + threadIndex + index * 4) * COMMENT_INTERVAL_MS;
      return {
        id: index === 0 ? threadId : `${threadId}${index}`,
        videoId,
        playerId,
        authorId: index % 2 === 0 ? COACH_ID : playerId,
        atMs: getPhaseAtMs(clip, phase),
        parentId: index === 0 ? null : threadId,
        text,
        drawings: index === 0 ? drawings : [],
        createdAt,
        updatedAt: createdAt,
      };
    });
  });
}

/** A video with feedback has every phase marked. The others have contact only. */
export function buildDemoPhaseMarkers(video: DemoVideo, nowMs: number): PhaseMarker[] {
  const clip = DEMO_CLIPS[video.clipName];
  return clip.keyframes
    .flatMap(([, phase]) =>
      phase && (video.threads.length > 0 || phase === 'contact') ? [phase] : [],
    )
    .map(phase => ({
      id: `${video.id}${phase}`,
      videoId: video.id,
      playerId: video.playerId,
      authorId: video.ownerId,
      phase,
      atMs: getPhaseAtMs(clip, phase),
      updatedAt: nowMs - video.ageHours * MS_PER_HOUR,
    }));
}
