import type { VideoCodec } from "./types";

export const videoCodec: VideoCodec = {
  open: async (uri) => (await import("./video-file.web")).openVideoFile(uri),
};
