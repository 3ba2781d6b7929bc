import { useState } from "react";
import { useTranslation } from "react-i18next";

export type PromptResult<Value> = { value: Value } | { error: string };

export type TextFormOptions<Value> = {
  initialText: string;
  parseText: (text: string) => PromptResult<Value>;
  /** A rejection shows the save error and keeps the text. */
  onSave: (value: Value) => Promise<void>;
};

type TextForm = {
  /** Spread into a `TextField`. */
  fieldProps: {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => Promise<void>;
  };
  /** Stays true after a successful save, while the form closes. */
  isSaving: boolean;
  saveText: () => Promise<void>;
};

/** The state of a form with one text field. */
export function useTextForm<Value>({
  initialText,
  parseText,
  onSave,
}: TextFormOptions<Value>): TextForm {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const saveText = async (): Promise<void> => {
    if (isSaving) return;
    const result = parseText(text);
    if ("error" in result) return setError(result.error);
    setIsSaving(true);
    await onSave(result.value).catch(() => {
      setError(t("common.saveFailed"));
      setIsSaving(false);
    });
  };
  const changeText = (nextText: string): void => {
    setText(nextText);
    setError(null);
  };

  return {
    fieldProps: {
      value: text,
      error,
      onChangeText: changeText,
      onSubmitEditing: saveText,
    },
    isSaving,
    saveText,
  };
}
