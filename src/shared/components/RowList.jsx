// A phone recycles rows. The browser has a twin.
export {default} from "./List";
