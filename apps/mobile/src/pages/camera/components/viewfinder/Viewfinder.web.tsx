import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { SECOND_MS } from "@dfc/rules/time";
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { saveFrame } from "@/lib/uploads/frame";
import { VIDEO_BITS_PER_SECOND, VIDEO_LONG_SIDE } from "@/lib/uploads/sizes";
import type { ViewfinderProps } from "./lens";

const stopTracks = (stream: MediaStream): void => {
  for (const track of stream.getTracks()) track.stop();
};

const recordingOf = (recorder: MediaRecorder): Promise<string | undefined> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => recorder.stop(), MEDIA_LIMITS.videoSeconds * SECOND_MS);
    // Started with no time slice, it hands over the whole recording once, however it ends.
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve(data.size > 0 ? URL.createObjectURL(data) : undefined);
    };
    recorder.start();
  });

/** expo-camera can't record in a browser. */
export const Viewfinder = ({
  ref,
  facing,
  flash,
  isMuted,
  onReady,
  onFail,
}: ViewfinderProps): ReactElement => {
  const { t } = useTranslation();
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const [stream, setStream] = useState<MediaStream>();
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    let isWanted = true;
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === "back" ? "environment" : "user", width: VIDEO_LONG_SIDE },
      audio: !isMuted,
    });
    opening.then(
      (opened) => {
        if (!isWanted || !video.current) return;
        video.current.srcObject = opened;
        setStream(opened);
      },
      () => isWanted && fail(),
    );
    return () => {
      isWanted = false;
      opening.then(stopTracks, () => undefined);
    };
  }, [facing, isMuted]);

  // A browser has no flash, only a torch, and a camera without one ignores the request.
  useEffect(() => {
    const [track] = stream?.getVideoTracks() ?? [];
    if (!track || !("torch" in track.getSettings())) return;
    const torch = { torch: flash === "on" } as MediaTrackConstraintSet;
    track.applyConstraints({ ...track.getConstraints(), advanced: [torch] }).catch(() => undefined);
  }, [stream, flash]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!video.current) return undefined;
      const { videoWidth: width, videoHeight: height } = video.current;
      return saveFrame(video.current, { width, height });
    },
    record: async () => {
      if (!stream) return undefined;
      recorder.current = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
      return recordingOf(recorder.current);
    },
    stopRecording: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      aria-label={t("camera.viewfinder")}
      autoPlay
      muted
      playsInline
      style={{ ...FILL, transform: facing === "front" ? "scaleX(-1)" : undefined }}
      onPlaying={onReady}
    />
  );
};

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "contain" } as const;
