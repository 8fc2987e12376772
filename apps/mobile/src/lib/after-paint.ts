/** Runs `work` once the next frame is on screen: a timer set during a frame fires after it. */
export const afterPaint = (work: () => void): void => {
  requestAnimationFrame(() => setTimeout(work));
};
