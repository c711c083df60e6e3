import { launchImageLibrary } from "react-native-image-picker";
import { UserFacingError } from "../../text/user-facing-error";
import type { Gallery } from "./types";

// The system pickers hand over only the chosen item, so they need no permission.
export const gallery: Gallery = {
  async pickMedia(mediaType) {
    const response = await launchImageLibrary({ mediaType, selectionLimit: 1 });
    if (response.errorCode) {
      throw new UserFacingError(`The gallery could not open this ${mediaType}. Try another one.`, {
        cause: response,
      });
    }
    return response.assets?.[0]?.uri;
  },
};
