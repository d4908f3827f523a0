import { createContext, use, useEffect, useState } from 'react';
import type { PhotoPath } from '@/domain/records';
import type { PhotoStore, PhotoVariant } from '@/lib/ports';

export const PhotoSource = createContext<Pick<PhotoStore, 'open'> | null>(null);

/** The address of a stored photo: undefined while it is looked up, and null if there is no such file. */
export function usePhotoUri(path: PhotoPath | null, variant: PhotoVariant): string | null | undefined {
  const source = use(PhotoSource);
  const [found, setFound] = useState<{ path: PhotoPath; uri: string | null }>();

  useEffect(() => {
    if (path === null || source === null) return;
    let isWanted = true;
    const opening = source.open(path, variant).catch(() => null);
    void opening.then((photo) => isWanted && setFound({ path, uri: photo?.uri ?? null }));
    return () => {
      isWanted = false;
      setFound(undefined);
      void opening.then((photo) => photo?.close());
    };
  }, [source, path, variant]);

  if (path === null) return null;
  return found?.path === path ? found.uri : undefined;
}
