import { useCalendars, useLocales } from "expo-localization";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from "react";
import { I18nextProvider } from "react-i18next";
import { createTranslator } from "./create-translator";
import { createFormatters, type Formatters } from "./formatters";

const FormattersContext = createContext<Formatters | null>(null);

export function LocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [{ languageTag }] = useLocales();
  const translator = useMemo(
    () => createTranslator(languageTag),
    [languageTag],
  );
  const [calendar] = useCalendars();
  // `calendar` also changes with the time zone, which an Intl formatter fixes at construction.
  const formatters = useMemo(
    () =>
      createFormatters(
        { languageTag, uses24HourClock: calendar.uses24hourClock ?? null },
        translator.t,
      ),
    [languageTag, calendar, translator],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error("useFormatters needs a LocaleProvider");
  return formatters;
}
