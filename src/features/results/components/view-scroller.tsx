import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Column } from "../../../components/layout";
import { CONTENT_STYLE } from "../../../components/screen";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES, SPACING } from "../../../theme/tokens";
import { SlotPicker } from "../../sessions/components/slot-picker";
import { hasPhoto, type ReportView } from "../domain/report-view";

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
        {view && views.length > 1 && (
          <View style={styles.padded}>
            <SlotPicker
              slots={views.map(({ slot }) => slot)}
              slotId={view.slot.id}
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
