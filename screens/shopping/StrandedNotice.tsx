import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { quantitiesText, sentence } from '@/components/feedback/names';
import { Notice } from '@/components/feedback/Notice';
import { useNumberText } from '@/components/feedback/numberText';
import { dismissStranded } from '@/domain/shopping/restock';
import { useAppSelector } from '@/hooks/store';
import { useWrites } from '@/hooks/useWrites';
import { selectStranded } from '@/redux/selectors/shopping';
import { useRestock } from './useRestock';

/** A tick is a purchase, so one whose line has left the list is offered here and not dropped. */
export function StrandedNotice(): ReactNode {
  const numbers = useNumberText();
  const { write } = useWrites();
  const restock = useRestock();
  const stranded = useAppSelector(selectStranded);
  if (stranded.length === 0) return null;

  return (
    <View className="py-2">
      <Notice
        message={sentence(
          `Ticked as bought, but no longer on the list: ${quantitiesText(stranded, numbers)}`,
        )}
      >
        <Button label="Dismiss" onPress={() => write('dismiss the ticks', dismissStranded())} />
        <Button label="Add to inventory" kind="solid" onPress={() => restock('stranded')} />
      </Notice>
    </View>
  );
}
