import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Button, TextField } from "@/design-system";
import { FormSheet } from "./form-sheet";
import { type TextFormOptions, useTextForm } from "./use-text-form";

type TextPromptSheetProps<Value> = TextFormOptions<Value> & {
  title: string;
  field: Pick<
    TextInputProps,
    "placeholder" | "inputMode" | "keyboardType" | "autoCapitalize"
  > & { label: string; hint?: string; suffix?: string };
  onClose: () => void;
};

/** Edits one value, and closes once it is saved. Mount it only while it is open. */
export function TextPromptSheet<Value>({
  title,
  field,
  initialText,
  parseText,
  onSave,
  onClose,
}: TextPromptSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, isSaving, saveText } = useTextForm({
    initialText,
    parseText,
    onSave: (value) => onSave(value).then(onClose),
  });

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={fieldProps.value !== initialText}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          isLoading={isSaving}
          onPress={saveText}
        />
      }
    >
      <TextField {...field} {...fieldProps} autoFocus returnKeyType="done" />
    </FormSheet>
  );
}
