import { memo } from 'react';
import type { ReactNode } from 'react';
import { ShoppingCard } from '@/components/cards/ShoppingCard';
import { nameAndSize } from '@/components/feedback/names';
import { showSheet } from '@/components/sheets/layers';
import type { ShoppingLine } from '@/domain/shopping/list';
import type { ListProps } from '../routes';
import { LineSheet } from './LineSheet';
import { useTickPress } from './useTickPress';

interface Props extends Pick<ListProps, 'open'> {
  line: ShoppingLine;
  selected: boolean;
}

export const ShoppingRow = memo(function ShoppingRow({ line, selected, open }: Props): ReactNode {
  const tickPress = useTickPress(line);
  const itemId = line.item.id;
  return (
    <ShoppingCard
      line={line}
      selected={selected}
      onViewPhoto={() => open('StoreViewer', { itemId })}
      onPress={() =>
        showSheet(nameAndSize(line.item), (close) => <LineSheet itemId={itemId} open={open} close={close} />)
      }
      tickPress={tickPress}
    />
  );
});
