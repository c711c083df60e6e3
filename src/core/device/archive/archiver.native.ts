import { getFSInfo } from "@dr.pogodin/react-native-fs";
import { getDocumentAsync } from "expo-document-picker";
import {
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  unzipWithPassword,
  zipWithPassword,
} from "react-native-zip-archive";
import { cache, toAbsolutePath } from "../files/files.native";
import { type Archiver, WrongPasswordError } from "./types";

export const archiver: Archiver = {
  async createArchive({ directory, archivePath, password }) {
    // The default method is the weak ZipCrypto. JPEG and MP4 files do not compress further.
    await zipWithPassword(
      cache.getAbsolutePath(directory),
      await cache.prepareWrite(archivePath),
      password,
      {
        encryptionMethod: "AES-256",
        compressionLevel: NO_COMPRESSION,
      },
    );
  },

  pickArchive: async () =>
    (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]?.uri,

  listEntries: (uri) => listContents(toAbsolutePath(uri)),

  async extractArchive(uri, directory, password) {
    try {
      await unzipWithPassword(toAbsolutePath(uri), await cache.prepareWrite(directory), password);
    } catch (error) {
      const isWrongPassword = (error as { code?: string }).code === ErrorCodes.WRONG_PASSWORD;
      throw isWrongPassword ? new WrongPasswordError() : error;
    }
  },

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
