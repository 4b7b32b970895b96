export { CallsScreen } from "./CallsScreen";
