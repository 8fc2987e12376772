// Keeps the app's files, and pictures that have been seen, for when there is no network.
// The network is always asked first, so that the server still decides who may see a picture.
const { scope } = self.registration;
const APP = { name: "app", limit: 60 };
const PICTURES = { name: "pictures", limit: 400 };

const isPicture = (url) => new URL(url).pathname.startsWith("/media/");
// A signed URL's query changes from day to day, while its path names the picture.
const keyOf = (url) => url.split("?")[0];

const keep = async ({ name, limit }, key, response) => {
  const cache = await caches.open(name);
  if (response.status === 404) await cache.delete(key);
  if (response.status !== 200) return;
  await cache.put(key, response);
  const oldest = (await cache.keys()).slice(0, -limit);
  await Promise.all(oldest.map((request) => cache.delete(request)));
};

const answer = async (event, store, key) => {
  try {
    const response = await fetch(event.request);
    event.waitUntil(keep(store, key, response.clone()));
    return response;
  } catch {
    return (
      (await caches.match(key, { cacheName: store.name, ignoreVary: true })) ?? Response.error()
    );
  }
};

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { url, mode, destination } = event.request;
  if (mode === "navigate") event.respondWith(answer(event, APP, scope));
  else if (url.startsWith(scope)) event.respondWith(answer(event, APP, keyOf(url)));
  else if (destination === "image" && isPicture(url))
    event.respondWith(answer(event, PICTURES, keyOf(url)));
});

self.addEventListener("message", (event) => {
  const urls = [scope, ...event.data.filter((url) => url.startsWith(scope))];
  event.waitUntil(Promise.all(urls.map(async (url) => keep(APP, keyOf(url), await fetch(url)))));
});
