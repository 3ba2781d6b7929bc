import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Button, TextField } from "@/design-system";
import { FormSheet } from "./form-sheet";

export type PromptResult<Value> = { value: Value } | { error: string };

type TextPromptSheetProps<Value> = {
  title: string;
  field: Pick<
    TextInputProps,
    "placeholder" | "inputMode" | "keyboardType" | "autoCapitalize"
  > & { label: string; hint?: string; suffix?: string };
  initialText: string;
  parseText: (text: string) => PromptResult<Value>;
  /** The sheet closes when this resolves, and keeps the text when it rejects. */
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
};

/** Edits one value. Mount it only while it is open. */
export function TextPromptSheet<Value>({
  title,
  field,
  initialText,
  parseText,
  onSave,
  onClose,
}: TextPromptSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const saveText = async (): Promise<void> => {
    const result = parseText(text);
    if ("error" in result) return setError(result.error);
    setIsSaving(true);
    await onSave(result.value).then(onClose, () => {
      setError(t("common.saveFailed"));
      setIsSaving(false);
    });
  };

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          isLoading={isSaving}
          onPress={saveText}
        />
      }
    >
      <TextField
        {...field}
        autoFocus
        value={text}
        error={error}
        returnKeyType="done"
        onSubmitEditing={saveText}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
      />
    </FormSheet>
  );
}
