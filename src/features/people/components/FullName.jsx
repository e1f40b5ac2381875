import Typography from "../../../shared/components/Typography";

const LONGEST_IN_HEADER = 40;

/** A page's header does not scroll, so it holds only the start of a very long name. */
export function headerName(name) {
  const letters = Array.from(name);
  return letters.length > LONGEST_IN_HEADER
    ? `${letters.slice(0, LONGEST_IN_HEADER).join("")}…`
    : name;
}

/** The whole of a name that `headerName` cut. */
export default function FullName({name}) {
  return headerName(name) === name ? null : <Typography variant="heading">{name}</Typography>;
}
