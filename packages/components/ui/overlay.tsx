import type { ReactNode } from "react";
import { Modal, Pressable, type ModalProps, type PressableProps } from "react-native";

/** Lies over the whole screen, system bars included, whichever way the phone is held. */
export function Overlay(props: ModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      {...props}
    />
  );
}

/** Dims what is behind a dialog. It goes after the dialog, which then takes the focus first. */
export function Backdrop(props: Pick<PressableProps, "disabled" | "onPress">): ReactNode {
  return (
    <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/50" {...props} />
  );
}
