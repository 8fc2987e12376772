import { REFUSALS, type RefusalBody } from "@dfc/rules/errors";
import type { ReactElement } from "react";

/** The client throws the API's error body for a refusal, and an `Error` for anything else. */
export const Fault = ({ error }: { error: unknown }): ReactElement | null => {
  if (!error) return null;
  return (
    <p role="alert" className="fault">
      {error instanceof Error
        ? error.message
        : ((error as Partial<RefusalBody>).error?.message ?? REFUSALS.unavailable[1])}
    </p>
  );
};
