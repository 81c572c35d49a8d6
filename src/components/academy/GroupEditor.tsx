import type { ReactNode } from 'react';
import {
  buildGroupEdit,
  deleteGroupCallable,
  type Group,
  type GroupForm,
  groupFormSchema,
  saveGroupCallable,
} from '../../domain/academy/groups';
import type { Member } from '../../domain/academy/membership';
import type { AcademyPlayer } from '../../hooks/academy/useAcademyPlayers';
import { useCallable } from '../../hooks/common/useCallable';
import { EditorScreen, FormField, FormTextField } from '../ui';
import { GroupCoachesField } from './GroupCoachesField';
import { GroupPlayersField } from './GroupPlayersField';

interface Props {
  /** The group as it was when the editor opened; null for a new one. */
  group: Group | null;
  staff: readonly Member[];
  players: readonly AcademyPlayer[];
}

export function GroupEditor({ group, staff, players }: Props): ReactNode {
  const saveGroup = useCallable(saveGroupCallable);
  const deleteGroup = useCallable(deleteGroupCallable);

  function saveForm(form: GroupForm): Promise<unknown> {
    const edit = buildGroupEdit(group, form);
    // Someone who left the lists after being ticked has no row to untick.
    const listedIds = new Set([...staff, ...players].map(({ id }) => id));
    return saveGroup({
      ...edit,
      addedCoachIds: edit.addedCoachIds.filter(id => listedIds.has(id)),
      addedPlayerIds: edit.addedPlayerIds.filter(id => listedIds.has(id)),
    });
  }

  const { name = '', coachIds = [], playerIds = [] } = group ?? {};
  return (
    <EditorScreen
      title={group ? 'Edit group' : 'New group'}
      schema={groupFormSchema}
      defaultValues={{ name, coachIds, playerIds, isMove: true }}
      saveLabel="Save group"
      savedMessage="Group saved"
      onSave={saveForm}
      deletion={
        group
          ? {
              label: 'Delete group',
              message:
                'The group, its upcoming sessions and its list of assessments are removed. Its players stay in the academy and keep their history.',
              onDelete: () => deleteGroup({ groupId: group.id }),
            }
          : undefined
      }
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="name" label="Group name" autoCapitalize="words" />
          <FormField control={control} name="coachIds">
            {field => <GroupCoachesField {...field} staff={staff} />}
          </FormField>
          <FormField control={control} name="isMove">
            {move => (
              <FormField control={control} name="playerIds">
                {field => (
                  <GroupPlayersField {...field} group={group} players={players} move={move} />
                )}
              </FormField>
            )}
          </FormField>
        </>
      )}
    </EditorScreen>
  );
}
