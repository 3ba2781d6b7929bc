import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/design-system";
import { findCrop } from "@/domain/settings/crops";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

export function CropRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hardwareId, cropId } = useSavedModule();
  const crop = findCrop(cropId);
  return (
    <ListRow
      title={t("settings.crop.title")}
      value={t(crop ? `settings.crop.name.${crop.id}` : "settings.crop.none")}
      onPress={() => navigation.navigate("CropPicker", { hardwareId })}
    />
  );
}
