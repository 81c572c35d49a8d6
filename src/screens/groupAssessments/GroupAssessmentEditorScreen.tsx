import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { PlayerScoreCard } from '../../components/groupAssessments/PlayerScoreCard';
import { ScoreKeypad } from '../../components/groupAssessments/ScoreKeypad';
import { SelectableScoreRow } from '../../components/groupAssessments/ScoreRow';
import { GroupGuard } from '../../components/staff/GroupGuard';
import {
  Button,
  ConfirmationPrompt,
  DateField,
  DiscardGuard,
  ErrorBanner,
  ListGroup,
  Screen,
  Section,
  useToast,
} from '../../components/ui';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { getFirstName } from '../../domain/common/format';
import type { GroupRoster } from '../../domain/staff/roster';
import { useAction } from '../../hooks/common/useAction';
import { useToday } from '../../hooks/common/useClock';
import {
  type AssessmentTarget,
  useAssessmentDraft,
} from '../../hooks/groupAssessments/useAssessmentDraft';
import { useScoreEntry } from '../../hooks/groupAssessments/useScoreEntry';
import type { ScreenProps } from '../../routes';

type Confirmation = Omit<Parameters<typeof ConfirmationPrompt>[0], 'onClose'>;

interface Props {
  roster: GroupRoster;
  target: AssessmentTarget;
}

function AssessmentForm({ roster, target }: Props): ReactNode {
  const { group, players } = roster;
  const { template } = target;
  const { name, items } = ASSESSMENT_TEMPLATES[template];
  const today = useToday();
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const editor = useAssessmentDraft(target);
  const { cursor, moveCursor, ...entry } = useScoreEntry(roster, template, editor);
  const selectPlayer = useCallback(
    (playerId: string) => {
      moveCursor({ playerId, itemIndex: 0 });
      scrollRef.current?.scrollTo({ y: 0 });
    },
    [moveCursor],
  );
  const save = useAction(async () => {
    await editor.saveDraft();
    showToast('Assessment saved');
    setIsFinished(true);
  });
  const { date, scores } = editor.draft;
  const activePlayer = players.find(({ id }) => id === cursor?.playerId);
  const scoredCount = players.filter(({ id }) => id in scores).length;
  const saveProps = {
    accessibilityLabel: 'Save assessment',
    isDisabled: scoredCount === 0 || !editor.hasChanges,
    onPress: save.runAction,
  };
  const renderRemovalButton = (
    label: string,
    message: string,
    removeScores: () => Promise<void>,
  ): ReactNode => (
    <Button
      variant="destructive"
      label={label}
      onPress={() =>
        setConfirmation({
          title: `${label}?`,
          message,
          confirmLabel: label.split(' ')[0],
          onConfirm: () => removeScores().then(() => setIsFinished(true)),
        })
      }
    />
  );

  return (
    <Screen
      title={name}
      subtitle={editor.hasChanges ? `${group.name} · draft kept` : group.name}
      scrollRef={scrollRef}
      headerAction={activePlayer && <Button variant="text" label="Save" {...saveProps} />}
      footer={
        <>
          <ErrorBanner message={save.errorMessage ?? editor.storageErrorMessage} />
          {cursor && activePlayer ? (
            <ScoreKeypad
              prompt={`${getFirstName(activePlayer.displayName)}, ${items[cursor.itemIndex].label.toLowerCase()}`}
              skipAction={{
                label: activePlayer.id in scores ? 'Next player' : 'Skip player',
                onPress: entry.skipPlayer,
              }}
              onScore={entry.enterScore}
            />
          ) : (
            <Button label="Save assessment" {...saveProps} />
          )}
        </>
      }
    >
      {cursor && activePlayer && (
        <PlayerScoreCard
          displayName={activePlayer.displayName}
          caption={`Player ${players.indexOf(activePlayer) + 1} of ${players.length}`}
          template={template}
          scores={scores[activePlayer.id]}
          itemIndex={cursor.itemIndex}
          onSelectItem={itemIndex => moveCursor({ ...cursor, itemIndex })}
          onClear={() =>
            setConfirmation({
              title: 'Clear these scores?',
              message: `${activePlayer.displayName} is left out unless you score them again.`,
              confirmLabel: 'Clear scores',
              onConfirm: () => entry.clearPlayer(activePlayer.id),
            })
          }
        />
      )}
      <Section title={`${scoredCount} of ${players.length} scored`}>
        <ListGroup>
          {players.map(({ id, displayName }) => (
            <SelectableScoreRow
              key={id}
              playerId={id}
              title={displayName}
              template={template}
              scores={scores[id]}
              emptyLabel={entry.absentIds.has(id) ? 'Absent' : undefined}
              onSelect={selectPlayer}
            />
          ))}
        </ListGroup>
      </Section>
      <DateField
        label="Date"
        value={date}
        maxDate={today}
        onChange={nextDate => editor.updateDraft({ date: nextDate })}
      />
      {editor.hasChanges &&
        renderRemovalButton(
          'Discard draft',
          "The scores you haven't saved are removed.",
          editor.discardDraft,
        )}
      {target.assessment &&
        renderRemovalButton(
          'Delete assessment',
          "Its scores are removed from the group and from each player's profile.",
          editor.deleteAssessment,
        )}
      <DiscardGuard hasChanges={editor.storageErrorMessage !== null} isFinished={isFinished} />
      {confirmation && (
        <ConfirmationPrompt {...confirmation} onClose={() => setConfirmation(null)} />
      )}
    </Screen>
  );
}

export function GroupAssessmentEditorScreen({
  route,
}: ScreenProps<'GroupAssessmentEditor'>): ReactNode {
  return (
    <GroupGuard groupId={route.params.groupId}>
      {roster => <AssessmentForm roster={roster} target={route.params} />}
    </GroupGuard>
  );
}
