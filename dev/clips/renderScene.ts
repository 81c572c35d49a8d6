import { computeDirection, type Point } from '../../src/domain/analysis/geometry';
import { DEMO_CLIP_SIZE, type DemoClip, getPhaseTimeSec } from './demoClips';
import { ANKLE_HEIGHT_M, computeJoints, type Joints } from './figure';

const GRAVITY = 9.81;
const SHORTS_COLOR = '#1B2436';

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Draws `content` with its origin at `from` and its x axis towards `to`. */
function renderAligned(from: Point, to: Point, content: string): string {
  const degrees = (computeDirection(from, to) * 180) / Math.PI;
  return `<g transform="translate(${from.x} ${from.y}) rotate(${degrees})">${content}</g>`;
}

function renderLimb(
  from: Point,
  to: Point,
  fromRadius: number,
  toRadius: number,
  color: string,
): string {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return renderAligned(
    from,
    to,
    `<g fill="${color}"><circle r="${fromRadius}"/><circle cx="${length}" r="${toRadius}"/>
    <path d="M0 ${fromRadius}Q${length / 3} ${fromRadius * 1.15} ${length} ${toRadius}V${-toRadius}
    Q${length / 3} ${-fromRadius * 1.15} 0 ${-fromRadius}z"/></g>`,
  );
}

function renderLeg(hip: Point, knee: Point, ankle: Point, skin: string): string {
  const toeDrop = Math.min(0.15, ankle.y - ANKLE_HEIGHT_M);
  const toe = { x: ankle.x + Math.sqrt(0.17 ** 2 - toeDrop ** 2), y: ankle.y - toeDrop };
  return [
    renderLimb(hip, knee, 0.078, 0.05, skin),
    renderLimb(knee, ankle, 0.05, 0.03, skin),
    renderLimb(interpolatePoint(knee, ankle, 0.8), ankle, 0.036, 0.032, '#F4F4F0'),
    renderLimb(hip, interpolatePoint(hip, knee, 0.42), 0.1, 0.08, SHORTS_COLOR),
    renderAligned(
      ankle,
      toe,
      `<path d="M-.05 .02H.04L.15-.025Q.19-.04 .18-.07H-.06z" fill="#FFF"/>
      <path d="M-.06-.066H.18" stroke="#8DC28A" stroke-width=".016"/>`,
    ),
  ].join('');
}

function renderArm(shoulder: Point, elbow: Point, wrist: Point, { palette }: DemoClip): string {
  return [
    renderLimb(shoulder, elbow, 0.046, 0.035, palette.skin),
    renderLimb(elbow, wrist, 0.035, 0.024, palette.skin),
    `<circle cx="${wrist.x}" cy="${wrist.y}" r=".036" fill="${palette.skin}"/>`,
    renderLimb(shoulder, interpolatePoint(shoulder, elbow, 0.3), 0.058, 0.052, palette.shirt),
  ].join('');
}

function renderRacket({ wrist, racketHead }: Joints): string {
  const strings = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map(index => {
    const chord = Math.sqrt(1 - (index / 5) ** 2);
    return `M${0.46 + index * 0.034} ${-0.125 * chord}v${0.25 * chord}M${0.46 - 0.17 * chord} ${index * 0.025}h${0.34 * chord}`;
  });
  return renderAligned(
    wrist,
    racketHead,
    `<g fill="none" stroke="#F06A4D" stroke-width=".018" stroke-linecap="round">
    <path d="${strings.join('')}" stroke="#FFF" stroke-opacity=".6" stroke-width=".004"/>
    <ellipse cx=".46" rx=".17" ry=".125"/><path d="M.32 .07L.15 0L.32-.07"/>
    <path d="M-.05 0H.15" stroke="#EEE" stroke-width=".028"/></g>`,
  );
}

