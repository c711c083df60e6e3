import { Image, type ImageProps } from "expo-image";
import { useFileUri } from "./use-file-uri";

type LocalImageProps = Omit<ImageProps, "source" | "cachePolicy" | "placeholder">;

/** Shows a private picture. It bypasses the disk cache, where a copy would outlive deletion. */
export function PrivateImage({ uri, ...props }: LocalImageProps & { readonly uri?: string }) {
  return (
    <Image accessibilityLabel="" {...props} source={uri ? { uri } : null} cachePolicy="memory" />
  );
}

/** Shows the picture at `path` in `Device.files`. */
export function StoredImage({ path, ...props }: LocalImageProps & { readonly path?: string }) {
  return <PrivateImage {...props} uri={useFileUri(path)} />;
}
