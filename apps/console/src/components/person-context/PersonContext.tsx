import { getConductOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { titleOf } from "../../cases";
import { formatDecision, formatTime } from "../../format";
import { Fault } from "../fault/Fault";
import { MediaItem } from "../media-item/MediaItem";

const stampOf = (post: { createdAt: string; isHidden: boolean }): string =>
  formatTime(post.createdAt) + (post.isHidden ? " · hidden" : "");

/** What a reported person has shown and said lately, and what moderators made of it before. */
export const PersonContext = ({ id }: { id: string }): ReactElement => {
  const { data, error } = useQuery(getConductOptions({ path: { id } }));
  if (!data) return error ? <Fault error={error} /> : <p>Loading…</p>;
  const { avatar, decisions, dilemmas, comments } = data;

  return (
    <section className="column" aria-label="Their conduct">
      {avatar ? <MediaItem media={avatar} /> : <p>No avatar.</p>}
      <h2>Earlier decisions</h2>
      {decisions.length === 0 && <p>None.</p>}
      {decisions.map((decision) => (
        <div key={decision.id}>
          <p className="label">{formatDecision(decision)}</p>
          <p className="clipped">{titleOf(decision)}</p>
        </div>
      ))}
      <h2>Recent comments</h2>
      {comments.length === 0 && <p>None.</p>}
      {comments.map((comment) => (
        <div key={comment.id}>
          <p className="label">{stampOf(comment)}</p>
          <p className="words">{comment.body}</p>
        </div>
      ))}
      <h2>Recent dilemmas</h2>
      {dilemmas.length === 0 && <p>None.</p>}
      {dilemmas.map((dilemma) => (
        <div key={dilemma.id}>
          <p className="label">{stampOf(dilemma)}</p>
          <p className="words">{`${dilemma.title}\n${dilemma.description}`}</p>
          {dilemma.cover && <MediaItem media={dilemma.cover} />}
        </div>
      ))}
    </section>
  );
};
