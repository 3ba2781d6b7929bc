import type { ReactNode } from "react";
import { PHONE_RADIUS, type Rect } from "./frame-geometry";

/**
 * react-native-web appends each Modal to `body` with `position: fixed`.
 * `contain: strict` makes the phone's rectangle its containing block.
 */
export function ModalFrameStyle({ phone }: { phone: Rect }): ReactNode {
  const portalSelector = 'body > div:not(#root):has([role="dialog"])';
  return (
    <style>
      {`${portalSelector} {
        position: fixed;
        left: ${phone.left}px;
        top: ${phone.top}px;
        width: ${phone.width}px;
        height: ${phone.height}px;
        border-radius: ${PHONE_RADIUS}px;
        contain: strict;
      }`}
    </style>
  );
}
