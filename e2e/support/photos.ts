import { drawPicture, type Picture } from "@dfc/server/app/demo/drawing/picture";
import { COLOURS } from "@dfc/server/app/demo/drawing/svg";

/** In the shape that Playwright's `setFiles` takes. */
type TestFile = { name: string; mimeType: string; buffer: Buffer };

const SCENES: Picture["scene"][] = ["livingRoom", "kitchen", "bedroom", "facade", "study"];
const WALLS = [COLOURS.sage, COLOURS.blush, COLOURS.slate];

/** Drawings of rooms, 1200 by 900. The first 15 all differ. */
export const testPhotos = (count: number): Promise<TestFile[]> =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `room-${index + 1}.jpg`,
      mimeType: "image/jpeg",
      buffer: await drawPicture({
        scene: SCENES[index % SCENES.length] ?? "livingRoom",
        wall: WALLS[index % WALLS.length] ?? COLOURS.sage,
        piece: COLOURS.terracotta,
      }),
    })),
  );
