import {
  academyNameSchema,
  createAcademyCallable,
  joinAcademyCallable,
  renameAcademyCallable,
} from '../../domain/academy/membership';
import { useCallable } from '../common/useCallable';
import { type SchemaForm, useSchemaForm } from '../common/useSchemaForm';

export type CodeForm = SchemaForm<{ code: string }, { code: string }>;
export type AcademyNameForm = SchemaForm<{ name: string }, { name: string }>;

export function useJoinForm(onJoined: (academyName: string) => unknown): CodeForm {
  const joinAcademy = useCallable(joinAcademyCallable);
  return useSchemaForm(joinAcademyCallable.request, { code: '' }, async values =>
    onJoined((await joinAcademy(values)).academyName),
  );
}

/** Renames the academy, or creates it when `currentName` is null. */
export function useAcademyNameForm(
  currentName: string | null,
  onSaved: () => unknown,
): AcademyNameForm {
  const saveAcademy = useCallable(
    currentName === null ? createAcademyCallable : renameAcademyCallable,
  );
  return useSchemaForm(academyNameSchema, { name: currentName ?? '' }, async values => {
    await saveAcademy(values);
    await onSaved();
  });
}
