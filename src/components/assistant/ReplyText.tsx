import type { ReactNode } from 'react';
import { MEDICAL_NOTE, removeMedicalNote } from '../../domain/assistant/chat';
import { AppText } from '../ui';

export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <>
      <AppText selectable>{removeMedicalNote(text)}</AppText>
      <AppText variant="caption" color="textMuted">
        {MEDICAL_NOTE}
      </AppText>
    </>
  );
}
