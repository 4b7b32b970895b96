import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { AuditEntry, AuditVerification, ExportAuditLogParams } from "../api";
import type { PagedList } from "../session";
import type { DayRange } from "./day-range";

import { useMutation, useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { AuditAction } from "../api";
import { usePagedList, useSession } from "../session";
import { toTimeRange } from "./day-range";

/** Export and verification read the whole log. */
const FULL_SCAN_TIMEOUT_MS = 300_000;

const auditActionSchema = z.enum(AuditAction);

export interface AuditFilter {
    action?: AuditAction;
    days?: DayRange;
    userId?: string;
}

/** False for an action of a newer server. */
export function isAuditAction(action: string): action is AuditAction {
    return auditActionSchema.safeParse(action).success;
}

export function useAuditEntries(filter: AuditFilter): PagedList<AuditEntry> {
    const { api } = useSession();
    return usePagedList({
        queryKey: ["audit", "entries", filter],
        fetchPage: (cursor) => api.listAuditEntries({ ...toQueryParams(filter), cursor }),
        // No socket event announces new entries.
        staleTime: 0,
    });
}

export function useAuditVerification(): UseQueryResult<AuditVerification> {
    const { api } = useSession();
    return useQuery({
        queryKey: ["audit", "verification"],
        queryFn: async () => (await api.verifyAuditLog({ timeout: FULL_SCAN_TIMEOUT_MS })).data,
    });
}

/** Resolves to the CSV text. */
export function useExportAuditLog(): UseMutationResult<string, Error, AuditFilter> {
    const { api } = useSession();
    return useMutation({
        async mutationFn(filter) {
            // axios then parses an error body, and returns a body that is not JSON as a string.
            const { data } = await api.exportAuditLog(toQueryParams(filter), {
                responseType: "json",
                timeout: FULL_SCAN_TIMEOUT_MS,
            });
            // Decoding drops the byte order mark that Excel needs to recognise UTF-8.
            return z
                .string()
                .parse(data)
                .replace(/^\uFEFF?/, "\uFEFF");
        },
    });
}

function toQueryParams({ days, ...filter }: AuditFilter): ExportAuditLogParams {
    return { ...filter, ...(days && toTimeRange(days)) };
}
