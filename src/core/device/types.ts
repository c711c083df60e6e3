import type { AsyncStorage } from "@react-native-async-storage/async-storage";
import type { AppLock } from "./app-lock/types";
import type { Archiver } from "./archive/types";
import type { Camera } from "./camera/types";
import type { FileStore } from "./files/types";
import type { Gallery } from "./gallery/types";
import type { Level } from "./level/types";
import type { Locks } from "./locks/types";
import type { PdfPrinter } from "./pdf/types";
import type { Pictures } from "./pictures/types";
import type { Sharing } from "./share/types";
import type { VideoCodec } from "./video/types";

export type KeyValueStore = Pick<AsyncStorage, "getMany" | "setMany" | "removeMany" | "getAllKeys">;

/** Everything that differs between a phone and a browser. */
export interface Device {
  loadFonts(): Promise<void>;
  readonly keyValueStore: KeyValueStore;
  readonly locks: Locks;
  /** Photos, videos and branding. */
  readonly files: FileStore;
  /** Exports and decoded frames. Emptied at launch and after a deletion. */
  readonly cache: FileStore;
  /** Deletes a temporary file that the camera, the gallery or `pictures` returned. */
  discardTemporaryFile(uri: string): Promise<void>;
  readonly pictures: Pictures;
  readonly gallery: Gallery;
  readonly camera: Camera;
  readonly level: Level;
  readonly sharing: Sharing;
  readonly pdfPrinter: PdfPrinter;
  readonly videoCodec: VideoCodec;
  readonly archiver: Archiver;
  /** Absent in a browser. */
  readonly appLock?: AppLock;
}
