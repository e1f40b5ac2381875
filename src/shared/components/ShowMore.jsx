import {useState} from "react";
import {useTranslation} from "../i18n/useTranslation";
import Button from "./Button";

const STEP = 30;

/** For where a virtualised list cannot go: `children(shown)` draws the first items, then more. */
export default function ShowMore({items, first = STEP, children}) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(first);
  const hidden = items.length - limit;
  return (
    <>
      {children(items.slice(0, limit))}
      {hidden > 0 && (
        <Button
          compact
          kind="quiet"
          label={t("common.showMore", {number: Math.min(hidden, STEP)})}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
