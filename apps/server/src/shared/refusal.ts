import { REFUSALS, type RefusalBody, type RefusalCode } from "@dfc/rules/errors";

/** Thrown by a service to answer with one of `REFUSALS`. `field` is the input's path at fault. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly fields?: Record<string, string>;

  constructor(code: RefusalCode, field?: string | Record<string, string>, options?: ErrorOptions) {
    const [status, message] = REFUSALS[code];
    super(message, options);
    this.code = code;
    this.status = status;
    this.fields = typeof field === "string" ? { [field]: message } : field;
  }

  get body(): RefusalBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** The first row, or a 404: what is missing and what is forbidden look alike. */
export const found = <Row>([row]: ReadonlyArray<Row | undefined>): Row => {
  if (row === undefined) throw new Refusal("not_found");
  return row;
};
