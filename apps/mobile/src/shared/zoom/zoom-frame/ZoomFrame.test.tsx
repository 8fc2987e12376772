import { render, screen, waitFor } from "@testing-library/react-native";
import { isWorkletFunction } from "react-native-worklets";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { ZoomFrame } from "./ZoomFrame";

test("what the library calls on the UI thread is a worklet, and a swipe reaches the screen", async () => {
  const onSwipe = jest.fn();
  render(
    <ZoomFrame picture={{ width: 4, height: 3 }} onSwipe={onSwipe}>
      {null}
    </ZoomFrame>,
  );
  const zoom = screen.UNSAFE_getByType(ResumableZoom).props;
  expect([zoom.onSwipe, zoom.onUpdate].map(isWorkletFunction)).toEqual([true, true]);
  zoom.onSwipe("left");
  await waitFor(() => expect(onSwipe).toHaveBeenCalledWith("left"));
});
