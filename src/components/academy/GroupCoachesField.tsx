import type { ReactNode } from 'react';
import { toggleId } from '../../domain/academy/groups';
import type { Member } from '../../domain/academy/membership';
import { formatList } from '../../domain/common/format';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AppText, Chip, Field, Row } from '../ui';

interface Props {
  staff: readonly Member[];
  value: string[];
  onChange(coachIds: string[]): void;
  errorMessage?: string;
}

export function GroupCoachesField({ staff, value, onChange, errorMessage }: Props): ReactNode {
  const user = useCurrentUser();
  if (user.role !== 'director') {
    const otherNames = staff
      .filter(({ id }) => id !== user.id && value.includes(id))
      .map(({ displayName }) => displayName);
    return (
      <Field label="Coaches" hint="The director assigns coaches.">
        <AppText>{formatList(['You', ...otherNames])}</AppText>
      </Field>
    );
  }
  return (
    <Field
      label="Coaches"
      hint="They see the data of this group's players. You see every group."
      errorMessage={errorMessage}
    >
      <Row isWrapping>
        {staff.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="checkbox"
            label={displayName}
            icon={value.includes(id) ? 'check' : 'plus'}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleId(value, id))}
          />
        ))}
      </Row>
    </Field>
  );
}
