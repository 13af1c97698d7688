/**
 * Asks the browser to keep the app and its data. Neither can be had over plain HTTP, or in some
 * private windows, and the app works without them.
 */
export function keepOnDevice(): void {
  if (__DEV__) return;
  addEventListener(
    'load',
    () =>
      void Promise.allSettled([
        navigator.serviceWorker?.register('/sw.js'),
        navigator.storage?.persist?.(),
      ]),
  );
}
