import { sendMailBodySubjectMax } from "../schemas";

/** Returns undefined for a URL with another scheme. */
export function parseMailtoUrl(url: string): undefined | { subject: string; to: string } {
    const [, to, query = ""] = /^mailto:([^?]*)(?:\?(.*))?/i.exec(url) ?? [];
    if (to === undefined) return undefined;
    // RFC 6068 has no form encoding: a plus sign stands for itself.
    const parameters = new URLSearchParams(`to=${to}&${query}`.replaceAll("+", "%2B"));
    const getValues = (fieldName: string) =>
        [...parameters].flatMap(([name, value]) => (name.toLowerCase() === fieldName ? value : []));
    return {
        subject: (getValues("subject")[0] ?? "").slice(0, sendMailBodySubjectMax),
        to: getValues("to").join(","),
    };
}
