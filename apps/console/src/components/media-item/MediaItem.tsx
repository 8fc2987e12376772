import type { Media } from "@dfc/client/types";
import type { ReactElement } from "react";

export const MediaItem = ({ media }: { media: Media }): ReactElement =>
  media.kind === "video" ? (
    <video
      className="shown"
      src={media.url}
      poster={media.pictures?.card}
      controls
      muted
      preload="none"
    />
  ) : (
    <a href={media.url} target="_blank" rel="noreferrer">
      <img
        className="shown"
        src={media.pictures?.card}
        alt={media.caption || "Open at full size"}
      />
    </a>
  );
