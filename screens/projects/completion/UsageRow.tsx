import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CostFigure } from '@/components/cards/CostFigure';
import { ItemName } from '@/components/cards/ItemName';
import { Field } from '@/components/controls/Field';
import { NUMERIC } from '@/components/controls/TextBox';
import { Txt } from '@/components/controls/Txt';
import { nameAndSize } from '@/components/feedback/names';
import { useNumberText } from '@/components/feedback/numberText';
import { errorOf } from '@/components/feedback/problemText';
import { Beside } from '@/components/layout/Beside';
import { ZERO } from '@/domain/numbers/decimal';
import { isClamped, usageOf } from '@/domain/projects/completion';
import type { Usage } from '@/domain/projects/completion';
import type { Material } from '@/domain/projects/materials';
import type { Id } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';

interface Props extends Material {
  text: string;
  onType: (requirementId: Id, text: string) => void;
}

export const UsageRow = memo(function UsageRow({ item, requirement, text, onType }: Props): ReactNode {
  const numbers = useNumberText();
  const ticks = useAppSelector((state) => state.records.ticks);
  const used = numbers.readQuantity(text);
  const usage = used.ok ? usageOf({ item, requirement }, used.value, ticks) : undefined;
  return (
    <View className="gap-2 border-b border-hairline py-3">
      <View>
        <ItemName item={item} />
      </View>
      <Beside figure={<CostFigure unitPrice={item.unitPrice} unit={item.unit} cost={usage?.cost ?? null} />}>
        <Field
          label={`Used ${nameAndSize(item)}`}
          caption={`Used (${item.unit})`}
          value={text}
          error={errorOf(used, numbers)}
          hint={numbers.readsAs(text, numbers.readQuantity)}
          onChangeText={(typed) => onType(requirement.id, typed)}
          {...NUMERIC}
        />
      </Beside>
      {usage && <StockLeft usage={usage} />}
    </View>
  );
});

function StockLeft({ usage }: { usage: Usage }): ReactNode {
  const { amount } = useNumberText();
  const { unit } = usage.item;
  const bought =
    usage.bought === ZERO
      ? ''
      : `The ${amount(usage.bought, unit)} that you ticked as bought go into stock first. `;
  const left = isClamped(usage)
    ? `That is more than the ${amount(usage.available, unit)} in stock. Stock stops at 0.`
    : `${amount(usage.left, unit)} will be left.`;
  return (
    <Txt look="note" tone={isClamped(usage) ? 'amber' : 'muted'}>
      {bought + left}
    </Txt>
  );
}
