import { useNavigation } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { DeleteEntrySheet } from "@/components/journal/delete-entry-sheet";
import {
  createEntryDraft,
  type DraftErrors,
  type EntryDraft,
  parseEntryDraft,
} from "@/components/journal/entry-draft";
import { EntryFormFields } from "@/components/journal/entry-form-fields";
import {
  useAppServices,
  useModuleServices,
} from "@/composition/services-context";
import { Button, playHaptic, ScreenLayout, useSnackbar } from "@/design-system";
import type { JournalEntry } from "@/domain/journal/journal-entry";
import { useFormatters } from "@/i18n/locale-provider";
import { DiscardGuard } from "@/screens/common/discard-guard";
import { ResetLearningSheet } from "@/screens/dosing/reset-learning-sheet";

type FormPhase =
  "editing" | "confirmingDelete" | "writing" | "offeringReset" | "finished";

type EntryFormProps = {
  /** Null for a new entry. */
  entry: JournalEntry | null;
  header: ReactElement;
};

export function EntryForm({ entry, header }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { journal } = useAppServices();
  const { hardwareId } = useModuleServices();
  const [initialDraft] = useState(() =>
    createEntryDraft(entry, Date.now(), formatters),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [phase, setPhase] = useState<FormPhase>("editing");
  const isStored = phase === "offeringReset" || phase === "finished";
  // The kind that was picked for a new entry is not worth a question by itself.
  const baseline = entry ? initialDraft : { ...initialDraft, kind: draft.kind };

  // An effect, so that `DiscardGuard` has released the screen first.
  useEffect(() => {
    if (phase === "finished") navigation.goBack();
  }, [phase, navigation]);

  const changeDraft = (change: Partial<EntryDraft>): void => {
    setDraft((current) => ({ ...current, ...change }));
    setErrors({});
  };

  const runWrite = async (
    write: Promise<void>,
    nextPhase: FormPhase,
    failureMessage: string,
  ): Promise<void> => {
    setPhase("writing");
    try {
      await write;
      setPhase(nextPhase);
    } catch {
      showSnackbar({ tone: "error", message: failureMessage });
      setPhase("editing");
    }
  };

  const saveEntry = (): void => {
    const parsed = parseEntryDraft(draft, t, formatters);
    if ("errors" in parsed) {
      setErrors(parsed.errors);
      void playHaptic("error");
      return;
    }
    Keyboard.dismiss();
    const isNewReservoirChange =
      draft.kind === "reservoirChange" && entry?.kind !== "reservoirChange";
    void runWrite(
      journal.saveEntry(hardwareId, parsed.fields, entry?.id),
      isNewReservoirChange ? "offeringReset" : "finished",
      t("common.saveFailed"),
    );
  };

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={t("common.save")}
          isLoading={phase === "writing"}
          disabled={isStored}
          onPress={saveEntry}
        />
      }
    >
      <EntryFormFields draft={draft} errors={errors} onChange={changeDraft} />
      {entry && (
        <Button
          label={t("journal.form.delete")}
          icon="delete-outline"
          variant="dangerSubtle"
          onPress={() => setPhase("confirmingDelete")}
        />
      )}
      {entry && phase === "confirmingDelete" && (
        <DeleteEntrySheet
          onClose={() => setPhase("editing")}
          onConfirm={() =>
            runWrite(
              journal.deleteEntry(entry),
              "finished",
              t("journal.form.deleteFailed"),
            )
          }
        />
      )}
      {phase === "offeringReset" && (
        <ResetLearningSheet visible onClose={() => setPhase("finished")} />
      )}
      <DiscardGuard hasChanges={!isStored && !isEqual(draft, baseline)} />
    </ScreenLayout>
  );
}
