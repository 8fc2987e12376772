import { decideMutation } from "@dfc/client/queries";
import type { ModerationCase } from "@dfc/client/types";
import type { DecisionInput } from "@dfc/rules/inputs/safety";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { DilemmaContext } from "../dilemma-context/DilemmaContext";
import { Fault } from "../fault/Fault";

export type Subject = Pick<ModerationCase, "targetType" | "targetId" | "content">;

export const CaseDetail = ({
  subject: { targetType, targetId, content },
}: {
  subject: Subject;
}): ReactElement => {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    ...decideMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const button = (action: DecisionInput["action"], label: string): ReactElement => (
    <button
      type="button"
      className={action === "hide" ? "primary" : undefined}
      disabled={isPending}
      onClick={() => mutate({ body: { targetType, targetId, action } })}
    >
      {label}
    </button>
  );

  return (
    <article className="panel column">
      <p className="label">
        {targetType}
        {content && ` · @${content.handle}`}
        {content?.isHidden && " · hidden"}
      </p>
      <p className="reported words">
        {content ? content.text || "No text." : "Its author has deleted it."}
      </p>
      {content?.dilemmaId && <DilemmaContext id={content.dilemmaId} />}
      <Fault error={error} />
      <div className="row decisions">
        {content && button("hide", "Hide")}
        {content?.isHidden && button("restore", "Restore")}
        {button("dismiss", "Dismiss")}
      </div>
    </article>
  );
};
