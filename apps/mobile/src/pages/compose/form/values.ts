import type { Dilemma, Poll } from "@dfc/client/types";
import { SPACES } from "@dfc/rules/catalog";
import { VISIBILITIES } from "@dfc/rules/dilemma-status";
import { roomId, storeId, styleId } from "@dfc/rules/inputs/fields";
import { cleanText } from "@dfc/rules/text";
import * as z from "zod";
import { type Attachment, attachmentOf, attachmentSchema } from "@/lib/uploads/attachment";

const optionSchema = z.object({
  key: z.string(),
  label: z.string(),
  swatch: z.string().nullable(),
  media: attachmentSchema.nullable(),
});

/**
 * A post as it is being written, so it checks shapes and no limits. A choice that the catalogue
 * has since dropped is cleared, and the rest of the draft stands.
 */
export const valuesSchema = z.object({
  media: z.array(attachmentSchema),
  title: z.string(),
  description: z.string(),
  space: z.enum(SPACES),
  roomType: roomId.nullable().catch(null),
  styles: z.array(styleId).catch([]),
  stores: z.array(storeId).catch([]),
  brief: z.object({ budget: z.string(), measurements: z.string(), mustKeep: z.string() }),
  visibility: z.enum(VISIBILITIES),
  poll: z.object({
    question: z.string(),
    durationDays: z.int(),
    options: z.array(optionSchema),
  }),
});

export type ComposeValues = z.output<typeof valuesSchema>;
export type PollValues = ComposeValues["poll"];
export type OptionValues = z.output<typeof optionSchema>;

export const blankOption = (key: string): OptionValues => ({
  key,
  label: "",
  swatch: null,
  media: null,
});

export const BLANK_POLL: PollValues = {
  question: "",
  durationDays: 3,
  options: [blankOption("first"), blankOption("second")],
};

export const BLANK_VALUES: ComposeValues = {
  media: [],
  title: "",
  description: "",
  space: "interior",
  roomType: null,
  styles: [],
  stores: [],
  brief: { budget: "", measurements: "", mustKeep: "" },
  visibility: "public",
  poll: BLANK_POLL,
};

export const isOptionBlank = ({ label, swatch, media }: OptionValues): boolean =>
  !cleanText(label) && !swatch && !media;

/** A poll that was left blank is no poll. */
export const isPollBlank = ({ question, options }: PollValues): boolean =>
  !cleanText(question) && options.every(isOptionBlank);

export const pollValuesOf = ({ question, durationDays, options }: Poll): PollValues => ({
  question,
  durationDays,
  options: options.map(({ id, label, swatch, media }) => ({
    key: id,
    label,
    swatch,
    media: media && attachmentOf(media),
  })),
});

export const valuesOf = (dilemma: Dilemma): ComposeValues =>
  valuesSchema.parse({
    ...dilemma,
    media: dilemma.media.map(attachmentOf),
    poll: dilemma.poll ? pollValuesOf(dilemma.poll) : BLANK_POLL,
  });

/** In the API's shape, and not yet checked. Fields keep their paths, so its faults find them. */
export const inputOf = ({ poll, ...values }: ComposeValues): unknown => ({
  ...values,
  poll: isPollBlank(poll)
    ? null
    : {
        ...poll,
        options: poll.options.map((option) => ({ ...option, mediaId: option.media?.id })),
      },
});

export const pollAttachments = ({ options }: PollValues): Attachment[] =>
  options.flatMap(({ media }) => media ?? []);

export const attachmentsOf = ({ media, poll }: ComposeValues): Attachment[] => [
  ...media,
  ...pollAttachments(poll),
];

// Parsing puts the keys in one order.
const fingerprint = (values: ComposeValues): string => JSON.stringify(valuesSchema.parse(values));

export const isSame = (a: ComposeValues, b: ComposeValues): boolean =>
  fingerprint(a) === fingerprint(b);

export const moveItem = <Item>(items: readonly Item[], from: number, to: number): Item[] => {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
};
