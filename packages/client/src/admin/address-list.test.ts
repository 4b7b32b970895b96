import { expect, it } from "vitest";

import { parseAddressList } from "./address-list";

it.each([
    "anna@klinikum.example marek@klinikum.example",
    "Anna@Klinikum.example,\r\n\r\nmarek@klinikum.example, anna@klinikum.example\n",
    '"Lindqvist, Anna" <anna@klinikum.example>; Marek <mailto:marek@klinikum.example>',
    "Anna Lindqvist\tanna@klinikum.example\nMarek Kowalski\tmarek@klinikum.example",
    '"Anna","Anna@klinikum.example","Ward 4"\n"Marek","marek@klinikum.example","IT"',
    "Anna (anna@klinikum.example)\nmarek@klinikum.example\tMarek Kowalski",
])("reads the addresses in %j", (text) => {
    expect(parseAddressList(text)).toEqual({
        emails: ["anna@klinikum.example", "marek@klinikum.example"],
        invalidEntries: [],
    });
});

it.each(["marek@klinikum", "Marek Kowalski"])("reports the invalid line %j", (line) => {
    expect(parseAddressList(`anna@klinikum.example\n${line}`).invalidEntries).toEqual([line]);
});
