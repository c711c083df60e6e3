import type { VideoCodec } from "./types";

export const videoCodec: VideoCodec = {};
