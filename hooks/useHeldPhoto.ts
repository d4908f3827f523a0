import { useEffect } from 'react';
import type { PhotoPath } from '@/domain/records';
import { releasePhotos } from '@/redux/photos';
import { useAppDispatch } from './store';

/** When a form lets go of a photo, its file is removed, unless a record has come to name it. */
export function useHeldPhoto(path: PhotoPath | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (path !== null) return () => void dispatch(releasePhotos([path]));
  }, [dispatch, path]);
}
