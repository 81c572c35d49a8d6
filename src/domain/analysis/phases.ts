import { formatNumber } from '../common/format';
import type { StrokeType } from '../video/schemas';
import type { Phase, PhaseMarker } from './schemas';

export const PHASE_LABELS: Record<Phase, string> = {
  start: 'Start',
  release: 'Ball release',
  loading: 'Loading',
  cocking: 'Racket drop',
  acceleration: 'Acceleration',
  contact: 'Contact',
  deceleration: 'Deceleration',
  finish: 'Finish',
  ready: 'Ready position',
  unitTurn: 'Unit turn',
  backswing: 'Backswing',
  forwardSwing: 'Forward swing',
  followThrough: 'Follow-through',
  splitStep: 'Split step',
  firstStep: 'First step',
  run: 'Run',
  adjustingSteps: 'Adjusting steps',
  recovery: 'Recovery',
};

const GROUNDSTROKE_PHASES: Phase[] = [
  'ready',
  'unitTurn',
  'backswing',
  'forwardSwing',
  'contact',
  'followThrough',
];
const STROKE_PHASES: Record<StrokeType, Phase[]> = {
  // The eight stages of Kovacs and Ellenbecker (2011).
  serve: [
    'start',
    'release',
    'loading',
    'cocking',
    'acceleration',
    'contact',
    'deceleration',
    'finish',
  ],
  forehand: GROUNDSTROKE_PHASES,
  backhand: GROUNDSTROKE_PHASES,
  footwork: ['splitStep', 'firstStep', 'run', 'adjustingSteps', 'contact', 'recovery'],
};

export interface PhaseRow {
  phase: Phase;
  marker: PhaseMarker | null;
  /** The real time since the closest earlier phase that is marked. Negative if they are out of order. */
  interval: { fromPhase: Phase; realMs: number } | null;
}

export function findLatestMarker(
  markers: readonly PhaseMarker[],
  phase: Phase,
): PhaseMarker | null {
  const phaseMarkers = markers.filter(marker => marker.phase === phase);
  return phaseMarkers.sort((left, right) => right.updatedAt - left.updatedAt)[0] ?? null;
}

export function buildPhaseRows(
  strokeType: StrokeType,
  markers: readonly PhaseMarker[],
  realTimeScale: number,
): PhaseRow[] {
  let previous: PhaseMarker | null = null;
  return STROKE_PHASES[strokeType].map(phase => {
    const marker = findLatestMarker(markers, phase);
    const interval =
      marker && previous
        ? { fromPhase: previous.phase, realMs: (marker.atMs - previous.atMs) * realTimeScale }
        : null;
    previous = marker ?? previous;
    return { phase, marker, interval };
  });
}

/** Examples: "At contact", "125 ms before contact", "1.25 s after loading". */
export function formatPhaseOffset(realMs: number, phase: Phase): string {
  const phaseName = PHASE_LABELS[phase].toLowerCase();
  const lengthMs = Math.round(Math.abs(realMs));
  if (lengthMs === 0) {
    return `At ${phaseName}`;
  }
  const length = lengthMs < 1000 ? `${lengthMs} ms` : `${formatNumber(lengthMs / 1000, 2)} s`;
  return `${length} ${realMs < 0 ? 'before' : 'after'} ${phaseName}`;
}
