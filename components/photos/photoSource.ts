import { createContext, use, useEffect, useState } from 'react';
import type { PhotoPath } from '@/domain/records';
import type { OpenPhoto, PhotoStore, PhotoVariant } from '@/lib/ports';

type Source = Pick<PhotoStore, 'open'>;

export const PhotoSource = createContext<Source | null>(null);

interface Held {
  readonly opening: Promise<OpenPhoto | null>;
  uri?: string | null;
  holders: number;
}

/** A photo is opened once however many show it, so the viewer has the list's thumbnail in its first frame. */
const heldPhotos = new Map<string, Held>();

function hold(key: string, open: () => Promise<OpenPhoto | null>): Held {
  const held = heldPhotos.get(key) ?? { opening: open().catch(() => null), holders: 0 };
  heldPhotos.set(key, held);
  held.holders += 1;
  return held;
}

function letGo(key: string, held: Held): void {
  held.holders -= 1;
  // Not at once: a recycled row may be about to take it over.
  void held.opening.then((photo) => {
    if (held.holders > 0 || heldPhotos.get(key) !== held) return;
    heldPhotos.delete(key);
    photo?.close();
  });
}

/** The address of a stored photo: undefined while it is looked up, and null if there is no such file. */
export function usePhotoUri(path: PhotoPath | null, variant: PhotoVariant): string | null | undefined {
  const source = use(PhotoSource);
  const key = `${variant}/${path}`;
  const [shown, setShown] = useState({ key, uri: heldPhotos.get(key)?.uri });
  if (shown.key !== key) setShown({ key, uri: heldPhotos.get(key)?.uri });

  useEffect(() => {
    if (path === null || source === null) return;
    let isWanted = true;
    const held = hold(key, () => source.open(path, variant));
    void held.opening.then((photo) => {
      const uri = (held.uri = photo?.uri ?? null);
      if (isWanted) setShown((before) => (before.uri === uri ? before : { key, uri }));
    });
    return () => {
      isWanted = false;
      letGo(key, held);
    };
  }, [source, path, variant, key]);

  return path === null ? null : shown.uri;
}
