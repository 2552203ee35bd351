import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';
import './push';

/** Every file of the web build. The build fills it in. */
declare const OFFLINE_FILES: PrecacheEntry[];

/** A proxy answers with an error page while the server behind it is down. */
async function rejectServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error('The server is down.');
  return response;
}

// The page comes from the server when it can, so that a reload always brings the newest release.
// A new worker waits until older tabs close, since they may still load screens from this one.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 2,
      plugins: [
        { fetchDidSucceed: rejectServerError },
        new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
      ],
    }),
  ),
);
precacheAndRoute(OFFLINE_FILES);
clientsClaim();
