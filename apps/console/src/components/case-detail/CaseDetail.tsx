import { decideMutation } from "@dfc/client/queries";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { MouseEvent, ReactElement } from "react";
import { type Choice, choicesFor, type Subject } from "../../cases";
import { DilemmaContext } from "../dilemma-context/DilemmaContext";
import { Fault } from "../fault/Fault";
import { MarkedPhoto } from "../marked-photo/MarkedPhoto";
import { PersonContext } from "../person-context/PersonContext";

type CaseDetailProps = { subject: Subject; isOpen: boolean; onClose: () => void };

/** A case is read from its start, however far down the list it was. */
const showFromTop = (panel: HTMLElement | null): void => {
  if (!panel) return;
  panel.focus({ preventScroll: true });
  scrollTo(0, 0);
};

export const CaseDetail = ({ subject, isOpen, onClose }: CaseDetailProps): ReactElement => {
  const { targetType, targetId, content } = subject;
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    ...decideMutation(),
    onSuccess: () => {
      onClose();
      return queryClient.invalidateQueries();
    },
  });
  const choose = (click: MouseEvent, { action, warning }: Choice): void => {
    // On a phone, the second half of a double tap on the list can land on these buttons.
    if (click.detail > 1 || (warning && !confirm(warning))) return;
    mutate({ body: { targetType, targetId, action } });
  };

  return (
    <article ref={showFromTop} tabIndex={-1} className="panel column">
      <div className="row">
        <p className="label fill">
          {targetType}
          {content && ` · @${content.handle}`}
          {content?.isHidden && " · hidden"}
        </p>
        <button type="button" className="narrow-only" onClick={onClose}>
          Back
        </button>
      </div>
      <p className="reported words">
        {content ? content.text || "No bio." : "Its author has deleted it."}
      </p>
      {content?.images.map((image, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a delivery never changes, and may repeat a photo.
        <MarkedPhoto key={index} image={image} />
      ))}
      {content?.dilemmaId && <DilemmaContext id={content.dilemmaId} />}
      {content && targetType === "user" && <PersonContext id={targetId} />}
      <div className="row decisions">
        {choicesFor(subject, isOpen).map((choice) => (
          <button
            key={choice.action}
            type="button"
            className={choice.action === "hide" ? "primary" : undefined}
            disabled={isPending}
            onClick={(click) => choose(click, choice)}
          >
            {choice.label}
          </button>
        ))}
        <Fault error={error} />
      </div>
    </article>
  );
};
