import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { Card } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { LandmarkFigure } from "../../../components/figure/landmark-figure";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { useLayoutSize } from "../../../components/use-layout-size";
import { getLandmarkHint, getLandmarkName } from "../../../core/measure/landmarks";
import type { PhotoView } from "../../../core/model/primitives";
import { SPACING } from "../../../theme/tokens";

const VIEW_OPTIONS = [
  { value: "front", label: "Front" },
  { value: "right", label: "Side" },
  { value: "back", label: "Back" },
  { value: "bend", label: "Bend" },
] as const;

const MAX_COLUMN_WIDTH = 200;

interface LandmarkBrowserProps {
  readonly keysByView: Readonly<Record<PhotoView, readonly string[]>>;
  readonly showsStickers?: boolean;
}

/** Steps through the landmarks of each view, on the whole figure and in close-up. */
export function LandmarkBrowser({ keysByView, showsStickers }: LandmarkBrowserProps) {
  const [view, setView] = useState<PhotoView>("front");
  const [index, setIndex] = useState(0);
  const [size, handleLayout] = useLayoutSize();
  const landmarkKeys = keysByView[view];
  const activeKey = landmarkKeys[index] ?? "";
  const figureProps = { view, landmarkKeys, activeKey, showsStickers };
  const columnWidth = size && Math.min(MAX_COLUMN_WIDTH, (size.width - SPACING.md) / 2);

  function selectView(nextView: PhotoView) {
    setView(nextView);
    setIndex(0);
  }

  function moveIndex(offset: number) {
    setIndex((index + offset + landmarkKeys.length) % landmarkKeys.length);
  }

  return (
    <Card>
      <ChipGroup
        label="View"
        layout="segmented"
        options={VIEW_OPTIONS}
        value={view}
        onChange={selectView}
      />
      <Row gap="md" align="flex-start" justify="center" onLayout={handleLayout}>
        {columnWidth ? (
          <>
            <LandmarkFigure
              {...figureProps}
              height={2 * columnWidth}
              onPressLandmark={(key) => setIndex(landmarkKeys.indexOf(key))}
            />
            <Column gap="sm" style={{ width: columnWidth }}>
              <LandmarkFigure {...figureProps} height={columnWidth} />
              <Column aria-live="polite">
                <Text variant="strong">{getLandmarkName(activeKey)}</Text>
                <Text tone="muted">{getLandmarkHint(activeKey, view)}</Text>
              </Column>
            </Column>
          </>
        ) : null}
      </Row>
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label="Previous landmark" onPress={() => moveIndex(-1)} />
        <Text variant="label" tone="muted">
          {index + 1} of {landmarkKeys.length}
        </Text>
        <IconButton icon={ChevronRight} label="Next landmark" onPress={() => moveIndex(1)} />
      </Row>
    </Card>
  );
}
