/** Keeps the result for every key, so it suits a small set of numbers or strings. */
export function memoize(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

/** Keeps the last result while the arguments stay identical. Records are never changed in place. */
export function memoizeLast(compute) {
  let last = null;
  return (...values) => {
    if (!last || values.some((value, index) => value !== last.values[index])) {
      last = {values, result: compute(...values)};
    }
    return last.result;
  };
}

/** Keeps one result for each array or record, for as long as that object lives. */
export function memoizeWeak(compute) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}
