import type { App } from './app';

/** From the next start on, a toast waits for a slow machine. No other timer of the app is as long as a toast's. */
export function holdToasts(app: App) {
  return app.page.addInitScript(() => {
    const SHORTEST_TOAST_MS = 3000;
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run: TimerHandler, delay = 0, ...rest: unknown[]) =>
        startTimer(run, delay >= SHORTEST_TOAST_MS ? delay * 100 : delay, ...rest),
    });
  });
}
