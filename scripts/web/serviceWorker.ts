/** Runs in the browser, and keeps the web build on the device so that it opens offline. */
import { type PrecacheEntry, precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

const PATIENCE_SECONDS = 2;

// The page is asked for first, so that a new release is taken up at the very next visit.
const page = new NetworkOnly({
  networkTimeoutSeconds: PATIENCE_SECONDS,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('The backend is down');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});

registerRoute(new NavigationRoute(page, { denylist: [/^\/(privacy|health|holidays)\b/] }));
precacheAndRoute(FILES);
void self.skipWaiting();
