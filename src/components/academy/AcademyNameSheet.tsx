import type { ReactNode } from 'react';
import { useAcademyNameForm } from '../../hooks/academy/useAcademyForms';
import { Sheet } from '../ui';
import { AcademyNameField, SingleFieldSubmitButton } from './SingleFieldForm';

interface Props {
  /** Null creates the academy. */
  currentName: string | null;
  onClose(): void;
}

export function AcademyNameSheet({ currentName, onClose }: Props): ReactNode {
  const form = useAcademyNameForm(currentName, onClose);
  return (
    <Sheet title={currentName ? 'Rename academy' : 'Create your academy'} onClose={onClose}>
      <AcademyNameField form={form} />
      <SingleFieldSubmitButton form={form} label={currentName ? 'Save name' : 'Create academy'} />
    </Sheet>
  );
}
