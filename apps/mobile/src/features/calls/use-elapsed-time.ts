import { useEffect, useState } from "react";

import { useFormats } from "../../i18n";

/** Returns the time since `startedAt`, such as "12:04", and updates it every second. */
export function useElapsedTime(startedAt: string | null | undefined): string {
    const { formatDuration } = useFormats();
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return formatDuration(startedAt ? Math.max(0, now - Date.parse(startedAt)) / 1000 : 0);
}
