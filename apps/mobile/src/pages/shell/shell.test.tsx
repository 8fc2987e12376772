import { callsTo, serve } from "@test/fake-server";
import { FakeSocket } from "@test/fake-socket";
import { ME } from "@test/people";
import { renderScreen, setOnline } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { endSession } from "@/lib/auth/session";
import { reportCrash, setCrashUser } from "@/lib/crash/crash-reports";
import { ConnectionFrame } from "./components/connection-frame/ConnectionFrame";
import { useAccount } from "./hooks/useAccount";
import { CrashScreen } from "./screens/CrashScreen";

jest.mock("@/lib/crash/crash-reports");

const Account = () => useAccount() ?? null;

const startSignedIn = async (me = ME) => {
  serve({ "GET /me": me, "GET /config": { now: new Date().toISOString() } });
  renderScreen(
    <ConnectionFrame>
      <Account />
    </ConnectionFrame>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
};

test("the banner shows for as long as there is no network", async () => {
  await startSignedIn();
  setOnline(false);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  setOnline(true);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
});

test("a server that doesn't answer gets a banner that can try again", async () => {
  await startSignedIn();
  const down = () => Promise.reject(new TypeError("Network request failed"));
  serve({ "GET /me": down, "GET /config": down });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("The server isn’t answering.");
  serve({ "GET /me": ME, "GET /config": { now: new Date().toISOString() } });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await waitFor(() => expect(screen.queryByText("The server isn’t answering.")).toBeNull());
});

test("a resync keeps cached pages, unless a block caused it", async () => {
  await startSignedIn();
  queryClient.setQueryData(["feed"], "page");
  const [socket] = FakeSocket.opened;
  act(() => socket.emit({ type: "resync" }));
  await waitFor(() => expect(callsTo("GET /me")).toHaveLength(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(queryClient.getQueryData(["feed"])).toBe("page");

  serve({ "GET /me": { ...ME, cacheStamp: "after-a-block" } });
  act(() => socket.emit({ type: "resync" }));
  await waitFor(() => expect(queryClient.getQueryData(["feed"])).toBeUndefined());
});

test("crash reports know the user's id, and sign-out closes the socket", async () => {
  await startSignedIn();
  expect(setCrashUser).toHaveBeenLastCalledWith(ME.id);
  await act(endSession);
  expect(FakeSocket.opened.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test("a crash is reported, and can be tried again", () => {
  const [error, retry] = [new Error("broken"), jest.fn()];
  renderScreen(<CrashScreen error={error} retry={retry} />);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(reportCrash).toHaveBeenCalledWith(error);
  expect(retry).toHaveBeenCalled();
});
