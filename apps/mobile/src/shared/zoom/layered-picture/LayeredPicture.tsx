import type { Media } from "@dfc/client/types";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";

type LayeredPictureProps = { media: Media; isSharp?: boolean };

/** Fills its parent: at once with the size that a card has cached, then with the largest. */
export const LayeredPicture = ({ media, isSharp = true }: LayeredPictureProps): ReactElement => (
  <>
    <Picture media={media} transition={0} style={StyleSheet.absoluteFill} />
    {isSharp && (
      // Scaling down to the view's size would leave nothing more to see under zoom.
      <Picture
        media={media}
        size="large"
        placeholder={null}
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    )}
  </>
);
