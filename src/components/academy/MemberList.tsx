import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeMemberCallable } from '../../domain/academy/membership';
import { filterByName } from '../../domain/academy/names';
import {
  type MemberEntry,
  type MemberRole,
  useMemberEntries,
} from '../../hooks/academy/useMemberEntries';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCallable } from '../../hooks/common/useCallable';
import { spacing } from '../../theme';
import {
  Avatar,
  ChoiceField,
  Column,
  ConfirmationPrompt,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryState,
  toChoiceOptions,
} from '../ui';
import { CoachRequestList } from './CoachRequestList';
import { NameSearchField } from './NameSearchField';

const ROLE_TAB_LABELS: Record<MemberRole, string> = {
  coach: 'Coaches',
  player: 'Players',
  parent: 'Parents',
};
const REJOIN_NOTE = 'They can join again unless you replace the invite code.';
const REMOVAL_MESSAGES: Record<MemberRole, string> = {
  coach: 'They lose access to every player at once. Their groups stay with you.',
  player: `They leave their groups and keep their history. Staff stop seeing their data at once. ${REJOIN_NOTE}`,
  parent: `They stay linked to their children. ${REJOIN_NOTE}`,
};

/** The director's list of members. `coachFooter` follows the coaches. */
export function MemberList({ coachFooter }: { coachFooter: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const removeMember = useCallable(removeMemberCallable);
  const [role, setRole] = useState<MemberRole>('coach');
  const [searchText, setSearchText] = useState('');
  const [memberToRemove, setMemberToRemove] = useState<MemberEntry | null>(null);
  const { records: members, status } = useMemberEntries(role);
  const matches = useMemo(() => filterByName(members, searchText), [members, searchText]);
  const pluralRole = ROLE_TAB_LABELS[role].toLowerCase();

  return (
    <>
      <FlashList
        data={status === 'ready' ? matches : []}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="xl" style={styles.header}>
            <CoachRequestList />
            <Column>
              <ChoiceField
                isLabelHidden
                label="Show"
                layout="fill"
                options={toChoiceOptions(ROLE_TAB_LABELS)}
                value={role}
                onChange={setRole}
              />
              {members.length > 0 && (
                <NameSearchField value={searchText} onChange={setSearchText} />
              )}
            </Column>
          </Column>
        }
        renderItem={({ item: member }) => (
          <View style={styles.row}>
            <ListGroup>
              <ListRow
                leading={<Avatar displayName={member.displayName} />}
                title={member.displayName}
                subtitle={member.groupNames}
                control={
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={`Remove ${member.displayName}`}
                    onPress={() => setMemberToRemove(member)}
                  />
                }
              />
            </ListGroup>
          </View>
        )}
        ListEmptyComponent={
          <QueryState status={status} shimmerHeights={[64, 64, 64]}>
            {members.length > 0 ? (
              <EmptyState
                icon="search"
                tone="neutral"
                title={`No ${pluralRole} with that name`}
                message="Check the spelling, or try the first name alone."
              />
            ) : (
              <EmptyState
                icon="people"
                title={`No ${pluralRole} yet`}
                message="They join with the invite code."
                action={{
                  label: 'Show invite code',
                  onPress: () => navigation.navigate('InviteCode'),
                }}
              />
            )}
          </QueryState>
        }
        ListFooterComponent={<View style={styles.footer}>{role === 'coach' && coachFooter}</View>}
      />
      {memberToRemove && (
        <ConfirmationPrompt
          title={`Remove ${memberToRemove.displayName}?`}
          message={REMOVAL_MESSAGES[role]}
          confirmLabel="Remove"
          onConfirm={() => removeMember({ memberId: memberToRemove.id })}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.base },
  header: { marginBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
  footer: { marginTop: spacing.base },
});
