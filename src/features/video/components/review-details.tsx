import { memo } from "react";
import { ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { ChoiceRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { VideoTrack } from "../../../core/model/video-track";
import type { AngleSeries } from "../domain/angle-series";
import { updateVideo } from "../domain/video-storage";
import { describeGaps, describeWarnings, METHOD_NOTE } from "../domain/video-text";
import { AngleCard } from "./angle-card";

// Someone whose left side is towards the camera faces the left of the picture.
const VIEW_OPTIONS = [
  { value: "left", label: "Faces left" },
  { value: "right", label: "Faces right" },
] as const;

const RESTORED_MESSAGE =
  "A backup holds no unmasked video, so this analysis can be read but not changed.";

interface ReviewDetailsProps {
  readonly sessionId: string;
  readonly video: VideoAnalysis;
  readonly track: VideoTrack;
  readonly seriesList: readonly AngleSeries[];
}

/** Everything in the review that does not depend on the cursor. */
export const ReviewDetails = memo(function ReviewDetails(props: ReviewDetailsProps) {
  const { sessionId, video, track, seriesList } = props;
  const changeOptions = (changes: Partial<VideoAnalysis>) =>
    updateVideo(sessionId, video.id, { ...changes, resultUri: undefined });
  return (
    <>
      <Notice kind="warning" message={describeWarnings(track)} />
      <Notice message={describeGaps(video, track)} />
      {seriesList.map((series) => (
        <AngleCard key={series.measure.key} series={series} />
      ))}
      <Text variant="caption" tone="muted">
        {METHOD_NOTE}
      </Text>
      {video.uri ? (
        <Section title="Options">
          <ListCard>
            <ChoiceRow
              role="checkbox"
              title="Mask faces"
              subtitle="In the result video and the PDF"
              checked={video.maskEnabled}
              onPress={() => changeOptions({ maskEnabled: !video.maskEnabled })}
            />
          </ListCard>
          {track.frames.every(({ view }) => !view) && (
            <ChipGroup
              label="Direction"
              layout="segmented"
              options={VIEW_OPTIONS}
              value={video.view}
              onChange={(view) => changeOptions({ view })}
            />
          )}
        </Section>
      ) : (
        <Notice message={RESTORED_MESSAGE} />
      )}
    </>
  );
});
