import { SESSION_TYPE_LABELS, type SessionType } from '../training/schemas';
import { toMinute } from './minutes';
import type { DayType, PlanSession, PlayBlock } from './planTypes';

const NOMINAL_MATCH_MINUTE = toMinute('10:30');
const NOMINAL_TRAINING_MINUTE = toMinute('15:30');
/** An unknown gap is taken as too short for a meal, which is the safe error. */
const NOMINAL_GAP_MIN = 90;
export const MAX_MEAL_LEAD_MIN = 240;
const RECOVERY_WINDOW_MIN = 60;
const INTENSITY_RANKS: Record<SessionType, number> = { recovery: 0, gym: 1, court: 2, match: 3 };

export function getDayType(sessions: readonly Pick<PlanSession, 'type'>[]): DayType {
  if (sessions.some(({ type }) => type === 'match')) {
    return 'matchday';
  }
  return sessions.some(({ type }) => type !== 'recovery') ? 'training' : 'rest';
}

function buildBlock(session: PlanSession, startMinute: number): PlayBlock {
  const { type, durationMin } = session;
  return {
    session,
    label: type === 'match' ? 'Match' : `${SESSION_TYPE_LABELS[type]} session`,
    startMinute,
    endMinute: startMinute + durationMin,
    isTimed: session.startMinute !== null,
  };
}

function findNominalStart({ type, durationMin }: PlanSession, blocks: PlayBlock[]): number {
  const getMinuteAfter = (earlierBlocks: PlayBlock[]): number =>
    Math.max(...earlierBlocks.map(({ endMinute }) => endMinute)) + NOMINAL_GAP_MIN;
  const matchBlocks = blocks.filter(({ session }) => session.type === 'match');
  const matchMinute = matchBlocks.length > 0 ? getMinuteAfter(matchBlocks) : NOMINAL_MATCH_MINUTE;
  const preferredMinutes =
    type === 'match' ? [matchMinute] : [NOMINAL_TRAINING_MINUTE, NOMINAL_MATCH_MINUTE];
  const freeMinute = preferredMinutes.find(minute =>
    blocks.every(
      ({ startMinute, endMinute }) =>
        minute >= endMinute + NOMINAL_GAP_MIN ||
        minute + durationMin + NOMINAL_GAP_MIN <= startMinute,
    ),
  );
  return freeMinute ?? getMinuteAfter(blocks);
}

/** A match keeps its start time. Training keeps it if it outlasts the training that it overlaps. */
function shouldSplitOverlap(previous: PlayBlock, block: PlayBlock): boolean {
  const { type } = block.session;
  const isLaterTraining =
    previous.session.type !== 'match' &&
    type !== 'recovery' &&
    block.endMinute > previous.endMinute;
  return block.startMinute > previous.startMinute && (type === 'match' || isLaterTraining);
}

/** An overlap ends the earlier block, or merges both into one block of the harder session. */
function resolveOverlaps(blocks: PlayBlock[]): PlayBlock[] {
  const disjointBlocks: PlayBlock[] = [];
  for (const block of [...blocks].sort((left, right) => left.startMinute - right.startMinute)) {
    const previous = disjointBlocks.at(-1);
    if (!previous || block.startMinute >= previous.endMinute) {
      disjointBlocks.push(block);
      continue;
    }
    const endMinute = Math.max(previous.endMinute, block.endMinute);
    disjointBlocks.pop();
    if (shouldSplitOverlap(previous, block)) {
      disjointBlocks.push({ ...previous, endMinute: block.startMinute }, { ...block, endMinute });
    } else {
      const hardest =
        INTENSITY_RANKS[block.session.type] > INTENSITY_RANKS[previous.session.type]
          ? block
          : previous;
      disjointBlocks.push({ ...hardest, startMinute: previous.startMinute, endMinute });
    }
  }
  return disjointBlocks;
}

function numberLabels(blocks: PlayBlock[]): PlayBlock[] {
  return blocks.map(block => {
    const peers = blocks.filter(({ label }) => label === block.label);
    return peers.length > 1
      ? { ...block, label: `${block.label} ${peers.indexOf(block) + 1}` }
      : block;
  });
}

/**
 * Arranges `sessions` as disjoint blocks in time order. Recovery sessions need no fuel and are
 * returned as `easyBlocks`, unless one lies where the food for harder play would go.
 */
export function buildPlayBlocks(sessions: PlanSession[]): {
  blocks: PlayBlock[];
  easyBlocks: PlayBlock[];
} {
  const placedBlocks = sessions.flatMap(session =>
    session.startMinute === null ? [] : buildBlock(session, session.startMinute),
  );
  for (const session of sessions) {
    if (session.startMinute === null && session.type !== 'recovery') {
      placedBlocks.push(buildBlock(session, findNominalStart(session, placedBlocks)));
    }
  }
  const allBlocks = numberLabels(resolveOverlaps(placedBlocks));
  const blocks = allBlocks.filter(({ session }) => session.type !== 'recovery');
  const easyBlocks = allBlocks.filter(({ session }) => session.type === 'recovery');
  const hasConflict = easyBlocks.some(easyBlock =>
    blocks.some(
      ({ startMinute, endMinute }) =>
        easyBlock.endMinute >= startMinute - MAX_MEAL_LEAD_MIN &&
        easyBlock.startMinute <= endMinute + RECOVERY_WINDOW_MIN,
    ),
  );
  return hasConflict ? { blocks: allBlocks, easyBlocks: [] } : { blocks, easyBlocks };
}
