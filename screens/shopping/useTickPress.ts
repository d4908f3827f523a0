import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { lightTap } from '@/components/feedback/haptics';
import type { ShoppingLine } from '@/domain/shopping/list';
import { setTicked } from '@/domain/shopping/ticks';
import { useWrites } from '@/hooks/useWrites';
import { settleLiveFields } from './useLiveField';

type TickPress = Pick<PressableProps, 'onPointerDown' | 'onPointerCancel'> & { onPress: () => void };

/** The handlers of a line's checkbox, in the list and in its controls. */
export function useTickPress(line: ShoppingLine): TickPress {
  const { write } = useWrites();
  const ticked = line.tick !== undefined;
  // In a browser, pressing blurs a typed quantity, which ticks the line before the finger lifts.
  // That press must not turn into an untick.
  const wasTicked = useRef<boolean>(undefined);

  return {
    onPointerDown: () => (wasTicked.current = ticked),
    onPointerCancel: () => (wasTicked.current = undefined),
    onPress() {
      const wanted = !(wasTicked.current ?? ticked);
      wasTicked.current = undefined;
      if (!settleLiveFields()) return;
      lightTap();
      void write('save the tick', setTicked(line.item.id, wanted));
    },
  };
}
