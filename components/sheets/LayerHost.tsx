import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Covered } from '../layout/Covered';
import { currentLayers, watchLayers } from './layers';
import { Sheet } from './Sheet';
import { useBackKey } from './useBackKey';

/** Shows sheets and full-window layers over the app. Only the topmost can be reached. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useSyncExternalStore(watchLayers, currentLayers);
  const top = layers.findLast((layer) => !layer.isLeaving);
  useBackKey(top?.close);

  return (
    <>
      <Covered covered={top !== undefined} showsThrough>
        {children}
      </Covered>
      {layers.map((layer) => (
        <Covered key={layer.key} covered={layer !== top} showsThrough>
          {layer.kind === 'sheet' ? (
            <Sheet layer={layer} />
          ) : (
            <View
              role="dialog"
              aria-label={layer.title}
              onAccessibilityEscape={layer.close}
              className="flex-1"
            >
              {layer.content}
            </View>
          )}
        </Covered>
      ))}
    </>
  );
}
