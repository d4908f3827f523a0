import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/layout/Page';

/** A record can be deleted from another tab while its screen is open. */
export function GoneScreen({ noun, onBack }: { noun: 'item' | 'project'; onBack: () => void }): ReactNode {
  return (
    <Page title="Deleted" onBack={onBack}>
      <EmptyState icon="trash-2" title={`This ${noun} has been deleted`} />
    </Page>
  );
}
