const OUT_OF_VIEW_TIMEOUT_MS = 1500;

/** Returns a predicate that is true only for the frame in which a code comes into view. */
export function createFrameFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenTimes = new Map<string, number>();

  return function isNewInView(code, nowMs) {
    for (const [seenCode, lastSeenMs] of lastSeenTimes) {
      if (nowMs - lastSeenMs >= OUT_OF_VIEW_TIMEOUT_MS) {
        lastSeenTimes.delete(seenCode);
      }
    }
    const isNew = !lastSeenTimes.has(code);
    lastSeenTimes.set(code, nowMs);
    return isNew;
  };
}
