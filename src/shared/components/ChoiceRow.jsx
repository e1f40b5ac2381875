import Row from "./Row";
import Select from "./Select";

function Opener({value, ...props}) {
  return <Row detail={value} {...props} />;
}

/** A settings row that shows the chosen option and opens the others in a sheet. */
export default function ChoiceRow(props) {
  return <Select as={Opener} {...props} />;
}
