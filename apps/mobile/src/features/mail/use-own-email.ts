import { useMember } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";

export function useOwnEmail(): string {
    return useMember(useSession().userId)?.email ?? "";
}
