import { useState } from 'react';
import type { ReactNode } from 'react';
import { Figure } from '@/components/cards/Figure';
import { Choice } from '@/components/controls/Choice';
import { NUMERIC } from '@/components/controls/TextBox';
import { useNumberText } from '@/components/feedback/numberText';
import { Entry } from '@/components/sheets/Entry';
import type { Close } from '@/components/sheets/layers';
import { adjusted, adjustStock } from '@/domain/inventory/stock';
import type { Adjustment } from '@/domain/inventory/stock';
import { exceeds } from '@/domain/numbers/decimal';
import { reject } from '@/domain/reading';
import type { Reader } from '@/domain/reading';
import type { DecimalText, Item } from '@/domain/records';
import { useWrites } from '@/hooks/useWrites';

const ADJUSTMENT_NAMES: Record<Adjustment, string> = { add: 'Add', take: 'Take off', set: 'Set' };

export function AdjustStock({ item, close }: { item: Item; close: Close<true> }): ReactNode {
  const numbers = useNumberText();
  const { attempt } = useWrites();
  const [how, setHow] = useState<Adjustment>('add');

  // Taking off more than there is would be clamped, which a typed amount must never be.
  const read: Reader<DecimalText> = (text) => {
    const amount = numbers.readQuantity(text);
    const isTooMuch = amount.ok && how === 'take' && exceeds(amount.value, item.quantity);
    return isTooMuch ? reject({ kind: 'too-large', most: item.quantity }) : amount;
  };

  const preview = (text: string): ReactNode => {
    const amount = read(text);
    const after = amount.ok ? numbers.amount(adjusted(item.quantity, how, amount.value), item.unit) : '—';
    return (
      <Figure
        label={`Now ${numbers.amount(item.quantity, item.unit)}, afterwards`}
        value={after}
        align="center"
      />
    );
  };

  return (
    <>
      <Choice kind="radio" label="Kind of change" options={ADJUSTMENT_NAMES} value={how} onChange={setHow} />
      <Entry
        label="Amount"
        caption={`Amount (${item.unit})`}
        read={read}
        hint={(text) => numbers.readsAs(text, read)}
        save={(amount) => attempt('change the quantity', adjustStock(item.id, how, amount))}
        close={close}
        {...NUMERIC}
      >
        {preview}
      </Entry>
    </>
  );
}
