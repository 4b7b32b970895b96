import { expect, it } from "vitest";

import { toTimeRange } from "./day-range";

it("covers the whole last day in the device's time zone", () => {
    expect(toTimeRange({ firstDay: "2027-03-01", lastDay: "2027-03-31" })).toEqual({
        from: new Date(2027, 2, 1).toISOString(),
        to: new Date(2027, 3, 1).toISOString(),
    });
});