function renderFigure(clip: DemoClip, joints: Joints): string {
  const { skin, hair, shirt } = clip.palette;
  const { hip, neck, head } = joints;
  const hairBun = clip.isLeftHanded ? '' : '<circle cx=".29" cy=".11" r=".055"/>';
  return [
    `<ellipse cx="${hip.x}" cy="-.01" rx=".55" ry=".05" opacity=".22"/>`,
    `<g filter="url(#shade)">${renderArm(joints.freeShoulder, joints.freeElbow, joints.freeWrist, clip)}`,
    `${renderLeg(hip, joints.frontKnee, joints.frontAnkle, skin)}</g>`,
    renderLeg(hip, joints.backKnee, joints.backAnkle, skin),
    renderLimb(neck, head, 0.04, 0.038, skin),
    renderLimb(
      interpolatePoint(hip, neck, 0.24),
      interpolatePoint(hip, neck, 0.82),
      0.108,
      0.13,
      shirt,
    ),
    renderLimb(joints.shoulder, joints.freeShoulder, 0.058, 0.058, shirt),
    renderAligned(
      neck,
      head,
      `<g fill="${hair}"><circle cx=".228" cy=".014" r=".104"/>${hairBun}</g>
      <ellipse cx=".192" cy="-.024" rx=".095" ry=".078" fill="${skin}"/>`,
    ),
    renderRacket(joints),
    renderArm(joints.shoulder, joints.elbow, joints.wrist, clip),
  ].join('');
}

/** The ball flies from the tossing hand, or from its bounce, to the racket at contact, and then to the net. */
function computeBallPosition(clip: DemoClip, timeSec: number): Point {
  const isServe = clip.strokeType === 'serve';
  const contactSec = getPhaseTimeSec(clip, 'contact');
  const contact = computeJoints(clip.keyframes, contactSec).racketHead;
  if (timeSec >= contactSec) {
    const elapsedSec = timeSec - contactSec;
    return { x: contact.x + 24 * elapsedSec, y: contact.y + (isServe ? -3 : 4) * elapsedSec };
  }
  const startSec = isServe ? getPhaseTimeSec(clip, 'release') : contactSec - 0.5;
  const start = isServe
    ? computeJoints(clip.keyframes, Math.min(timeSec, startSec)).freeWrist
    : { x: 3.4, y: 0 };
  const flightSec = Math.max(0, timeSec - startSec);
  const { x, y } = interpolatePoint(start, contact, flightSec / (contactSec - startSec));
  return { x, y: y + (GRAVITY / 2) * flightSec * (contactSec - timeSec) };
}

function renderCourt({ palette, camera }: DemoClip): string {
  const trees = Array.from(
    { length: 15 },
    (_, index) =>
      `<circle cx="${index * 60 - 20}" cy="${300 - ((index * 37) % 46)}" r="${48 + ((index * 13) % 22)}"
      fill="${index % 2 ? '#33574F' : '#3C6358'}"/>`,
  );
  const posts = [40, 220, 400, 580, 760].map(x => `M${x} 190V452`);
  const baselineX = camera.x + camera.scale * 0.46;
  return `<rect width="800" height="460" fill="url(#sky)"/>${trees.join('')}
    <rect y="190" width="800" height="130" fill="url(#mesh)"/>
    <rect y="312" width="800" height="140" fill="#1F4038"/>
    <path d="M0 190H800M0 312H800${posts.join('')}" stroke="#18302B" stroke-width="4"/>
    <rect y="452" width="800" height="188" fill="#4A7560"/>
    <path d="M${baselineX + 50} 478H800V640H${baselineX - 18}z" fill="${palette.court}"/>
    <path d="M800 478H${baselineX + 50}L${baselineX - 20} 644M${baselineX + 40} 502H800" fill="none"
      stroke="#F3F5F2" stroke-width="5"/>`;
}

/** Returns one frame as an SVG document. */
export function renderScene(clip: DemoClip, timeSec: number): string {
  const { width, height } = DEMO_CLIP_SIZE;
  const { x, y, scale } = clip.camera;
  const ball = computeBallPosition(clip, timeSec);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#28456B"/><stop offset=".65" stop-color="#7C9DB5"/>
    </linearGradient>
    <pattern id="mesh" width="14" height="14" patternUnits="userSpaceOnUse">
      <path d="M0 0L14 14M14 0L0 14" stroke="#18302B" stroke-opacity=".3"/>
    </pattern>
    <filter id="shade"><feColorMatrix values=".75 0 0 0 0 0 .75 0 0 0 0 0 .75 0 0 0 0 0 1 0"/></filter>
    <g transform="${clip.isLeftHanded ? `translate(${width}) scale(-1 1)` : 'scale(1)'}">${renderCourt(clip)}
      <g transform="translate(${x} ${y}) scale(${scale} ${-scale})">
        ${renderFigure(clip, computeJoints(clip.keyframes, timeSec))}
        <circle cx="${ball.x}" cy="${ball.y}" r=".038" fill="#E2F04A"/>
      </g>
    </g>
  </svg>`;
}
