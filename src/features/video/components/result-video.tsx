import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components/button";
import { Column } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { useFileUri } from "../../../components/use-file-uri";
import { createExportPath } from "../../../core/device/share/export-path";
import { formatDate } from "../../../core/text/dates";
import { FileExportBar } from "../../reports/components/file-export-bar";
import { type ExportDestination, useExporter } from "../../reports/hooks/use-exporter";
import { useResultVideo } from "../hooks/use-result-video";
import { TaskProgress } from "./task-progress";
import { VideoPlayer } from "./video-player";
import type { WorkspaceProps } from "./workspace-props";

/** Creates the annotated video if it is missing, plays it and exports it. */
export function ResultVideo({
  session,
  subject,
  video,
}: Pick<WorkspaceProps, "session" | "subject" | "video">) {
  const navigation = useNavigation();
  const exporter = useExporter();
  const { progress, errorMessage, retry } = useResultVideo(session, video);
  const uri = useFileUri(video.resultUri);

  function exportVideo(destination: ExportDestination, sourceUri: string) {
    return exporter.exportFiles(destination, async ({ services }) => {
      const title = `${subject.name} - Video analysis - ${formatDate(session.date)}`;
      const cachePath = createExportPath(title, "mp4");
      await services.device.cache.copyFrom(sourceUri, cachePath);
      return [{ cachePath, mimeType: "video/mp4" }];
    });
  }

  const actionBar = uri ? (
    <FileExportBar
      exporter={exporter}
      saveLabel="Export MP4"
      onExport={(destination) => exportVideo(destination, uri)}
    />
  ) : null;

  return (
    <Screen title="Result video" subtitle={subject.name} scrollable={false} actionBar={actionBar}>
      <Column fill gap="md" justify="center" style={CONTENT_STYLE}>
        {progress !== undefined && (
          <TaskProgress
            label="Creating the video"
            progress={progress}
            onCancel={navigation.goBack}
          />
        )}
        <Notice kind="error" message={errorMessage}>
          <Button compact label="Try again" onPress={retry} />
        </Notice>
        {uri ? <VideoPlayer uri={uri} label="Annotated video" /> : null}
        {!video.maskEnabled && (
          <Notice kind="warning" message="Faces are not masked in this video." />
        )}
      </Column>
    </Screen>
  );
}
