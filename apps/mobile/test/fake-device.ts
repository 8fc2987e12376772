// A phone's files, library and converters, in memory. A file is `{size, width, height, seconds}`.
import { calls } from "./fake-server";

export const device = { base: "", files: new Map(), made: 0 };

/** Puts a file in the cache, and returns its address. */
export const cacheFile = (facts) => {
  const uri = `${device.base}/cache/${device.made++}`;
  device.files.set(uri, facts);
  return uri;
};

const read = (uri) => {
  if (!device.files.has(uri)) throw new Error(`No such file: ${uri}`);
  return device.files.get(uri);
};

/** Stands for the network under `File.upload`: `({url, file, ...options}) => {status, body}`. */
export const transfer = jest.fn();

/** The server's answer to a whole upload. */
export const accept = ({ url }) => {
  const id = url.split("/").at(-2);
  const kind = calls.findLast(({ body }) => body?.id === id)?.body.kind;
  const pictures = { thumb: "/t", card: "/c", large: "/l", placeholder: "" };
  const media = { id, kind, uploadState: "ready", width: 4, height: 3, caption: "", url: "/l" };
  const hasPictures = kind === "photo" || url.endsWith("/poster");
  return {
    status: 200,
    body: JSON.stringify({ ...media, pictures: hasPictures ? pictures : null }),
  };
};

/** For `serve`. */
export const UPLOAD_ROUTES = {
  "POST /media": ({ body: { id } }) => ({ id, uploadUrl: `/media/${id}/bytes` }),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
}

class Directory extends Entry {
  get contents() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    for (const uri of this.contents) device.files.delete(uri);
  }
}

class File extends Entry {
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return read(this.uri).size;
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ""));
  }
  async copy(target) {
    device.files.set(target.uri, read(this.uri));
  }
  async move(target) {
    await this.copy(target);
    device.files.delete(this.uri);
  }
  async upload(url, options) {
    return transfer({ url, file: read(this.uri), ...options });
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    get document() {
      return `${device.base}/documents`;
    },
  },
};

export const picker = { launchImageLibraryAsync: jest.fn() };

/** What the library answers the next time that it is opened. */
export const chooseInLibrary = (...files) =>
  picker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: files.map((file) => ({
      uri: cacheFile(file),
      type: file.seconds ? "video" : "image",
      mimeType: file.mimeType,
      fileSize: file.size,
      duration: file.seconds ? file.seconds * 1000 : null,
    })),
  });

export const PHOTO = { size: 900_000, width: 1600, height: 1200, mimeType: "image/jpeg" };

export const manipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => {
      let image = read(uri);
      const context = {
        release: () => {},
        resize: (size) => {
          image = { ...image, ...size };
          return context;
        },
        renderAsync: async () => ({
          ...image,
          release: () => {},
          saveAsync: async ({ format }) => ({ uri: cacheFile({ ...image, format }) }),
        }),
      };
      return context;
    },
  },
};

export const thumbnails = {
  getThumbnailAsync: async (uri) => {
    if (!read(uri).width) throw new Error("No picture track");
    return { uri: cacheFile({ size: 1000, isPoster: true }) };
  },
};

export const compressor = {
  Video: { compress: jest.fn() },
  // As on iOS, it never answers for a file with no picture.
  getVideoMetaData: (uri) =>
    new Promise((resolve) => {
      const { width, size, seconds } = read(uri);
      if (width) resolve({ size, duration: seconds });
    }),
};

export const videoPlayer = {
  VideoView: (props) => require("react").createElement("VideoView", props),
  useVideoPlayer: () => ({
    play: () => {},
    pause: () => {},
    addListener: () => ({ remove: () => {} }),
  }),
  createVideoPlayer: () => {
    let onLoad = (_) => {};
    return {
      release: () => {},
      addListener: (_name, listener) => {
        onLoad = listener;
        return { remove: () => {} };
      },
      replaceAsync: async (uri) =>
        onLoad({ availableVideoTracks: [{ videoRange: read(uri).videoRange ?? "sdr" }] }),
    };
  },
};

export const resetDevice = () => {
  device.base = "file:///app";
  device.files.clear();
  transfer.mockReset().mockImplementation(accept);
  picker.launchImageLibraryAsync.mockReset();
  compressor.Video.compress.mockReset();
};
