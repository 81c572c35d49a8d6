import { toMinute } from './minutes';
import type { NutritionPlan, PlanSession, PlanStep, PlayBlock } from './planTypes';
import { type DayAdjustment, MAX_PLAN_MINUTE, type TimingChange } from './schemas';

const DELAY_MIN = 30;
/** Sooner than this after a scheduled start, "Just finished" refers to the preceding session. */
const MIN_PLAYED_MIN = 20;
const MAX_OVERRUN_MIN = 180;
const STEP_DURATION_MIN = 30;
const RECOVERY_DURATION_MIN = 45;
const UNTIMED_EXPIRY_MINUTE = toMinute('22:00');

export interface TimingAction {
  block: PlayBlock;
  change: TimingChange;
}

export function isTimingChange(adjustment: DayAdjustment): adjustment is TimingChange {
  return adjustment.kind === 'start' || adjustment.kind === 'finish';
}

function applyToTarget(session: PlanSession, { kind, minute }: TimingChange): PlanSession {
  if (kind === 'start') {
    return { ...session, startMinute: minute };
  }
  const startMinute = session.startMinute ?? Math.max(0, minute - session.durationMin);
  return {
    ...session,
    startMinute,
    durationMin: Math.max(1, minute - startMinute),
    state: 'finished',
  };
}

/** A change that is already in effect does nothing, so the same tap on two phones counts once. */
export function applyTimingChange(sessions: PlanSession[], change: TimingChange): PlanSession[] {
  const target = sessions.find(
    ({ id, scheduledTime }) => id === change.sessionId && scheduledTime === change.scheduledTime,
  );
  if (
    !target ||
    target.state === 'finished' ||
    (change.kind === 'start' && target.startMinute === change.minute)
  ) {
    return sessions;
  }
  return sessions.map(session => {
    if (session === target) {
      return applyToTarget(session, change);
    }
    const { startMinute, state } = session;
    return startMinute !== null &&
      startMinute > (target.startMinute ?? Infinity) &&
      state !== 'finished'
      ? { ...session, startMinute: startMinute + change.shiftMin }
      : session;
  });
}

export function buildTimingChange(
  kind: TimingChange['kind'],
  { session }: PlayBlock,
  minute: number,
  shiftMin = 0,
): TimingChange {
  return { kind, sessionId: session.id, scheduledTime: session.scheduledTime, minute, shiftMin };
}

/**
 * Lists the blocks whose start the player can pick: matches, and sessions that have no scheduled
 * time. Untimed matches are offered one at a time, because they are numbered in time order.
 */
export function listReschedulableBlocks(blocks: PlayBlock[]): PlayBlock[] {
  const nextUntimedMatch = blocks.find(
    ({ session, isTimed }) => session.type === 'match' && !isTimed,
  );
  return blocks.filter(block => {
    const { type, state, scheduledTime } = block.session;
    return (
      state !== 'finished' &&
      (type === 'match' ? block.isTimed || block === nextUntimedMatch : !scheduledTime)
    );
  });
}

function listOpenBlocks(blocks: PlayBlock[]): PlayBlock[] {
  const finishedIndex = blocks.map(({ session }) => session.state).lastIndexOf('finished');
  return blocks.filter(({ isTimed }, index) => index > finishedIndex || !isTimed);
}

/** "Delayed" moves the session that is due, and every later one, by half an hour. */
export function findDelayAction(blocks: PlayBlock[], nowMinute: number): TimingAction | null {
  const block = listOpenBlocks(blocks).find(
    ({ isTimed, endMinute }) => isTimed && nowMinute < endMinute,
  );
  if (!block) {
    return null;
  }
  const minute = Math.max(block.startMinute, Math.ceil(nowMinute / 5) * 5) + DELAY_MIN;
  return minute > MAX_PLAN_MINUTE
    ? null
    : { block, change: buildTimingChange('start', block, minute, minute - block.startMinute) };
}

/** "Just finished" ends the current session now. An overrun moves later sessions; none moves earlier. */
export function findFinishAction(blocks: PlayBlock[], nowMinute: number): TimingAction | null {
  const openBlocks = listOpenBlocks(blocks);
  const startedBlocks = openBlocks.filter(
    ({ isTimed, startMinute, endMinute }) =>
      isTimed && startMinute < nowMinute && nowMinute <= endMinute + MAX_OVERRUN_MIN,
  );
  const nextBlock = openBlocks.find(
    ({ isTimed, startMinute }) => !isTimed || startMinute >= nowMinute,
  );
  const block =
    startedBlocks.filter(({ startMinute }) => nowMinute - startMinute >= MIN_PLAYED_MIN).at(-1) ??
    startedBlocks.at(0) ??
    (nextBlock?.isTimed ? undefined : nextBlock);
  if (!block) {
    return null;
  }
  const overrunMin = block.isTimed ? Math.max(0, nowMinute - block.endMinute) : 0;
  return {
    block,
    change: buildTimingChange('finish', block, nowMinute, Math.ceil(overrunMin / 5) * 5),
  };
}

function getExpiryMinute({ kind, minute, block }: PlanStep, nextStep?: PlanStep): number {
  if (block && !block.isTimed) {
    return block.session.state === 'logged' && minute < block.endMinute ? 0 : UNTIMED_EXPIRY_MINUTE;
  }
  if (block && kind === 'play') {
    return block.endMinute;
  }
  const endMinute = minute + (kind === 'recovery' ? RECOVERY_DURATION_MIN : STEP_DURATION_MIN);
  return nextStep && nextStep.minute > minute ? Math.min(endMinute, nextStep.minute) : endMinute;
}

/** Lists the steps that have something to eat or drink. */
export function listIntakeSteps({ steps }: NutritionPlan): PlanStep[] {
  return steps.filter(({ fuel, fluidMl }) => fuel || fluidMl > 0);
}

/** Returns the step that is current or next at `nowMinute`, or null after the last one. */
export function findNextStep(plan: NutritionPlan, nowMinute: number): PlanStep | null {
  const pendingSteps = listIntakeSteps(plan).filter(
    (step, index, steps) => nowMinute < getExpiryMinute(step, steps[index + 1]),
  );
  // A step without a time never comes due, so it must not hide a timed step that is close.
  const dueStep = pendingSteps.find(({ time, minute }) => time && minute - nowMinute <= 60);
  return dueStep ?? pendingSteps.at(0) ?? null;
}
