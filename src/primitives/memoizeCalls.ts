/** Returns a function that calls `compute` once per distinct argument. Nothing is evicted. */
export function memoizeCalls<Argument, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<Argument, Result>();
  return (argument) => {
    const result = results.get(argument) ?? compute(argument);
    results.set(argument, result);
    return result;
  };
}
