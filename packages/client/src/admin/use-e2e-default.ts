import type { UseMutationResult } from "@tanstack/react-query";

import { useMutation } from "@tanstack/react-query";

import { useAccount } from "../members";
import { useSession } from "../session";

export function useSetE2eDefault(): UseMutationResult<unknown, Error, boolean> {
    const { api } = useSession();
    const { refetch } = useAccount();
    return useMutation({
        mutationFn: (e2eDefault) => api.setE2eDefault({ e2eDefault }),
        onSuccess: () => refetch(),
    });
}
