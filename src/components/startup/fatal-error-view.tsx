import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  type IconGlyph,
  ScreenLayout,
} from "@/design-system";

type FatalErrorViewProps = {
  icon: IconGlyph;
  title: string;
  body: string;
  onRetry: () => void;
};

export function FatalErrorView({
  onRetry,
  ...content
}: FatalErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={
        <Button
          label={t("startup.tryAgain")}
          icon="refresh"
          onPress={onRetry}
        />
      }
    >
      <EmptyState tone="error" {...content} />
    </ScreenLayout>
  );
}
