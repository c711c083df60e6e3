import { fromByteArray } from "base64-js";

export async function fetchBase64(assetUrl: string): Promise<string> {
  const response = await fetch(assetUrl);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}
