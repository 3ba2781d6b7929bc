import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "@/design-system";

type StackHeaderProps = Omit<ComponentProps<typeof ScreenHeader>, "leading"> & {
  leadingKind?: "back" | "close";
};

/** The header of a pushed screen, with a button that goes back. */
export function StackHeader({
  leadingKind = "back",
  ...headerProps
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      {...headerProps}
      leading={{
        kind: leadingKind,
        label: t(`common.${leadingKind}`),
        onPress: navigation.goBack,
      }}
    />
  );
}
