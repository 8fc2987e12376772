import type { Source } from "./attachment";
import type * as phone from "./pick";

const PHOTOS = "image/*,.heic,.heif";
const VIDEOS = "video/*,.mov";

const sourceOf = (file: File): Source => ({
  uri: URL.createObjectURL(file),
  kind: file.type.startsWith("video/") || /\.mov$/i.test(file.name) ? "video" : "photo",
  mimeType: file.type,
  byteSize: file.size,
});

/** Not expo-image-picker, which drops the whole choice if the browser can't name one file's type. */
export const pickFromLibrary: typeof phone.pickFromLibrary = ({ limit, isPhotosOnly }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: isPhotosOnly ? PHOTOS : `${PHOTOS},${VIDEOS}`,
      multiple: limit > 1,
      hidden: true,
    });
    const finish = (): void => {
      resolve([...(input.files ?? [])].map(sourceOf));
      input.remove();
    };
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    // Safari sends no event to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
