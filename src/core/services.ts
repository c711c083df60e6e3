import { createContext, useContext } from "react";
import type { Billing } from "./billing";
import type { Device } from "./device/types";
import type { Storage } from "./storage/storage";
import type { PoseDetector } from "./vision/pose-detector";

/** What an entry point hands to `<App>`. */
export interface Services {
  readonly device: Device;
  readonly poseDetector: PoseDetector;
  /** Absent when the build has no store. */
  readonly billing?: Billing;
}

export interface AppServices extends Services {
  readonly storage: Storage;
}

export type StorageServices = Pick<AppServices, "device" | "storage">;

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext.");
  return services;
}
