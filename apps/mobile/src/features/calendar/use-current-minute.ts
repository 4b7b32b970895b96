import dayjs from "dayjs";
import { useEffect, useState } from "react";

import { usePlatform } from "../../platform";

/** The current time, renewed at each full minute and on return to the foreground. */
export function useCurrentMinute(): Date {
    const { lifecycle } = usePlatform();
    const [now, setNow] = useState(() => new Date());

    useEffect(() => lifecycle.subscribe(() => setNow(new Date())), [lifecycle]);
    useEffect(() => {
        const delayMs = dayjs(now).endOf("minute").diff(now) + 1;
        const timer = setTimeout(() => setNow(new Date()), delayMs);
        return () => clearTimeout(timer);
    }, [now]);

    return now;
}
