import type { AnnotatedImage } from "@dfc/client/types";
import { type ReactElement, useDeferredValue } from "react";
import { NotedPhoto } from "../noted-photo/NotedPhoto";

type AnnotatedStackProps = { images: readonly AnnotatedImage[]; from?: number };

/** Every photo of a delivery, each over its own notes. Its parent spaces them. */
export const AnnotatedStack = ({ images, from = 0 }: AnnotatedStackProps): ReactElement => {
  // Each photo is drawn in a task of its own, since six crowded ones would hold up the screen.
  const isSettled = useDeferredValue(true, false);
  return (
    <>
      <NotedPhoto images={images} photo={from} />
      {isSettled && from + 1 < images.length && <AnnotatedStack images={images} from={from + 1} />}
    </>
  );
};
