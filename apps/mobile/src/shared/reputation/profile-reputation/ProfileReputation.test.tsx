import { router } from "@test/fake-router";
import { callsTo, page, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { reputation } from "@test/reputation";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { paths } from "@/shared/navigation/paths";
import { ProfileReputation } from "./ProfileReputation";

const ANSWER = "DELETE /me/designer-invitation";

test.each([
  ["Set up designer mode", [[paths.designerSettings]]],
  ["No thanks", []],
])("“%s” ends a contributor's invitation", async (name, pushes) => {
  serve({
    "GET /users/:id/reputation": reputation({ level: "contributor", isInvited: true }),
    "GET /users/:id/portfolio": page([]),
    "GET /users/:id/reviews": page([]),
    [ANSWER]: null,
  });
  renderScreen(<ProfileReputation profile={ME} />);
  fireEvent.press(await screen.findByRole("button", { name }));
  await waitFor(() => expect(screen.queryByText("People use your advice")).toBeNull());
  await waitFor(() => expect(callsTo(ANSWER)).toHaveLength(1));
  expect(router.push.mock.calls).toEqual(pushes);
});
