import { createContext, use, useEffect } from 'react';

/** How a sheet's content tells the sheet that it holds unsaved work. */
export const SheetGuard = createContext<((isChanged: boolean) => void) | null>(null);

/** While it is changed, only its own buttons close the sheet without a question. */
export function useSheetGuard(isChanged: boolean): void {
  const setChanged = use(SheetGuard);
  useEffect(() => setChanged?.(isChanged), [setChanged, isChanged]);
}
