import type { ReactNode } from 'react';
import { HISTORY_PLAYER } from '../../history/historyPlayer';
import { getDemoEmail } from '../../seed/people';
import { restartApp } from '../panel/phoneFrame';

/** Offers the player of `--history`. */
export function PanelSection(): ReactNode {
  const fileName: string | undefined = import.meta.env.VITE_HISTORY_FILE_NAME;
  const email = getDemoEmail(HISTORY_PLAYER.id);
  return fileName ? (
    <>
      <h2>History file</h2>
      <button title={email} onClick={() => restartApp({ account: email })}>
        {HISTORY_PLAYER.displayName}
        <small>{fileName}</small>
      </button>
    </>
  ) : null;
}
