import type { IconSource } from '../ui';

export const ANALYSIS_ICONS = {
  play: { path: 'M8 5.5v13L18.5 12z', isFilled: true },
  pause: { path: 'M7 5.5h2.6v13H7zM14.4 5.5H17v13h-2.6z', isFilled: true },
  previousFrame: { path: 'M12.5 7L6 12l6.5 5zM17 7v10', isFilled: true },
  nextFrame: { path: 'M11.5 7l6.5 5l-6.5 5zM7 7v10', isFilled: true },
  loop: { path: 'M4.5 11.5V11a4 4 0 0 1 4-4H19l-3-3M19.5 12.5v.5a4 4 0 0 1-4 4H5l3 3' },
  sideBySide: { path: 'M3.5 5.5h7v13h-7zM13.5 5.5h7v13h-7z' },
  stacked: { path: 'M5.5 3.5h13v7h-13zM5.5 13.5h13v7h-13z' },
  mirror: { path: 'M12 3.5v17M8.5 7.5v10H3zM15.5 7.5v10H21z' },
  options: { path: [5, 11.5, 18].map(x => `M${x} 11.5h1v1h-1z`).join('') },
  undo: { path: 'M8.5 5L4.5 9l4 4M5 9h9.5a5 5 0 0 1 0 10H10' },
  move: {
    path: 'M12 3.5v17M3.5 12h17M9.5 6L12 3.5L14.5 6M9.5 18l2.5 2.5l2.5-2.5M6 9.5L3.5 12L6 14.5M18 9.5l2.5 2.5l-2.5 2.5',
  },
  line: { path: 'M5 19L19 5' },
  arrow: { path: 'M5 19L19 5M10.5 5H19v8.5' },
  circle: { path: 'M20 12a8 8 0 1 1-16 0a8 8 0 1 1 16 0' },
  freehand: { path: 'M3.5 14C7 7 10 4.5 11 6.5S7.5 17 10 18.5s5-8 7.5-7.5S17 17 20.5 16' },
  angle: { path: 'M14.5 4.5L4 19h16.5M9 12.2a8.5 8.5 0 0 1 3.5 6.8' },
} satisfies Record<string, IconSource>;
