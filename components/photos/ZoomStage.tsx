import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Preview } from './Slide';
import type { SlideContent } from './Slide';
import { ZoomSurface } from './ZoomSurface';
import type { Size } from './ZoomSurface';

interface Props {
  slides: readonly SlideContent[];
  index: number;
  onPage: (index: number) => void;
  onClose: () => void;
  onTap?: () => void;
}

/** One photo of several, to zoom and to page through. The first frame is its thumbnail, and the gestures follow. */
export function ZoomStage({ slides, index, onPage, onClose, onTap }: Props): ReactNode {
  const [size, setSize] = useState<Size>();
  const [proportions, setProportions] = useState<Readonly<Record<string, number>>>({});
  const shown = slides[index];
  const widthPerHeight = shown && proportions[shown.key];

  const turn = (by: number): void => {
    if (slides[index + by]) onPage(index + by);
  };

  return (
    <View
      testID="zoom-stage"
      className="flex-1 justify-center overflow-hidden web:overflow-clip"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {shown && widthPerHeight === undefined && <Preview path={shown.path} />}
      {size && (
        <ZoomSurface
          slides={slides}
          index={index}
          size={size}
          widthPerHeight={widthPerHeight}
          onProportions={(key, ratio) => setProportions((known) => ({ ...known, [key]: ratio }))}
          onTurn={turn}
          onClose={onClose}
          onTap={onTap}
        />
      )}
      {slides.length > 1 && (
        <>
          <IconButton
            label="Previous"
            icon="chevron-left"
            disabled={index === 0}
            onPress={() => turn(-1)}
            className="absolute left-2 bg-scrim"
          />
          <IconButton
            label="Next"
            icon="chevron-right"
            disabled={index === slides.length - 1}
            onPress={() => turn(1)}
            className="absolute right-2 bg-scrim"
          />
        </>
      )}
    </View>
  );
}
