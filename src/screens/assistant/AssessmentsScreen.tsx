import type { ReactNode } from 'react';
import { AreaScoreBars } from '../../components/assistant/AreaScoreBars';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Icon,
  QueryState,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { toDateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { useParentAssessments } from '../../hooks/assistant/useParentAssessments';
import { useToday } from '../../hooks/common/useClock';
import type { ScreenProps } from '../../routes';

export function AssessmentsScreen({ navigation }: ScreenProps<'Assessments'>): ReactNode {
  const { records, status, hasMore, loadMore } = useParentAssessments();
  const today = useToday();
  return (
    <Screen title="Assessments">
      <Card tint="accent">
        <AppText variant="heading">How do you support your player?</AppText>
        <AppText color="textSecondary">
          Answer twelve short questions, and get ideas to try this week.
        </AppText>
        <Row>
          <Icon icon="lock" size={18} color="accent" />
          <AppText variant="caption" color="textSecondary">
            Your child and their coaches never see this, or that you took it.
          </AppText>
        </Row>
        <Button
          label="Start assessment"
          onPress={() => navigation.navigate('ParentQuestionnaire')}
        />
      </Card>
      <Section title="Past results">
        {records.map(({ id, createdAt, areaScores }) => (
          <Card
            key={id}
            onPress={() => navigation.navigate('ParentAssessmentResult', { assessmentId: id })}
          >
            <Row justify="space-between">
              <AppText variant="subheading">
                {formatRelativeDate(toDateKey(createdAt), today)}
              </AppText>
              <Icon icon="forward" size={18} color="textMuted" />
            </Row>
            <AreaScoreBars areaScores={areaScores} />
          </Card>
        ))}
        <QueryState status={status}>
          {records.length === 0 && (
            <EmptyState
              icon="clipboard"
              title="No results yet"
              message="Your scores and guidance will be kept here."
            />
          )}
          {hasMore && <Button variant="secondary" label="Show older results" onPress={loadMore} />}
        </QueryState>
      </Section>
    </Screen>
  );
}
