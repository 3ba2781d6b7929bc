import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import noop from "lodash/noop";
import type { KeepAwake } from "@/domain/ports/device";

/** Android rejects both calls while the app has no activity, and so no display to keep on. */
export const nativeKeepAwake: KeepAwake = {
  activate(tag: string): void {
    activateKeepAwakeAsync(tag).catch(noop);
  },

  deactivate(tag: string): void {
    deactivateKeepAwake(tag).catch(noop);
  },
};
