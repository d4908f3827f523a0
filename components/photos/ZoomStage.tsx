import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../controls/IconButton';
import { Slide } from './Slide';
import type { SlideContent } from './Slide';

const PAGE_AFTER = 56;
const CLOSE_AFTER = 100;
const MOST_ZOOM = 5;
const GAP = 24;
const PAGING = { duration: 140 };

interface Props {
  slides: readonly SlideContent[];
  index: number;
  onPage: (index: number) => void;
  onClose: () => void;
  onTap?: () => void;
}

/** Pinch, pan and double tap on one photo of several. Only it and its two neighbours are held. */
export function ZoomStage({ slides, index, onPage, onClose, onTap }: Props): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<{ width: number; height: number }>();
  const [proportions, setProportions] = useState<Readonly<Record<string, number>>>({});
  const noteProportions = useCallback(
    (key: string, widthPerHeight: number) => setProportions((known) => ({ ...known, [key]: widthPerHeight })),
    [],
  );

  const shownKey = slides[index]?.key ?? '';
  useEffect(() => {
    if (isZoomed(zoom.current)) zoom.current?.reset(false);
  }, [shownKey, stage]);

  const turn = (by: number): void => {
    if (slides[index + by]) onPage(index + by);
  };
  const onPanEnd = ({
    translationX: x,
    translationY: y,
  }: {
    translationX: number;
    translationY: number;
  }): void => {
    if (isZoomed(zoom.current)) return;
    if (Math.abs(x) > Math.max(PAGE_AFTER, Math.abs(y))) turn(-Math.sign(x));
    else if (y > CLOSE_AFTER) onClose();
  };

  const widthPerHeight = proportions[shownKey];
  return (
    <View
      testID="zoom-stage"
      className="flex-1 justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
    >
      {stage && (
        <ResumableZoom
          ref={zoom}
          extendGestures
          panMode="friction"
          maxScale={MOST_ZOOM}
          onPanEnd={onPanEnd}
          onTap={onTap}
        >
          {/* As large as the photo, so that panning stops at its edge. */}
          <View
            className="items-center justify-center"
            style={widthPerHeight ? fitContainer(widthPerHeight, stage) : stage}
          >
            <Strip stage={stage} index={index}>
              {(at) =>
                slides[at] && (
                  <Slide key={slides[at].key} slide={slides[at]} onProportions={noteProportions} />
                )
              }
            </Strip>
          </View>
        </ResumableZoom>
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

function isZoomed(zoom: ResumableZoomRefType | null): boolean {
  return zoom !== null && zoom.getState().scale > 1.01;
}

interface StripProps {
  stage: { width: number; height: number };
  index: number;
  children: (index: number) => ReactNode;
}

/** Each slide has a fixed place on a strip that slides, so paging never moves or reloads a photo. */
function Strip({ stage, index, children }: StripProps): ReactNode {
  const pitch = stage.width + GAP;
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(-index * pitch, PAGING) }],
  }));
  return (
    <Animated.View key={pitch} style={[{ position: 'absolute', ...stage }, sliding]}>
      {[index - 1, index, index + 1].map((at) => (
        <View key={at} aria-hidden={at !== index} className="absolute" style={{ ...stage, left: at * pitch }}>
          {children(at)}
        </View>
      ))}
    </Animated.View>
  );
}
