import type { ReactNode } from 'react';
import { SessionEditor } from '../../components/training/SessionEditor';
import { toSessionFormInput } from '../../domain/training/forms';
import { useToday } from '../../hooks/common/useClock';
import { useTrainingWrites } from '../../hooks/training/useTrainingWrites';
import type { ScreenProps } from '../../routes';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactNode {
  const { date, session } = route.params;
  const today = useToday();
  const { saveSession, deleteSession } = useTrainingWrites();
  return (
    <SessionEditor
      title={session ? 'Edit session' : 'Add session'}
      defaultValues={toSessionFormInput(session ?? { date }, session?.planned ?? date > today)}
      canChoosePlanned={!session?.sourceId}
      isDateFixed={Boolean(session?.sourceId)}
      onSave={values => saveSession(values, session)}
      deletion={
        session && {
          label: 'Delete session',
          message: 'It is removed from your week and from your training load.',
          onDelete: () => deleteSession(session),
        }
      }
    />
  );
}
