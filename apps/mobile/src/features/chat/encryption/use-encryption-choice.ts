import { useAccount } from "@kontor/client/members";
import { useState } from "react";

/** Follows the org's default until the member chooses. It is undefined until the org has loaded. */
export function useEncryptionChoice(): [boolean | undefined, (e2e: boolean) => void] {
    const e2eDefault = useAccount().data?.org.e2eDefault;
    const [choice, setChoice] = useState<boolean>();
    return [choice ?? e2eDefault, setChoice];
}
