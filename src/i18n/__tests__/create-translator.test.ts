import { createTranslator } from "../create-translator";

it.each([
  ["en-US", "Delete 43,306 readings?"],
  ["de-DE", "Delete 43.306 readings?"],
])("groups the digits of a count as %s does", (languageTag, expected) => {
  const { t } = createTranslator(languageTag);

  expect(t("history.purge.title", { count: 43_306 })).toBe(expected);
});

it("selects the singular without Intl.PluralRules, as on Hermes", () => {
  const pluralRules = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });

  const text = createTranslator().t("history.purge.title", { count: 1 });
  pluralRules.mockRestore();

  expect(text).toBe("Delete 1 reading?");
});
