import { UserFacingError } from "../../text/user-facing-error";

/** Keyed by mediabunny's codec ids and the MIME subtypes that phones report. */
const CODEC_NAMES: Readonly<Record<string, string>> = {
  avc: "H.264",
  avc1: "H.264",
  hevc: "HEVC (H.265)",
  hvc1: "HEVC (H.265)",
  av01: "AV1",
  prores: "ProRes",
  vp09: "VP9",
  "x-vnd.on2.vp9": "VP9",
};

export function createUnreadableVideoError(cause?: unknown): UserFacingError {
  return new UserFacingError(
    "This file is damaged or is not a video. Choose an MP4 or MOV video.",
    { cause },
  );
}

export function createNoVideoTrackError(): UserFacingError {
  return new UserFacingError("This file has no picture in it. Choose a video.");
}

export function createUnsupportedCodecError(codec: string | null | undefined): UserFacingError {
  const codecName = codec ? (CODEC_NAMES[codec] ?? codec.toUpperCase()) : "a format";
  return new UserFacingError(
    `This video is saved in ${codecName}, which cannot be read here. Save it as H.264, or record it in Aplomb.`,
  );
}
