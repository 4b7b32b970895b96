import type { AuthorizationCases } from "../authorization-case.ts";

export const healthCases: AuthorizationCases = {
    getHealth: { isPublic: true, arrange: () => ({}) },
    getServerInfo: { isPublic: true, arrange: () => ({}) },
    getReadiness: { isPublic: true, arrange: () => ({}) },
};
