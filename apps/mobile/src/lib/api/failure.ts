import { REFUSALS, type RefusalBody, type RefusalCode } from "@dfc/rules/errors";
import { i18n } from "@/lib/i18n/i18n";

export type FailureCode = RefusalCode | "timeout" | "unreachable";

/** What every API call throws. `status` is 0 when no answer came. */
export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status = 0,
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
    this.name = "CallFailure";
  }
}

const parseRefusal = (body: string): RefusalBody["error"] | undefined => {
  try {
    return (JSON.parse(body) as RefusalBody).error;
  } catch {
    return undefined;
  }
};

/** The failure that a non-2xx reply stands for, also when a proxy and not our server wrote it. */
export const failureOfReply = (status: number, body: string): CallFailure => {
  const refusal = parseRefusal(body);
  if (refusal && refusal.code in REFUSALS) {
    return new CallFailure(refusal.code, status, refusal.fields);
  }
  return new CallFailure(status >= 500 ? "unavailable" : "bad_request", status);
};

export const isFailure = (error: unknown, code: FailureCode): boolean =>
  error instanceof CallFailure && error.code === code;

/** One translated sentence for anything thrown. */
export const describeFailure = (error: unknown): string => {
  if (!(error instanceof CallFailure)) return i18n.t("errors.unexpected");
  const { code } = error;
  if (code === "timeout" || code === "unreachable") return i18n.t(`errors.${code}`);
  return i18n.t(`errors.refusals.${code}`);
};
