import type { AnnotatedImage } from "@dfc/client/types";
import { type ReactElement, useState } from "react";
import { NotedPhoto } from "../noted-photo/NotedPhoto";
import { PhotoStrip } from "../photo-strip/PhotoStrip";

type AnnotatedGalleryProps = { images: readonly AnnotatedImage[] };

/** A delivery's photos one at a time, where room is short. */
export const AnnotatedGallery = ({ images }: AnnotatedGalleryProps): ReactElement => {
  const [chosen, setChosen] = useState(0);
  const photo = Math.min(chosen, images.length - 1);
  return (
    <NotedPhoto images={images} photo={photo}>
      {images.length > 1 && <PhotoStrip images={images} current={photo} onShow={setChosen} />}
    </NotedPhoto>
  );
};
