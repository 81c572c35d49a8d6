import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AttendanceRow } from '../../components/attendance/AttendanceRow';
import { GroupGuard } from '../../components/staff/GroupGuard';
import { RowList } from '../../components/staff/RowList';
import {
  AppText,
  Banner,
  Button,
  Column,
  ConfirmationPrompt,
  DateField,
  DiscardGuard,
  ErrorBanner,
  Row,
  Screen,
  useToast,
} from '../../components/ui';
import { formatMarkSummary, getAttendanceWindowStart } from '../../domain/attendance/rates';
import type { DateKey } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/format';
import type { GroupRoster } from '../../domain/staff/roster';
import { useAttendanceDraft } from '../../hooks/attendance/useAttendanceDraft';
import { useAction } from '../../hooks/common/useAction';
import { useToday } from '../../hooks/common/useClock';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';

function AttendanceForm({ roster }: { roster: GroupRoster }): ReactNode {
  const today = useToday();
  const showToast = useToast();
  const [date, setDate] = useState(today);
  const [requestedDate, setRequestedDate] = useState<DateKey | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const editor = useAttendanceDraft(roster, date);
  const save = useAction(async () => {
    await editor.saveDraft();
    showToast('Attendance saved');
    setIsFinished(true);
  });
  const statuses = roster.players.map(({ id }) => editor.statuses.get(id) ?? null);
  const header = (
    <Row isWrapping align="stretch" style={styles.header}>
      <Column style={styles.date}>
        <DateField
          label="Date"
          isLabelHidden
          value={date}
          minDate={getAttendanceWindowStart(today)}
          maxDate={today}
          onChange={nextDate =>
            editor.hasChanges && nextDate !== date ? setRequestedDate(nextDate) : setDate(nextDate)
          }
        />
      </Column>
      <Button
        variant="secondary"
        icon="check"
        label="All present"
        isFlexible
        isDisabled={!statuses.includes(null)}
        onPress={editor.markAllPresent}
      />
    </Row>
  );

  return (
    <Screen
      title="Attendance"
      isScrollable={false}
      subtitle={roster.group.name}
      footer={
        <>
          <ErrorBanner message={save.errorMessage} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {editor.queryStatus === 'loading' && !editor.hasChanges
              ? 'Checking for saved marks…'
              : formatMarkSummary(statuses)}
          </AppText>
          <Button
            label="Save attendance"
            isDisabled={!editor.hasChanges}
            onPress={save.runAction}
          />
        </>
      }
    >
      <RowList
        items={roster.players}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Column>
            {editor.queryStatus !== 'ready' && editor.queryStatus !== 'loading' && (
              <Banner
                icon="offline"
                message="Marks that were already sent can't be shown right now. Yours are added to them later."
              />
            )}
            {statuses.some(Boolean) && (
              <Button variant="text" label="Clear all marks" onPress={editor.clearMarks} />
            )}
          </Column>
        }
        renderRow={({ id, displayName }) => (
          <AttendanceRow
            playerId={id}
            displayName={displayName}
            status={editor.statuses.get(id) ?? null}
            onMark={editor.markPlayer}
          />
        )}
      />
      <DiscardGuard hasChanges={editor.hasChanges} isFinished={isFinished} />
      {requestedDate && (
        <ConfirmationPrompt
          title={`Save ${formatDate(date)} first?`}
          message={`Your marks are saved, then ${formatDate(requestedDate)} opens.`}
          confirmLabel="Save and change date"
          isDestructive={false}
          onConfirm={() => editor.saveDraft().then(() => setDate(requestedDate))}
          onClose={() => setRequestedDate(null)}
        />
      )}
    </Screen>
  );
}

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  return (
    <GroupGuard groupId={route.params.groupId}>
      {roster => <AttendanceForm roster={roster} />}
    </GroupGuard>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.base }, date: { flexGrow: 1 } });
