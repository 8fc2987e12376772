import { REFUSALS, type RefusalCode } from "@dfc/rules/errors";

/** The file itself is unacceptable, so sending it again cannot help. */
export class MediaFault extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, cause?: unknown) {
    super(REFUSALS[code][1], { cause });
    this.code = code;
  }
}

export const throwDamaged = (cause: unknown): never => {
  throw new MediaFault("media_damaged", cause);
};
