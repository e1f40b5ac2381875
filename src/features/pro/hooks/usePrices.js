import {useEffect, useState} from "react";
import {getPrices} from "../lib/billing";

/** `prices` is null while loading, and empty when the store gave none. */
export function usePrices() {
  const [prices, setPrices] = useState(null);
  const loading = prices === null;
  useEffect(() => {
    if (loading) getPrices().then(setPrices, () => setPrices({}));
  }, [loading]);
  return {prices, retry: () => setPrices(null)};
}
