import { callsTo, page, serve } from "@test/fake-server";
import { emitLive } from "@test/fake-socket";
import { waitFor } from "@testing-library/react-native";
import { pushGateway } from "./push-gateway";

test("raises a notification for a live event, until the registration ends", async () => {
  serve({ "GET /notifications": page([{ id: "newer" }, { id: "wanted" }]) });
  const received = jest.fn();
  const stopReceiving = pushGateway.onReceive(received);
  const unregister = pushGateway.register("token-1");

  await emitLive({ type: "notification", notificationId: "wanted" });
  await waitFor(() => expect(received.mock.calls).toEqual([[{ id: "wanted" }]]));

  unregister();
  await emitLive({ type: "notification", notificationId: "newer" });
  expect(callsTo("GET /notifications")).toHaveLength(1);
  stopReceiving();
});
