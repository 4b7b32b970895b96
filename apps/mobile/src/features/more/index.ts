export { MoreScreen } from "./MoreScreen";
