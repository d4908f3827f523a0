import type { ReactNode } from 'react';
import type { Share } from '@/domain/demand';
import type { Id } from '@/domain/records';
import { useNumberText } from '../feedback/numberText';
import { LinkRow } from './LinkRow';

interface Props {
  shares: readonly Share[];
  unit: string;
  onOpenProject: (projectId: Id) => unknown;
}

/** What each project needs of one item. */
export function ShareRows({ shares, unit, onOpenProject }: Props): ReactNode {
  const numbers = useNumberText();
  return shares.map(({ project, quantity }) => (
    <LinkRow
      key={project.id}
      title={project.title}
      status={project.status}
      value={numbers.amount(quantity, unit)}
      onPress={() => onOpenProject(project.id)}
    />
  ));
}
