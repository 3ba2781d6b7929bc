import { createInstance, type i18n } from "i18next";
import { englishCatalogue } from "./catalogue";

/** `languageTag` selects the digit grouping of `{{count, number}}`; the text is always English. */
export function createTranslator(languageTag = "en"): i18n {
  const translator = createInstance({
    // With no region suffix, i18next picks `_one` or `_other` without Intl.PluralRules, which Hermes lacks.
    lng: "en",
    fallbackLng: false,
    resources: { en: { translation: englishCatalogue } },
    initAsync: false,
    interpolation: {
      escapeValue: false,
      defaultVariables: { locale: languageTag },
    },
  });
  void translator.init();
  return translator;
}
