import { useState } from 'react';
import type { ReactNode } from 'react';
import { Txt } from '../controls/Txt';
import { showScreen } from '../sheets/layers';
import { DarkPage } from './DarkPage';
import type { SlideContent } from './Slide';
import { ZoomStage } from './ZoomStage';

type Photo = Pick<SlideContent, 'key' | 'path' | 'description'>;

/** Opens the full-screen zoom view. */
export function viewPhotos(photos: readonly Photo[], startAt = 0): Promise<unknown> {
  const slides = photos.map((photo) => ({ ...photo, standIn: 'No photo' }));
  return showScreen('Photo', (close) => (
    <PhotoViewer slides={slides} startAt={startAt} onClose={() => close()} />
  ));
}

interface Props {
  slides: readonly SlideContent[];
  startAt: number;
  onClose: () => void;
}

function PhotoViewer({ slides, startAt, onClose }: Props): ReactNode {
  const [index, setIndex] = useState(startAt);
  return (
    <DarkPage title={slides.length > 1 ? `${index + 1} of ${slides.length}` : undefined} onClose={onClose}>
      <ZoomStage slides={slides} index={index} onPage={setIndex} onClose={onClose} />
      <Txt numberOfLines={3} className="mx-gutter my-4 text-center">
        {slides[index]?.description}
      </Txt>
    </DarkPage>
  );
}
