import { getDilemmaOptions, listCommentsOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Fault } from "../fault/Fault";
import { MediaItem } from "../media-item/MediaItem";

const NEARBY_COMMENTS = 20;

/** Everything on a dilemma that someone could have reported. */
export const DilemmaContext = ({ id }: { id: string }): ReactElement => {
  const { data: dilemma, error } = useQuery(getDilemmaOptions({ path: { id } }));
  const comments =
    useQuery(listCommentsOptions({ path: { id } })).data?.items.slice(0, NEARBY_COMMENTS) ?? [];
  if (!dilemma) return <Fault error={error} />;
  const { poll, updates } = dilemma;
  const media = [
    ...dilemma.media,
    ...(poll?.options.flatMap((option) => option.media ?? []) ?? []),
    ...updates.flatMap((update) => update.media),
    ...comments.flatMap((comment) => comment.images.map((image) => image.media)),
  ];
  const texts = [
    dilemma.description,
    ...Object.values(dilemma.brief),
    ...dilemma.media.map((item) => item.caption),
    poll?.question,
    poll?.options.map((option) => option.label).join(" · "),
    ...updates.map((update) => update.body),
  ];

  return (
    <section className="column" aria-label="In context">
      <p className="label">The dilemma, by @{dilemma.owner.handle}</p>
      <h2>{dilemma.title}</h2>
      <div className="row">
        {[...new Map(media.map((item) => [item.id, item])).values()].map((item) => (
          <MediaItem key={item.id} media={item} />
        ))}
      </div>
      <p className="words">{texts.filter(Boolean).join("\n")}</p>
      {comments.map((comment) => (
        <p key={comment.id} className="words">
          <span className="label">
            @{comment.author.handle}
            {comment.hidden && " (hidden)"}{" "}
          </span>
          {comment.body}
        </p>
      ))}
    </section>
  );
};
