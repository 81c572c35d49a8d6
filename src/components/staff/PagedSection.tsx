import type { ReactNode } from 'react';
import type { PagedRecordsResult } from '../../hooks/common/useRecords';
import { AppText, Button, Card, QueryState, Section } from '../ui';

interface Props {
  title: string;
  result: PagedRecordsResult<unknown>;
  emptyMessage: string;
  children: ReactNode;
}

export function PagedSection({ title, result, emptyMessage, children }: Props): ReactNode {
  return (
    <Section title={title}>
      {result.records.length > 0 && children}
      <QueryState status={result.status} shimmerHeights={[64]}>
        {result.records.length === 0 && (
          <Card>
            <AppText color="textMuted">{emptyMessage}</AppText>
          </Card>
        )}
        {result.hasMore && <Button variant="text" label="Show older" onPress={result.loadMore} />}
      </QueryState>
    </Section>
  );
}
