import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Choice } from '@/components/controls/Choice';
import { IconButton } from '@/components/controls/IconButton';
import { showSheet } from '@/components/sheets/layers';
import type { ItemOrder } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import { useWrites } from '@/hooks/useWrites';

const ORDER_NAMES: Record<ItemOrder, string> = { name: 'By name and size', recent: 'Recently changed' };

export function OrderButton(): ReactNode {
  const order = useAppSelector((state) => state.settings.itemOrder);
  const { setSettings } = useWrites();

  const choose = async (): Promise<void> => {
    const itemOrder = await showSheet<ItemOrder>('Order', (close) => (
      <>
        <Choice kind="radio" label="Order" options={ORDER_NAMES} value={order} onChange={close} />
        <ButtonRow>
          <Button label="Cancel" onPress={() => close()} />
        </ButtonRow>
      </>
    ));
    if (itemOrder) await setSettings(() => ({ itemOrder }));
  };

  return (
    <IconButton
      label={`Order: ${ORDER_NAMES[order]}`}
      icon={order === 'name' ? 'list' : 'clock'}
      onPress={choose}
    />
  );
}
