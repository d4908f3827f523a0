import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/layout/Page';

const FATES = {
  deleted: { title: 'Deleted', icon: 'trash-2' },
  completed: { title: 'Completed', icon: 'check-circle' },
} as const;

interface Props {
  noun: 'item' | 'project';
  fate?: keyof typeof FATES;
  onBack: () => void;
}

/** A screen can lose its subject from another tab while it is open. */
export function GoneScreen({ noun, fate = 'deleted', onBack }: Props): ReactNode {
  return (
    <Page title={FATES[fate].title} onBack={onBack}>
      <EmptyState icon={FATES[fate].icon} title={`This ${noun} has been ${fate}`} />
    </Page>
  );
}
