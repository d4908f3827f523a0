import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Txt } from '@/components/controls/Txt';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CATEGORY_NAMES, countOf } from '@/components/feedback/names';
import { readName } from '@/domain/text';
import { useAppDispatch } from '@/hooks/store';
import { filtered } from '@/redux/slices/filters';
import type { Filters } from '@/redux/slices/filters';

interface Props extends Pick<Filters, 'query' | 'category'> {
  /** Matches in other categories. */
  hidden: number;
  /** Close matches follow, and must stay in sight. */
  isBrief: boolean;
  onAdd: (name: string) => void;
}

export function NothingFound({ query, category, hidden, isBrief, onAdd }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const name = readName(query);
  const where = category === 'all' ? '' : ` in ${CATEGORY_NAMES[category]}`;
  const title = query.trim() === '' ? `Nothing${where} yet` : `No matches${where}`;
  const hiding =
    hidden > 0 ? `The category filter is hiding ${countOf(hidden, 'match', 'matches')}.` : undefined;

  const showAll = hidden > 0 && (
    <Button label="Show every category" onPress={() => dispatch(filtered({ category: 'all' }))} />
  );
  const add = name.ok && (
    <Button label={`Add “${name.value}”`} icon="plus" onPress={() => onAdd(name.value)} />
  );

  if (isBrief) {
    return (
      <View className="gap-2 pb-2">
        <Txt look="note" tone="muted">{`No exact match${where}. ${hiding ?? ''}`}</Txt>
        {showAll}
      </View>
    );
  }
  return (
    <EmptyState icon="search" title={title} message={hiding}>
      {showAll}
      {add}
    </EmptyState>
  );
}
