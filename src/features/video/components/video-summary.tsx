import { useNavigation } from "@react-navigation/native";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import { useEffect, useMemo, useState } from "react";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import type { Session } from "../../../core/model/session";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { VideoTrack } from "../../../core/model/video-track";
import { useServices } from "../../../core/services";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { computeAngleSeries } from "../domain/angle-series";
import { readTrack } from "../domain/track-file";
import {
  describeGaps,
  describeWarnings,
  describeVideo,
  UNREADABLE_TRACK_MESSAGE,
} from "../domain/video-text";
import { AngleCard } from "./angle-card";

interface VideoSummaryProps {
  readonly session: Session;
  readonly video: VideoAnalysis;
}

/** The statistics of a video's angles, with links to its frames and its result video. */
export function VideoSummary({ session, video }: VideoSummaryProps) {
  const { files } = useServices().device;
  const navigation = useNavigation();
  const { openTask } = useSessionFlow();
  const { stepId, framesUri } = video;
  const [loaded, setLoaded] = useState<{ track?: VideoTrack }>();
  const track = loaded?.track;
  const seriesList = useMemo(
    () => track && computeAngleSeries(track.frames, video),
    [track, video],
  );

  useEffect(() => {
    if (!framesUri) return;
    readTrack(files, framesUri).then(
      (storedTrack) => setLoaded({ track: storedTrack }),
      () => setLoaded({}),
    );
  }, [files, framesUri]);

  return (
    <Section title="Movement">
      <ListCard>
        <ListRow
          icon={ChartSpline}
          title={framesUri ? "Frames and chart" : "Analyse the video"}
          subtitle={track && describeVideo(video, track)}
          onPress={() => openTask(session.id, stepId)}
        />
        {framesUri && (video.uri ?? video.resultUri) ? (
          <ListRow
            icon={Clapperboard}
            title="Result video"
            subtitle="Play, save or share"
            onPress={() => navigation.navigate("VideoResult", { sessionId: session.id, stepId })}
          />
        ) : null}
      </ListCard>
      {loaded && !track && <Notice kind="error" message={UNREADABLE_TRACK_MESSAGE} />}
      <Notice kind="warning" message={track && describeWarnings(track)} />
      <Notice message={track && describeGaps(video, track)} />
      {seriesList?.map((series) => (
        <AngleCard key={series.measure.key} series={series} />
      ))}
    </Section>
  );
}
