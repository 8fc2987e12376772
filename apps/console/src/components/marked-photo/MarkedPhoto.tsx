import type { AnnotatedImage } from "@dfc/client/types";
import { inkAgainst, inkOf } from "@dfc/rules/drawing/inks";
import { INK_WIDTH, linePath, sheetFor } from "@dfc/rules/drawing/line-path";
import { numberPins } from "@dfc/rules/drawing/pins";
import type { ReactElement } from "react";

/** A photo of paid feedback with what was drawn on it, over the notes of its pins. */
export const MarkedPhoto = ({
  image: { media, annotations },
}: {
  image: AnnotatedImage;
}): ReactElement => {
  const sheet = sheetFor(media);
  const lines = annotations.filter((annotation) => annotation.type !== "pin");
  const pins = numberPins(annotations);
  return (
    <figure className="reported marked column">
      <div className="sheet">
        <svg
          role="img"
          aria-label="A photo of the feedback, as drawn on"
          viewBox={`0 0 ${sheet.width} ${sheet.height}`}
        >
          <image href={media.url} {...sheet} />
          {lines.map((line, index) => (
            <path
              // biome-ignore lint/suspicious/noArrayIndexKey: a delivery never changes.
              key={index}
              d={linePath(line, sheet)}
              stroke={inkOf(line)}
              strokeWidth={INK_WIDTH}
            />
          ))}
        </svg>
        {pins.map((pin) => (
          <span
            key={pin.number}
            aria-hidden
            className="pin"
            style={{
              left: `${pin.x * 100}%`,
              top: `${pin.y * 100}%`,
              background: inkOf(pin),
              color: inkAgainst(inkOf(pin)),
            }}
          >
            {pin.number}
          </span>
        ))}
      </div>
      {media.caption && <p className="words">{media.caption}</p>}
      {pins.length > 0 && (
        <ol className="words">
          {pins.map(({ number, note }) => (
            <li key={number}>{note}</li>
          ))}
        </ol>
      )}
    </figure>
  );
};
