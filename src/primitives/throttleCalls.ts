/** Returns a function that runs `callback` at most once per `intervalMs` and drops other calls. */
export function throttleCalls<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
  intervalMs: number,
): (...callArguments: Arguments) => void {
  let lastCallTime = -Infinity;
  return (...callArguments) => {
    if (Date.now() - lastCallTime < intervalMs) return;
    lastCallTime = Date.now();
    callback(...callArguments);
  };
}
