import type { ReactNode } from 'react';
import { IconButton, TextField } from '../ui';

interface Props {
  value: string;
  onChange(text: string): void;
}

export function NameSearchField({ value, onChange }: Props): ReactNode {
  return (
    <TextField
      isLabelHidden
      label="Search by name"
      placeholder="Search by name"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChange={onChange}
      accessory={
        value !== '' && (
          <IconButton
            icon="close"
            color="textSecondary"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
