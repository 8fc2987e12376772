import { expect } from "@playwright/test";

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

/** By page, the dilemmas that its socket watches, once the server has said so. */
const watched = new WeakMap();

export const followSocket = (page) => {
  page.on("request", (request) => request.isNavigationRequest() && watched.delete(page));
  page.on("websocket", (socket) => {
    socket.on("framereceived", ({ payload }) => {
      const { type, dilemmaIds } = JSON.parse(payload);
      if (type === "watching") watched.set(page, dilemmaIds);
    });
  });
};

/** Waits until the page would hear of a change: one for its person, or one to these dilemmas. */
export const untilLive = (page, ...dilemmas) =>
  expect
    .poll(() => watched.has(page) && dilemmas.every(({ id }) => watched.get(page).includes(id)))
    .toBe(true);
