import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** A modal that reaches under Android's bars and turns with the app, as iOS's otherwise doesn't. */
export const Overlay = (props: ModalProps): ReactElement => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    {...props}
  />
);
