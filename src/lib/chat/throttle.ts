/** Returns a function that runs `callback` now, and once for all calls in the next `intervalMs`. */
export function throttleCallback(callback: () => void, intervalMs: number): () => void {
  let isWaiting = false;
  let isCallPending = false;

  function requestCall(): void {
    isCallPending = isWaiting;
    if (isWaiting) return;
    isWaiting = true;
    setTimeout(() => {
      isWaiting = false;
      if (isCallPending) requestCall();
    }, intervalMs);
    callback();
  }

  return requestCall;
}
