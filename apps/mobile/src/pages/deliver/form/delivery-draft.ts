import type { Annotation, Media } from "@dfc/client/types";
import { annotation } from "@dfc/rules/inputs/annotation";
import { type DeliveryInput, deliveryInput } from "@dfc/rules/inputs/delivery";
import * as z from "zod";
import { attachmentSchema } from "@/lib/uploads/attachment";

const [pin, arrow, stroke] = annotation.options;

/**
 * A line is stored as x, y, x, y. As objects, the largest draft's points take 2.9 MB, and Android
 * can't read back a value over 2 MB.
 */
const storedPoints = z
  .array(z.number())
  .transform((flat): unknown => flat.flatMap((x, at) => (at % 2 ? [] : { x, y: flat[at + 1] })))
  .pipe(stroke.shape.points);

/** The work as typed: a text that is still too long is kept like any other. */
export const draftSchema = z.object({
  body: z.string(),
  images: z.array(
    z.object({
      mediaId: z.string(),
      annotations: z.array(
        z.discriminatedUnion("type", [
          pin.extend({ note: z.string() }),
          arrow,
          stroke.extend({ points: storedPoints }),
        ]),
      ),
      /** One of the dilemma's own, which can still be delivered if its owner removes it meanwhile. */
      original: z.custom<Media>().optional(),
      upload: attachmentSchema.optional(),
    }),
  ),
});
export type DeliveryDraft = z.output<typeof draftSchema>;
export type DraftImage = DeliveryDraft["images"][number];

/** What `draftSchema` reads back. It checks nothing, since it runs at every keystroke. */
export const toStored = ({ body, images }: DeliveryDraft): z.input<typeof draftSchema> => ({
  body,
  images: images.map((image) => ({
    ...image,
    annotations: image.annotations.map((one) =>
      one.type === "stroke" ? { ...one, points: one.points.flatMap(({ x, y }) => [x, y]) } : one,
    ),
  })),
});

export const BLANK_DRAFT: DeliveryDraft = { body: "", images: [] };

export const isBlank = ({ body, images }: DeliveryDraft): boolean =>
  body === "" && images.length === 0;

export const bodyFault = (body: string): string | undefined =>
  deliveryInput.shape.body.safeParse(body).error?.issues[0]?.message;

export const noteFault = (note: string): string | undefined =>
  pin.shape.note.safeParse(note).error?.issues[0]?.message;

export const toInput = ({ body, images }: DeliveryDraft): DeliveryInput => ({
  body,
  images: images.map(({ mediaId, annotations }) => ({ mediaId, annotations })),
});

/** Most often a stray tap. It is not just dropped, since the text may cite pins by number. */
const isBlankPin = (one: Annotation | undefined): boolean =>
  one?.type === "pin" && one.note.trim() === "" && !one.swatch && !one.store;

/** The first pin that says nothing, or whose note the server would refuse. */
export const findFaultyPin = ({
  images,
}: DeliveryDraft): { mediaId: string; index: number; isBlank: boolean } | undefined =>
  images
    .map(({ mediaId, annotations }) => {
      const index = annotations.findIndex(
        (one) => isBlankPin(one) || (one.type === "pin" && noteFault(one.note)),
      );
      return { mediaId, index, isBlank: isBlankPin(annotations[index]) };
    })
    .find(({ index }) => index >= 0);
