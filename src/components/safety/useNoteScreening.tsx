import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { DateKey } from '../../domain/common/dates';
import { formatList } from '../../domain/common/format';
import {
  classifyMessage,
  isPrivateCategory,
  type SafetyCategory,
} from '../../domain/safety/classifyMessage';
import { getSafetyReply } from '../../domain/safety/replies';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useRecordWithheldNote } from '../../hooks/safety/useWithheldNotes';
import { AppText, Banner, Button, Sheet } from '../ui';

interface Props {
  category: SafetyCategory;
  canWithhold: boolean;
  onAnswer(isShared: boolean): void;
}

function SafetyReplySheet({ category, canWithhold, onAnswer }: Props): ReactNode {
  const user = useCurrentUser();
  const viewerNames =
    usePlayerSummary(user.id).record?.viewers.map(({ displayName }) => displayName) ?? [];
  const readers = formatList([...viewerNames, 'any parent or coach you add later']);
  return (
    <Sheet
      title={category === 'medical' ? 'Get help now' : "You're not on your own"}
      onClose={() => onAnswer(!canWithhold)}
    >
      <AppText>{getSafetyReply(category, user.role)}</AppText>
      {canWithhold ? (
        <>
          <Banner
            icon="lock"
            title="You choose who sees your note"
            message={`If you share it, ${readers} can read it. If you don't, the rest is saved without it.`}
          />
          <Button label="Don't share my note" onPress={() => onAnswer(false)} />
          <Button variant="secondary" label="Share my note" onPress={() => onAnswer(true)} />
        </>
      ) : (
        <Button label="OK" onPress={() => onAnswer(true)} />
      )}
    </Sheet>
  );
}

interface NoteScreening {
  /** Shows the fixed reply if `note` needs one. Resolves to the text to store: '' for a withheld note. */
  screenNote(note: string, date: DateKey): Promise<string>;
  prompt: ReactNode;
}

export function useNoteScreening(): NoteScreening {
  const { role } = useCurrentUser();
  const recordWithheldNote = useRecordWithheldNote();
  const [sheetProps, setSheetProps] = useState<Props | null>(null);

  async function screenNote(note: string, date: DateKey): Promise<string> {
    const category = classifyMessage(note);
    if (!category) {
      return note;
    }
    Keyboard.dismiss();
    const canWithhold = role === 'player' && isPrivateCategory(category);
    const isShared = await new Promise<boolean>(onAnswer =>
      setSheetProps({ category, canWithhold, onAnswer }),
    );
    setSheetProps(null);
    if (!isShared) {
      await recordWithheldNote(date);
    }
    return isShared ? note : '';
  }

  return { screenNote, prompt: sheetProps && <SafetyReplySheet {...sheetProps} /> };
}
