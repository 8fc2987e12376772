import { WEB_BASE_PATH } from "@/lib/api/server-address";

/** The cache of that name in `public/service-worker.js`. */
const PICTURES = "pictures";

/** Lets the web build open with no network. Browsers allow this on HTTPS and localhost only. */
export const keepFilesForOffline = async (): Promise<void> => {
  if (__DEV__ || !window.isSecureContext) return;
  await navigator.serviceWorker.register(`${WEB_BASE_PATH}/service-worker.js`);
  const { active } = await navigator.serviceWorker.ready;
  // On a first visit these were loaded before the worker was there to see them.
  const loaded = performance.getEntriesByType("resource").map(({ name }) => name);
  active?.postMessage(loaded);
};

export const forgetPictures = async (): Promise<void> => {
  if (window.isSecureContext) await caches.delete(PICTURES);
};
