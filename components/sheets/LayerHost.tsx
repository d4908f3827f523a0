import { Fragment, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TapShield } from '../controls/TapShield';
import { Covered } from '../layout/Covered';
import { currentLayers, watchLayers } from './layers';
import type { LayerProps } from './layers';
import { Sheet } from './Sheet';
import { useBackKey } from './useBackKey';

/** Shows sheets and full-window layers over the app. Only the topmost can be reached. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useSyncExternalStore(watchLayers, currentLayers);
  const top = layers.findLast((layer) => !layer.isLeaving);

  return (
    <>
      <Covered covered={top !== undefined} showsThrough>
        {children}
      </Covered>
      {layers.map((layer) => {
        const Frame = layer.kind === 'sheet' ? Sheet : FullWindow;
        return (
          <Fragment key={layer.key}>
            <Covered covered={layer !== top} showsThrough>
              <Frame layer={layer} isTop={layer === top} />
            </Covered>
            {layer.isLeaving && <TapShield />}
          </Fragment>
        );
      })}
    </>
  );
}

function FullWindow({ layer: { title, content, close, isLeaving }, isTop }: LayerProps): ReactNode {
  useBackKey(isTop ? close : undefined);
  if (isLeaving) return null;
  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={close} className="flex-1">
      {content}
    </View>
  );
}
