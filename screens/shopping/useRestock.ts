import { quantitiesText } from '@/components/feedback/names';
import { useNumberText } from '@/components/feedback/numberText';
import { toast } from '@/components/feedback/toasts';
import { restock, undoRestock } from '@/domain/shopping/restock';
import type { TickPlace } from '@/domain/shopping/restock';
import { useWrites } from '@/hooks/useWrites';
import { settleLiveFields } from './useLiveField';

/** Adds ticked purchases to the shelf, says what was added, and offers to undo it. */
export function useRestock(): (place: TickPlace) => Promise<void> {
  const numbers = useNumberText();
  const { write } = useWrites();
  return async (place) => {
    if (!settleLiveFields()) return;
    const outcome = await write('add what you bought', restock(place));
    // The second of two taps finds nothing, and must not replace the first one's toast.
    if (!outcome.ok || outcome.value.length === 0) return;
    const receipt = outcome.value;
    toast('done', `Added ${quantitiesText(receipt, numbers)}`, () => write('undo', undoRestock(receipt)));
  };
}
