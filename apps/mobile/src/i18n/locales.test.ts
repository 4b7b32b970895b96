import { de } from "./locales/de";
import { en } from "./locales/en";
import { fr } from "./locales/fr";

/** Omits the `_many` plural form, which only French has. */
function listKeys(resources: object, prefix = ""): string[] {
    return Object.entries(resources)
        .flatMap(([key, value]: [string, object | string]) =>
            typeof value === "string" ? prefix + key : listKeys(value, `${prefix}${key}.`),
        )
        .filter((key) => !key.endsWith("_many"))
        .sort();
}

test.each(Object.entries({ de, fr }))("%s has the same keys as en", (_language, resources) => {
    expect(listKeys(resources)).toEqual(listKeys(en));
});
