import { createContext } from "react";

/** True while a confirmation dialog waits for the member's answer. */
export const IsConfirmOpenContext = createContext(false);
