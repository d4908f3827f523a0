import { useEffect } from 'react';
import type { PhotoPath } from '@/domain/records';
import { holdPhoto } from '@/redux/photos';
import { useAppDispatch } from './store';

/** When a form lets go of a photo, its file is removed, unless a record has come to name it. */
export function useHeldPhoto(path: PhotoPath | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (path === null) return;
    const letGo = dispatch(holdPhoto(path));
    return () => void letGo();
  }, [dispatch, path]);
}
