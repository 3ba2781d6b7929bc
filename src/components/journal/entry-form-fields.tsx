import upperFirst from "lodash/upperFirst";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import {
  ListRow,
  RowGroup,
  Surface,
  spacing,
  TextField,
} from "@/design-system";
import { MAX_NOTE_LENGTH, VOLUME_UNITS } from "@/domain/journal/journal-entry";
import { useFormatters } from "@/i18n/locale-provider";
import type { DraftErrors, EntryDraft } from "./entry-draft";
import { EntryKindPicker } from "./entry-kind-picker";
import { EntryTimeSheet } from "./entry-time-sheet";

/** The character count appears from this length on. */
const LENGTH_HINT_THRESHOLD = 0.9 * MAX_NOTE_LENGTH;

type EntryFormFieldsProps = {
  draft: EntryDraft;
  errors: DraftErrors;
  onChange: (change: Partial<EntryDraft>) => void;
};

export function EntryFormFields({
  draft,
  errors,
  onChange,
}: EntryFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const volumeUnit = VOLUME_UNITS[draft.kind];
  const noteLength = [...draft.note.trim()].length;
  const lengthHint =
    noteLength >= LENGTH_HINT_THRESHOLD
      ? t("journal.form.noteLength", {
          length: noteLength,
          max: MAX_NOTE_LENGTH,
        })
      : undefined;

  return (
    <>
      <EntryKindPicker
        value={draft.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Surface style={styles.fields}>
        {volumeUnit && (
          <TextField
            label={t("journal.form.volume")}
            suffix={t(`journal.form.volumeUnit.${volumeUnit}`)}
            inputMode="decimal"
            value={draft.volumeText}
            error={errors.volumeText}
            onChangeText={(volumeText) => onChange({ volumeText })}
          />
        )}
        <TextField
          multiline
          label={t(
            `journal.form.${draft.kind === "note" ? "note" : "optionalNote"}`,
          )}
          placeholder={t("journal.form.notePlaceholder")}
          value={draft.note}
          error={errors.note}
          hint={lengthHint}
          onChangeText={(note) => onChange({ note })}
        />
      </Surface>
      <RowGroup>
        <ListRow
          title={t("journal.form.time")}
          value={upperFirst(formatMoment(draft.occurredAt, Date.now()))}
          onPress={() => {
            Keyboard.dismiss();
            setIsEditingTime(true);
          }}
        />
      </RowGroup>
      {isEditingTime && (
        <EntryTimeSheet
          timeMs={draft.occurredAt}
          onChange={(occurredAt) => onChange({ occurredAt })}
          onClose={() => setIsEditingTime(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.gap } });
