import type { PickRules, Source } from "./attachment";

/** What a form asks of the camera screen, which hands each shot over as it is kept. */
type CameraOrder = PickRules & { onShot: (shot: Source) => void };

let order: CameraOrder | undefined;
const strayShots: Source[] = [];

export const placeCameraOrder = (placed: CameraOrder | undefined): void => {
  order = placed;
};

export const currentCameraOrder = (): CameraOrder | undefined => order;

/** A camera opened by a link has no form behind it, so its shots wait for a new post. */
export const holdStrayShot = (shot: Source): void => void strayShots.push(shot);

export const takeStrayShots = (): Source[] => strayShots.splice(0);
