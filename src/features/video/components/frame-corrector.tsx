import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ChipGroup } from "../../../components/chips";
import { Row } from "../../../components/layout";
import { Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { getLandmarkHint, getLandmarkName } from "../../../core/measure/landmarks";
import type { Mode, Point } from "../../../core/model/primitives";
import type { VideoTrack } from "../../../core/model/video-track";
import { TEXT_STYLES } from "../../../theme/tokens";
import { LandmarkCanvas } from "../../editor/components/landmark-canvas";
import { getFrameSize } from "../domain/corrections";
import { createAngleShapes } from "../domain/frame-shapes";
import { listLostKeys } from "../domain/lost-frames";
import { listVideoLandmarks } from "../domain/video-angles";
import { useCorrections } from "../hooks/use-corrections";
import type { FrameCursor } from "../hooks/use-frame-cursor";
import { FrameStatus } from "./frame-status";
import { FrameStepper } from "./frame-stepper";
import { NextLostButton } from "./next-lost-button";
import { Slider } from "./slider";
import { StudioLayout } from "./studio-layout";
import { UnsavedTrackNotice } from "./unsaved-track-notice";
import type { WorkspaceProps } from "./workspace-props";

const INSTRUCTIONS: Record<Mode, string> = {
  green: "Drag a point onto its marker. Tracking goes on from there.",
  auto: "Drag a point to correct it in this frame.",
  manual: "Move on to where the movement changes direction or speed, and place the points again.",
};

/** Two lines, so that the picture does not move when the instruction changes. */
const INSTRUCTION_STYLE = { minHeight: 2 * TEXT_STYLES.body.lineHeight };

interface FrameCorrectorProps extends WorkspaceProps {
  readonly track: VideoTrack;
  readonly cursor: FrameCursor;
  onClose(): void;
}

/** The marker editor on one frame at a time. */
export function FrameCorrector({ video, track, trackStore, cursor, onClose }: FrameCorrectorProps) {
  const [selectedKey, setSelectedKey] = useState<string>();
  const { addCorrection, history } = useCorrections(video, track, trackStore);
  usePreventRemove(true, onClose);

  const frameIndex = cursor.stillIndex;
  const frame = track.frames[frameIndex];
  if (!frame) return null;
  const keys = listVideoLandmarks(video);
  const lostKeys = listLostKeys(frame, keys);
  const keyToPlace = lostKeys.find((key) => key === (selectedKey ?? key));

  function placePoint(key: string, position: Point) {
    addCorrection({ frameIndex, key, position });
    setSelectedKey(undefined);
  }

  const canvas = (
    <LandmarkCanvas
      imageUri={cursor.stillUri}
      imageSize={getFrameSize(video)}
      landmarks={frame.landmarks}
      selectedKey={selectedKey}
      history={history}
      createShapes={(landmarks, unitPx) =>
        createAngleShapes({ ...frame, landmarks }, video, unitPx)
      }
      onPlace={keyToPlace ? (position) => placePoint(keyToPlace, position) : undefined}
      onSelect={setSelectedKey}
      onTapBackground={() => setSelectedKey(undefined)}
      onMove={({ key, position }) => {
        addCorrection({ frameIndex, key, position });
        setSelectedKey(key);
      }}
    >
      {() => <FrameStatus frame={frame} video={video} />}
    </LandmarkCanvas>
  );
  const actionBar = (
    <>
      <UnsavedTrackNotice trackStore={trackStore} />
      <FrameStepper cursor={cursor}>
        <Slider
          label="Frame"
          value={cursor.index}
          maxValue={cursor.lastIndex}
          step={1}
          valueText={cursor.text}
          onChange={cursor.moveTo}
        />
      </FrameStepper>
      <Row gap="sm">
        <NextLostButton video={video} frames={track.frames} cursor={cursor} />
        <Button compact fill label="Done" onPress={onClose} />
      </Row>
    </>
  );

  return (
    <Screen
      wide
      scrollable={false}
      title={video.mode === "manual" ? "Place the points" : "Correct the points"}
      subtitle={cursor.text}
      actionBar={actionBar}
    >
      <StudioLayout picture={canvas}>
        <ChipGroup
          label="Point"
          layout="scroll"
          options={keys.map((key) => ({ value: key, label: getLandmarkName(key) }))}
          value={keyToPlace ?? selectedKey}
          onChange={setSelectedKey}
        />
        <Text aria-live="polite" style={INSTRUCTION_STYLE}>
          {keyToPlace
            ? `Tap: ${getLandmarkName(keyToPlace)}. ${getLandmarkHint(keyToPlace, video.view)}`
            : INSTRUCTIONS[video.mode]}
        </Text>
      </StudioLayout>
    </Screen>
  );
}
