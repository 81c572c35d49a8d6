import {
  computeDirection,
  computeDistance,
  offsetPoint,
  type Point,
} from '../../src/domain/analysis/geometry';
import type { Phase } from '../../src/domain/analysis/schemas';

/**
 * Positions are in metres, with y up and the net to the right. Limb directions are in degrees,
 * anticlockwise from the right. `shoulderTurn` is 1 with the hitting shoulder back and -1 with it forward.
 */
type Pose = [
  hipX: number,
  hipY: number,
  trunkLean: number,
  shoulderTurn: number,
  upperArm: number,
  forearm: number,
  racket: number,
  freeUpperArm: number,
  freeForearm: number,
  frontFootX: number,
  frontFootY: number,
  backFootX: number,
  backFootY: number,
];
export type Keyframe = [timeSec: number, phase: Phase | null, pose: Pose];

type JointName =
  | 'hip'
  | 'neck'
  | 'head'
  | 'shoulder'
  | 'elbow'
  | 'wrist'
  | 'racketHead'
  | 'freeShoulder'
  | 'freeElbow'
  | 'freeWrist'
  | 'frontKnee'
  | 'frontAnkle'
  | 'backKnee'
  | 'backAnkle';
export type Joints = Record<JointName, Point>;

const LEG_SEGMENT_M = 0.44;
export const ANKLE_HEIGHT_M = 0.07;

/** A cubic Hermite curve that comes to rest at each turning point, so that no foot sinks into the court. */
function interpolatePose(keyframes: Keyframe[], timeSec: number): Pose {
  const index = Math.max(
    0,
    keyframes.slice(0, -1).findLastIndex(([startSec]) => startSec <= timeSec),
  );
  const [[startSec, , startPose], [endSec, , endPose]] = keyframes.slice(index);
  const progress = Math.max(0, (timeSec - startSec) / (endSec - startSec));

  function computeTangent(keyIndex: number, channel: number): number {
    if (keyIndex === 0 || keyIndex === keyframes.length - 1) {
      return 0;
    }
    const [before, after] = [keyIndex - 1, keyIndex].map(fromIndex => {
      const [[fromSec, , fromPose], [toSec, , toPose]] = keyframes.slice(fromIndex);
      return (toPose[channel] - fromPose[channel]) / (toSec - fromSec);
    });
    return before * after > 0 ? ((2 * before * after) / (before + after)) * (endSec - startSec) : 0;
  }

  return startPose.map(
    (value, channel) =>
      value +
      (endPose[channel] - value) * progress ** 2 * (3 - 2 * progress) +
      computeTangent(index, channel) * progress * (1 - progress) ** 2 -
      computeTangent(index + 1, channel) * progress ** 2 * (1 - progress),
  ) as Pose;
}

function extendLimb(start: Point, degrees: number, length: number): Point {
  return offsetPoint(start, (degrees * Math.PI) / 180, length);
}

function computeKnee(hip: Point, ankle: Point): Point {
  const bend = Math.acos(Math.min(1, computeDistance(hip, ankle) / (2 * LEG_SEGMENT_M)));
  return offsetPoint(hip, computeDirection(hip, ankle) + bend, LEG_SEGMENT_M);
}

export function computeJoints(keyframes: Keyframe[], timeSec: number): Joints {
  const [hipX, hipY, trunkLean, shoulderTurn, ...limbs] = interpolatePose(keyframes, timeSec);
  const [upperArm, forearm, racket, freeUpperArm, freeForearm, ...feet] = limbs;
  const hip = { x: hipX, y: hipY };
  const neck = extendLimb(hip, 90 - trunkLean, 0.47);
  const shoulderLine = -trunkLean * 1.5;
  const shoulder = extendLimb(neck, shoulderLine, -0.14 * shoulderTurn);
  const freeShoulder = extendLimb(neck, shoulderLine, 0.14 * shoulderTurn);
  const elbow = extendLimb(shoulder, upperArm, 0.29);
  const wrist = extendLimb(elbow, forearm, 0.29);
  const freeElbow = extendLimb(freeShoulder, freeUpperArm, 0.29);
  const frontAnkle = { x: feet[0], y: feet[1] + ANKLE_HEIGHT_M };
  const backAnkle = { x: feet[2], y: feet[3] + ANKLE_HEIGHT_M };
  return {
    hip,
    neck,
    shoulder,
    elbow,
    wrist,
    freeShoulder,
    freeElbow,
    frontAnkle,
    backAnkle,
    head: extendLimb(neck, 88 - trunkLean * 0.8, 0.21),
    racketHead: extendLimb(wrist, racket, 0.46),
    freeWrist: extendLimb(freeElbow, freeForearm, 0.29),
    frontKnee: computeKnee(hip, frontAnkle),
    backKnee: computeKnee(hip, backAnkle),
  };
}
