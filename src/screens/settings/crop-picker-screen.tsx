import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { formatBandWithUnit } from "@/components/settings/band-text";
import {
  formatPublishedPh,
  matchesCropQuery,
} from "@/components/settings/crop-text";
import { useAppServices } from "@/composition/services-context";
import {
  Button,
  ConfirmationSheet,
  EmptyState,
  OptionList,
  RowGroup,
  ScreenLayout,
  TextField,
} from "@/design-system";
import { CROPS, type Crop, findCrop } from "@/domain/settings/crops";
import { applyCrop, getBandSource } from "@/domain/settings/module-targets";
import { useFormatters } from "@/i18n/locale-provider";
import type { StackScreenProps } from "@/navigation/routes";
import { StackHeader } from "@/screens/common/stack-header";
import {
  useSavedModule,
  useTargetBands,
} from "@/screens/hooks/use-saved-module";
import { useSensorFormat } from "@/screens/hooks/use-sensor-format";
import { useSaveFailureSnackbar } from "./use-save-failure-snackbar";

export function CropPickerScreen({
  navigation,
}: StackScreenProps<"CropPicker">): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const ecFormat = useSensorFormat("ec");
  const showSaveFailure = useSaveFailureSnackbar();
  const { savedModules } = useAppServices();
  const module = useSavedModule();
  const { hardwareId, nickname, cropId } = module;
  const bands = useTargetBands();
  const [query, setQuery] = useState("");
  const [unconfirmedCrop, setUnconfirmedCrop] = useState<Crop | null>(null);

  const options = [
    {
      value: null,
      label: t("settings.crop.none"),
      detail: t("settings.crop.noneDetail"),
    },
    ...CROPS.map((crop) => ({
      value: crop.id,
      label: t(`settings.crop.name.${crop.id}`),
      detail: t("settings.crop.detail", {
        ecBand: formatBandWithUnit(crop.ecBand, ecFormat),
        ph: formatPublishedPh(crop, formatters),
      }),
    })),
  ].filter(({ label }) => matchesCropQuery(label, query));

  const saveCrop = async (crop: Crop | undefined): Promise<void> => {
    setUnconfirmedCrop(null);
    await savedModules
      .updateModule(hardwareId, applyCrop(module, crop))
      .then(() => {
        // A second tap during the write must not leave a second screen.
        if (navigation.isFocused()) navigation.goBack();
      }, showSaveFailure);
  };

  const selectCrop = (selectedId: string | null): void => {
    Keyboard.dismiss();
    const crop = findCrop(selectedId);
    if (crop && getBandSource(module, "ec") === "custom") {
      setUnconfirmedCrop(crop);
    } else {
      void saveCrop(crop);
    }
  };

  return (
    <ScreenLayout
      header={
        <StackHeader title={t("settings.crop.title")} subtitle={nickname} />
      }
    >
      <TextField
        label={t("settings.crop.search")}
        placeholder={t("settings.crop.searchPlaceholder")}
        hint={query ? undefined : t("settings.crop.searchHint")}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 ? (
        <RowGroup>
          <OptionList
            accessibilityLabel={t("settings.crop.title")}
            options={options}
            value={cropId}
            onChange={selectCrop}
          />
        </RowGroup>
      ) : (
        <EmptyState
          icon="search-off"
          title={t("settings.crop.emptyTitle")}
          body={t("settings.crop.emptyBody")}
        >
          <Button
            label={t("settings.crop.setTargets")}
            variant="secondary"
            onPress={() => navigation.popTo("ModuleTargets", { hardwareId })}
          />
        </EmptyState>
      )}
      {unconfirmedCrop && (
        <ConfirmationSheet
          visible
          title={t("settings.crop.replaceTitle")}
          body={t("settings.crop.replaceBody", {
            crop: t(`settings.crop.name.${unconfirmedCrop.id}`),
            currentBand: formatBandWithUnit(bands.ec, ecFormat),
            cropBand: formatBandWithUnit(unconfirmedCrop.ecBand, ecFormat),
          })}
          closeLabel={t("common.close")}
          onClose={() => setUnconfirmedCrop(null)}
          primaryAction={{
            label: t("settings.crop.replace"),
            onPress: () => saveCrop(unconfirmedCrop),
          }}
          secondaryAction={{
            label: t("common.cancel"),
            onPress: () => setUnconfirmedCrop(null),
          }}
        />
      )}
    </ScreenLayout>
  );
}
