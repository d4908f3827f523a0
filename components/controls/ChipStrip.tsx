import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ViewProps } from 'react-native';

/** One line of chips that scrolls sideways, out to the edges of the page. */
export function ChipStrip(group: ViewProps): ReactNode {
  return (
    <View className="-mx-gutter">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        <View className="flex-row gap-1 px-gutter" {...group} />
      </ScrollView>
    </View>
  );
}
