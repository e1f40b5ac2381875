import {memo} from "react";
import Pill from "./Pill";

/** The pill over a list's section. */
export default memo(function ListHeading({label, kind}) {
  return <Pill role="heading" kind={kind} label={label} className="mb-0.5 mt-2" />;
});
