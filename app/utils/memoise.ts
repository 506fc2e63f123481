/**
 * Caches the result of `create` for each list of arguments. Constructing an Intl formatter is slow
 * on Hermes, and lists format in every row.
 */
export function memoise<Arguments extends (string | number)[], Result>(
  create: (...args: Arguments) => Result,
) {
  const resultsByKey = new Map<string, Result>();
  return (...args: Arguments): Result => {
    const key = args.join();
    const result = resultsByKey.get(key) ?? create(...args);
    resultsByKey.set(key, result);
    return result;
  };
}
