/** Everything that the app has stored in this browser, as text. */
export const storedText = (page): Promise<string> =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Whether the service worker holds the app's script, so that it can start with no network. */
export const canStartOffline = (page): Promise<boolean> =>
  page.evaluate(async () => {
    const files = [...document.scripts].map(({ src }) => src).filter(Boolean);
    const kept = await Promise.all(
      ["/app/", ...files].map((url) => caches.match(url, { ignoreVary: true })),
    );
    return kept.every(Boolean);
  });
