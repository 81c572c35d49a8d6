/** The demo account that `--history` adds. */
export const HISTORY_PLAYER = { id: 'alex', displayName: 'Alex Rivera' };
