import { isPictureFile, placePicture } from "./place-picture";

export const acceptsFile = isPictureFile;

export const processFile = (uri: string, fileName: string) => placePicture("auto", uri, fileName);
