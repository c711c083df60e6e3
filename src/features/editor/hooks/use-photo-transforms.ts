import { useAsyncAction } from "../../../components/use-async-action";
import type { TransformOptions } from "../../../core/device/pictures/types";
import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";
import { useServices } from "../../../core/services";
import { MAX_PHOTO_SIDE_PX, storePhotoFiles } from "../../sessions/domain/create-photo";
import { updatePhoto } from "../../sessions/store/session-store";
import { cropGeometry, flipGeometry } from "../domain/photo-transforms";
import type { EditorTarget } from "./use-editor";

/** Rewrites the photo's file, then stores the new file and the moved geometry in one update. */
export function usePhotoTransforms({ session, photo, slot }: EditorTarget) {
  const services = useServices();
  const { files, pictures } = services.device;

  const { run, isRunning, errorMessage } = useAsyncAction(
    async (options: Partial<TransformOptions>, transformGeometry: (draft: Photo) => void) => {
      if (!photo.uri) throw new Error(`Photo ${photo.id} has no file.`);
      const picture = await pictures.transform(await files.getUri(photo.uri), {
        ...options,
        maxSidePx: MAX_PHOTO_SIDE_PX,
      });
      const photoFiles = await storePhotoFiles(services, session, picture);
      updatePhoto(session.id, photo.id, (draft) => {
        // Another transform finished first; this one's files are swept at the next launch.
        if (draft.uri !== photo.uri) return;
        transformGeometry(draft);
        Object.assign(draft, photoFiles);
      });
    },
  );

  return {
    isRunning,
    errorMessage,
    cropPhoto: (crop: Rect) => run({ crop }, (draft) => cropGeometry(draft, crop)),
    flipPhoto: () => run({ flipHorizontally: true }, (draft) => flipGeometry(draft, slot)),
  };
}
