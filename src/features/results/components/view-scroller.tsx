import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ChipGroup, type ChipOption } from "../../../components/chips";
import { Column } from "../../../components/layout";
import { CONTENT_STYLE } from "../../../components/screen";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES, SPACING } from "../../../theme/tokens";
import { hasPhoto, type ReportView } from "../domain/report-view";

const MAX_SEGMENT_COUNT = 4;

function toChipOption({ slot }: ReportView): ChipOption<string> {
  return {
    value: slot.id,
    label: slot.title.replace(/^(Front|Back|Left|Right) (view|side)$/, "$1"),
  };
}

function findInitialView(views: readonly ReportView[]): ReportView | undefined {
  return views.find(({ measures }) => measures.length > 0) ?? views.find(hasPhoto);
}

interface ViewScrollerProps {
  readonly views: readonly ReportView[];
  /** Shown above the choice of view. */
  readonly overview: ReactNode;
  renderView(view: ReportView): ReactNode;
  /** Shown under the selected view. */
  readonly children: ReactNode;
}

/**
 * The body of Results. The choice of view sticks to the top, and only the selected view is rendered,
 * so a four-view result decodes one photo.
 */
export function ViewScroller({ views, overview, renderView, children }: ViewScrollerProps) {
  const { page } = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const overviewHeight = useRef(0);
  const [slotId, setSlotId] = useState(() => findInitialView(views)?.slot.id);
  const view = views.find(({ slot }) => slot.id === slotId) ?? views[0];

  function selectView(selectedSlotId: string) {
    setSlotId(selectedSlotId);
    scrollRef.current?.scrollTo({ y: overviewHeight.current });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={views.length > 1 ? [1] : undefined}
      contentContainerStyle={[CONTENT_STYLE, styles.content]}
    >
      <Column
        gap="lg"
        style={styles.padded}
        onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}
      >
        {overview}
      </Column>
      <View style={{ backgroundColor: page }}>
        {views.length > 1 && (
          <View style={styles.padded}>
            <ChipGroup
              label="View"
              layout={
                views.length > MAX_SEGMENT_COUNT || views.some(({ slot }) => slot.movement)
                  ? "scroll"
                  : "segmented"
              }
              options={views.map(toChipOption)}
              value={view?.slot.id}
              onChange={selectView}
            />
          </View>
        )}
      </View>
      <Column gap="lg" style={styles.padded}>
        {view && renderView(view)}
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: SIZES.wideContentMaxWidth, paddingTop: 0 },
  padded: { paddingVertical: SPACING.sm },
});
