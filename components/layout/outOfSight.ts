import { createContext } from 'react';

/** True on a screen that the browser has stopped laying out. A phone shows a covered screen during the back swipe. */
export const OutOfSight = createContext(false);
