import { useCallback, useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice } from '@/components/controls/Choice';
import { MainAction } from '@/components/controls/MainAction';
import { SearchBox } from '@/components/controls/SearchBox';
import { Txt } from '@/components/controls/Txt';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CATEGORY_NAMES } from '@/components/feedback/names';
import { useNumberText } from '@/components/feedback/numberText';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import type { Item } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSearchWarmUp } from '@/hooks/useSearchWarmUp';
import { selectShelf } from '@/redux/selectors/inventory';
import { filtered } from '@/redux/slices/filters';
import type { ListProps } from '../routes';
import { foundRows } from './foundRows';
import { NothingFound } from './NothingFound';
import { OrderButton } from './OrderButton';
import { StockRow } from './StockRow';

const CATEGORY_FILTERS = { all: 'All', ...CATEGORY_NAMES };

export function InventoryScreen({ open, selectedId }: ListProps): ReactNode {
  const dispatch = useAppDispatch();
  const numbers = useNumberText();
  const count = useAppSelector((state) => state.records.items.size);
  const { query, category } = useAppSelector((state) => state.filters);
  const order = useAppSelector((state) => state.settings.itemOrder);
  const shelf = useAppSelector(selectShelf);
  const rows = useMemo(() => foundRows(shelf), [shelf]);
  useSearchWarmUp();

  const addItem = (name?: string): void =>
    open('ItemEditor', { name, category: category === 'all' ? undefined : category });
  const openItem = useCallback((item: Item) => open('ItemDetail', { itemId: item.id }), [open]);
  const renderRow = useCallback(
    (item: Item) => <StockRow item={item} selected={item.id === selectedId} onPress={openItem} />,
    [selectedId, openItem],
  );

  const actions = count > 0 && (
    <>
      <Txt look="label" tone="muted">
        {numbers.amount(String(count), count === 1 ? 'item' : 'items')}
      </Txt>
      <OrderButton order={order} />
    </>
  );
  const note =
    count === 0 ? (
      <EmptyState
        icon="package"
        title="No materials yet"
        message="Add what is on your shelf, and you will know in the store what you already have."
      />
    ) : shelf.matches.length === 0 ? (
      <NothingFound
        query={query}
        category={category}
        hidden={shelf.hidden}
        isBrief={rows.length > 0}
        onAdd={addItem}
      />
    ) : null;

  return (
    <Page title="Inventory" actions={actions}>
      <View className="gap-1 px-gutter pt-3">
        <SearchBox value={query} onChange={(typed) => dispatch(filtered({ query: typed }))} />
        <Choice
          kind="filter"
          label="Category filter"
          options={CATEGORY_FILTERS}
          value={category}
          onChange={(chosen) => dispatch(filtered({ category: chosen }))}
        />
      </View>
      <RowList
        rows={rows}
        keyOf={(item) => item.id}
        renderRow={renderRow}
        header={note}
        filter={`${order} ${category} ${query}`}
      />
      <MainAction label="Add item" icon="plus" onPress={() => addItem()} />
    </Page>
  );
}
