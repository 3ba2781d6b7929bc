import type { TFunction } from "i18next";
import { BUSY_ERROR, type CommandFailure } from "@/domain/protocol/command";

export function describeCommandFailure(
  failure: CommandFailure,
  t: TFunction,
): string {
  return failure.status === "rejected" && failure.err === BUSY_ERROR
    ? t("connection.command.busy")
    : t(`connection.command.${failure.status}`);
}
