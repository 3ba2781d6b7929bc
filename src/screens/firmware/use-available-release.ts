import { useAppServices } from "@/composition/services-context";
import {
  type FirmwareRelease,
  isUpgrade,
} from "@/domain/firmware/firmware-release";
import { useFocusedStore } from "@/screens/hooks/use-focused-store";
import { useSavedModule } from "@/screens/hooks/use-saved-module";

/** The cached release, if it is newer than the module's firmware. Makes no request. */
export function useAvailableRelease(): FirmwareRelease | null {
  const { firmwareReleases } = useAppServices();
  const { firmwareVersion } = useSavedModule();
  return useFocusedStore(firmwareReleases.store, ({ cached }) =>
    cached && isUpgrade(firmwareVersion, cached.release.version)
      ? cached.release
      : null,
  );
}
