import { type ReactNode, useState } from 'react';
import { WellnessFields } from '../../components/readiness/WellnessFields';
import { useNoteScreening } from '../../components/safety/useNoteScreening';
import { EditorScreen, Screen, Shimmer } from '../../components/ui';
import { createWellnessFormSchema, toWellnessFormInput } from '../../domain/readiness/wellness';
import { useAccount } from '../../hooks/common/useAccount';
import { useToday } from '../../hooks/common/useClock';
import { useRecentWellnessLogs, useSaveWellnessLog } from '../../hooks/readiness/useWellnessLog';

const TITLE = 'How do you feel?';

export function WellnessLogScreen(): ReactNode {
  const today = useToday();
  const { records: logs, status } = useRecentWellnessLogs(useAccount().userId);
  const saveLog = useSaveWellnessLog();
  const { screenNote, prompt } = useNoteScreening();
  // A reconnection sets the status back to loading, which must not unmount a half-filled form.
  const [isFormShown, setIsFormShown] = useState(status !== 'loading');
  if (!isFormShown && status !== 'loading') {
    setIsFormShown(true);
  }
  if (!isFormShown) {
    return (
      <Screen title={TITLE}>
        <Shimmer />
      </Screen>
    );
  }
  return (
    <>
      <EditorScreen
        title={TITLE}
        schema={createWellnessFormSchema(today)}
        defaultValues={toWellnessFormInput(today, logs)}
        saveLabel="Save log"
        savedMessage="Log saved"
        onSave={async values =>
          saveLog({ ...values, note: await screenNote(values.note, values.date) })
        }
      >
        {form => <WellnessFields form={form} logs={logs} today={today} />}
      </EditorScreen>
      {prompt}
    </>
  );
}
