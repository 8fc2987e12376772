/** Lets the next matching POST reach the server, and drops its reply. */
export const loseNextReply = async (page, url) => {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== "POST") return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
};
