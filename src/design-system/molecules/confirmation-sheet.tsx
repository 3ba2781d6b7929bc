import type { ReactNode } from "react";
import { AppText } from "../atoms/app-text";
import { Button, type ButtonAction } from "../atoms/button";
import { BottomSheet, type BottomSheetProps } from "./bottom-sheet";

type ConfirmationSheetProps = Omit<BottomSheetProps, "footer"> & {
  /** Shown under `children`. */
  body?: string;
  primaryAction: ButtonAction;
  secondaryAction?: ButtonAction;
};

/** A question with its answers. As a step of an open sheet, use `BottomSheet` with a `footer`. */
export function ConfirmationSheet({
  body,
  primaryAction,
  secondaryAction,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button {...primaryAction} />
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </>
      }
    >
      {children}
      {body ? <AppText color="textSubdued">{body}</AppText> : null}
    </BottomSheet>
  );
}
