import { Share } from "react-native";
import { pathOfLink, shareLink } from "./share-link";

test("a link shared from a phone opens the same screen in the app", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await shareLink("/dilemmas/sofa", "Which sofa?");
  const [{ url, message }] = share.mock.lastCall;
  expect(url ?? message).toBe("http://localhost:3000/app/dilemmas/sofa");
  expect(pathOfLink(url ?? message)).toBe("/dilemmas/sofa");
});

test("the return from the sign-in service is left alone", () => {
  expect(pathOfLink("designfeedback://sign-in?code=1")).toBe("designfeedback://sign-in?code=1");
});
