import { create } from "zustand";
import { useMe } from "@/lib/auth/session";

const useTexts = create<Partial<Record<string, string>>>(() => ({}));

/** Like `useState`, but the text is still there when the person comes back to the request. */
export const useUnsentText = (
  requestId: string,
  field: "message" | "review" | "reason",
): [text: string, setText: (text: string) => void, readText: () => string] => {
  const key = `${useMe().id}:${requestId}:${field}`;
  return [
    useTexts((texts) => texts[key] ?? ""),
    (text) => useTexts.setState({ [key]: text }),
    () => useTexts.getState()[key] ?? "",
  ];
};
