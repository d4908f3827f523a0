import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Scroller } from '@/components/layout/Scroller';
import type { Obstacle } from '@/redux/slices/session';

type Trouble = Obstacle | 'crashed';

const EXPLANATIONS: Record<Trouble, ComponentProps<typeof EmptyState>> = {
  damaged: {
    icon: 'alert-triangle',
    title: 'Your data is damaged',
    message:
      'The database could not be read. Nothing has been erased, so a backup of this device may still bring it back.',
  },
  'newer-release': {
    icon: 'download',
    title: 'Your data is from a newer release',
    message: 'Update the app to open it. Nothing has been changed.',
  },
  'in-use': {
    icon: 'copy',
    title: 'The app is open in another tab',
    message: 'Only one tab can use your data at a time. Close the other one, then try again.',
  },
  full: {
    icon: 'hard-drive',
    title: 'There is not enough space',
    message: 'Free some space on this device, then try again. Nothing has been erased.',
  },
  failed: {
    icon: 'alert-triangle',
    title: 'Your data could not be opened',
    message: 'Nothing has been erased. Try again, or restart the device.',
  },
  'erase-unfinished': {
    icon: 'trash-2',
    title: 'Deleting your data did not finish',
    message: 'The rest is deleted when you try again, or at the next start.',
  },
  crashed: {
    icon: 'alert-triangle',
    title: 'Something went wrong',
    message: 'Everything that you saved is safe.',
  },
};

/** Stands in for the whole app when it cannot go on. */
export function TroubleScreen({ trouble, onRetry }: { trouble: Trouble; onRetry: () => unknown }): ReactNode {
  return (
    <View className="flex-1" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Scroller>
        <EmptyState isWholeScreen {...EXPLANATIONS[trouble]}>
          <Button label="Try again" kind="solid" onPress={onRetry} />
        </EmptyState>
      </Scroller>
    </View>
  );
}
