import Columns2 from "lucide-react-native/icons/columns-2";
import SquareSplitHorizontal from "lucide-react-native/icons/square-split-horizontal";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { ChipGroup } from "../../../components/chips";
import { Column, Row } from "../../../components/layout";
import { useLayoutSize } from "../../../components/use-layout-size";
import { clamp } from "../../../core/measure/geometry";
import { SPACING } from "../../../theme/tokens";
import type { ViewComparison } from "../domain/comparison";
import { STAGES } from "../domain/session-pair";
import { PhotoPane } from "./photo-pane";
import { WipeView } from "./wipe-view";

const LAYOUT_OPTIONS = [
  { value: "split", label: "Side by side", icon: Columns2 },
  { value: "wipe", label: "Wipe", icon: SquareSplitHorizontal },
] as const;

/** The height of the header, the action bar and the controls that stay in view with the photos. */
const CONTROLS_HEIGHT = 360;
const MIN_PHOTO_HEIGHT = 320;
const MAX_PHOTO_HEIGHT = 640;

export function PhotoComparison({ view }: { readonly view: ViewComparison }) {
  const [layout, setLayout] = useState<"split" | "wipe">("split");
  const [rowSize, handleRowLayout] = useLayoutSize();
  const windowHeight = useWindowDimensions().height;
  const height = clamp(windowHeight - CONTROLS_HEIGHT, MIN_PHOTO_HEIGHT, MAX_PHOTO_HEIGHT);

  function renderPhotos(width: number) {
    if (layout === "wipe") return <WipeView view={view} size={{ width, height }} />;
    const paneWidth = (width - SPACING.sm) / 2;
    return STAGES.map((stage) => (
      <PhotoPane key={stage} view={view} stage={stage} width={paneWidth} height={height} />
    ));
  }

  return (
    <Column gap="md">
      <Row gap="sm" onLayout={handleRowLayout} style={{ height }}>
        {rowSize && renderPhotos(rowSize.width)}
      </Row>
      <ChipGroup
        label="Layout"
        layout="segmented"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
    </Column>
  );
}
