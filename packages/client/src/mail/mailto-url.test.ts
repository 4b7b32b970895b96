import { expect, it } from "vitest";

import { parseMailtoUrl } from "./mailto-url";

it("reads the recipients and the subject", () => {
    expect(parseMailtoUrl("MAILTO:eva+news@outside.example?subject=Stop%20mail")).toEqual({
        subject: "Stop mail",
        to: "eva+news@outside.example",
    });
});

it("ignores the case of a field's name", () => {
    expect(parseMailtoUrl("mailto:eva@outside.example?Subject=Rota")?.subject).toBe("Rota");
});

it("ignores a web address", () => {
    expect(parseMailtoUrl("https://outside.example/mailto:eva")).toBeUndefined();
});
