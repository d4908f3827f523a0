import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/cards/Figure';
import { LinkRow } from '@/components/cards/LinkRow';
import { ShareRows } from '@/components/cards/ShareRows';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useNumberText } from '@/components/feedback/numberText';
import { Section } from '@/components/layout/Section';
import type { Close } from '@/components/sheets/layers';
import type { Id } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { selectLine } from '@/redux/selectors/shopping';
import type { ListProps } from '../routes';
import { BoughtControls } from './BoughtControls';

interface Props extends Pick<ListProps, 'open'> {
  itemId: Id;
  close: Close;
}

/** Why a line is on the list, and how much of it was bought. */
export function LineSheet({ itemId, open, close }: Props): ReactNode {
  const numbers = useNumberText();
  const line = useAppSelector((state) => selectLine(state, itemId));
  if (!line) return null;

  const { item, demand } = line;
  const follow: ListProps['open'] = (name, params) => {
    close();
    open(name, params);
  };
  return (
    <>
      <Section title="Needed by">
        <ShareRows
          shares={demand.shares}
          unit={item.unit}
          onOpenProject={(projectId) => follow('ProjectDetail', { projectId })}
        />
        <LinkRow
          title="In stock"
          value={numbers.amount(item.quantity, item.unit)}
          onPress={() => follow('ItemDetail', { itemId })}
        />
      </Section>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label="Needed" value={numbers.amount(demand.need, item.unit)} />
        <Figure label="To buy" value={numbers.amount(line.shortfall, item.unit)} tone="red" />
        <Figure label="Cost" value={numbers.money(line.cost)} />
      </View>
      <View className="rounded-card bg-panel p-3">
        <BoughtControls line={line} />
      </View>
      <ButtonRow>
        <Button label="Close" onPress={() => close()} />
      </ButtonRow>
    </>
  );
}
