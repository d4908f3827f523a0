import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Figure } from '@/components/cards/Figure';
import { ItemName } from '@/components/cards/ItemName';
import { Txt } from '@/components/controls/Txt';
import { nameAndSize, someOf } from '@/components/feedback/names';
import { useNumberText } from '@/components/feedback/numberText';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { ZERO } from '@/domain/numbers/decimal';
import { competitionFor, ownShortfall } from '@/domain/projects/materials';
import type { Material } from '@/domain/projects/materials';
import { useAppSelector } from '@/hooks/store';
import { editRequired } from './askRequired';

export const MaterialRow = memo(function MaterialRow(material: Material): ReactNode {
  const { item, requirement } = material;
  const numbers = useNumberText();
  const competition = useAppSelector(({ records }) => {
    const { others, shortTogether } = competitionFor(material, records);
    if (others.length === 0) return null;
    const together =
      shortTogether === ZERO ? 'enough for all' : `${numbers.quantity(shortTogether)} short together`;
    return `Also needed by ${someOf(others.map((project) => project.title))}: ${together}`;
  });

  const shortfall = ownShortfall(material);
  const required = numbers.amount(requirement.requiredQty, item.unit);
  const inStock = numbers.amount(item.quantity, item.unit);
  const short = numbers.amount(shortfall, item.unit);
  const facts = [
    nameAndSize(item),
    `required ${required}`,
    `in stock ${inStock}`,
    `short ${short}`,
    competition,
  ];
  return (
    <Card label={facts.filter(Boolean).join(', ')} onPress={() => editRequired(material)}>
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <Thumbnail path={item.photoPath} placeholder={item.category} className="size-12" />
          <View className="flex-1">
            <ItemName item={item} />
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
          <Figure label="Required" value={required} />
          <Figure label="In stock" value={inStock} />
          <Figure label="Short" value={short} tone={shortfall === ZERO ? 'muted' : 'red'} />
        </View>
        {competition !== null && (
          <Txt look="note" tone="muted" className="px-1">
            {competition}
          </Txt>
        )}
      </View>
    </Card>
  );
});
