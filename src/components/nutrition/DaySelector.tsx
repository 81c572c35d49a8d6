import { type ReactNode, useState } from 'react';
import { DAY_TYPE_LABELS } from '../../domain/nutrition/labels';
import type { DayType } from '../../domain/nutrition/planTypes';
import {
  Banner,
  Button,
  ChoiceField,
  type IconSource,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  toChoiceOptions,
} from '../ui';

const DAY_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];
const DAY_TYPE_ICONS: Record<DayType, IconSource> = {
  matchday: 'trophy',
  training: 'ball',
  rest: 'moon',
};

export interface DaySelection {
  dayOffset: number;
  /** Replaces the scheduled day with an example of this type. */
  exampleDayType?: DayType;
}

interface Props {
  selection: DaySelection;
  scheduledDayType: DayType;
  onChange(selection: DaySelection): void;
}

export function DaySelector({ selection, scheduledDayType, onChange }: Props): ReactNode {
  const { dayOffset, exampleDayType } = selection;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayTypeLabel = DAY_TYPE_LABELS[exampleDayType ?? scheduledDayType];
  return (
    <>
      <Row isWrapping justify="space-between">
        <ChoiceField
          label="Day"
          isLabelHidden
          options={DAY_OPTIONS}
          value={dayOffset}
          onChange={value => onChange({ dayOffset: value })}
        />
        <Button
          variant="text"
          icon="down"
          label={dayTypeLabel}
          accessibilityLabel={`Type of day: ${dayTypeLabel}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {exampleDayType && (
        <Banner
          message={`This is an example ${dayTypeLabel.toLowerCase()}. The real plan hasn’t changed.`}
          action={{ label: 'Back to the real plan', onPress: () => onChange({ dayOffset }) }}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Look at a type of day" onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {toChoiceOptions(DAY_TYPE_LABELS).map(({ value, label }) => (
              <ListRow
                key={value}
                icon={DAY_TYPE_ICONS[value]}
                tone={value === scheduledDayType ? 'green' : 'neutral'}
                title={label}
                subtitle={value === scheduledDayType ? 'On the schedule' : 'See an example'}
                onPress={() => {
                  onChange({
                    dayOffset,
                    exampleDayType: value === scheduledDayType ? undefined : value,
                  });
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
