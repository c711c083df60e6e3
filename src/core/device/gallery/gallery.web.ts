import { pickFile } from "../files/pick-file.web";
import type { Gallery } from "./types";

export const gallery: Gallery = {
  async pickMedia(mediaType) {
    const file = await pickFile(mediaType === "photo" ? "image/*" : "video/*");
    return file && URL.createObjectURL(file);
  },
};
