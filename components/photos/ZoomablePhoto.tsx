import type { ReactNode } from 'react';
import type { PhotoPath } from '@/domain/records';
import { Touchable } from '../controls/Touchable';
import { Thumbnail } from './Thumbnail';
import { viewPhotos } from './viewPhotos';

interface Props {
  label: string;
  path: PhotoPath | null;
  description: string;
  className?: string;
}

/** A large photo on a page, which a tap opens in the zoom view. */
export function ZoomablePhoto({ label, path, description, className = 'h-[220px]' }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={() => viewPhotos([{ key: label, path, description }])}
      className="rounded-thumbnail"
    >
      <Thumbnail path={path} variant="full" className={className} />
    </Touchable>
  );
}
