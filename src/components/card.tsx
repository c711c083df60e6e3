import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { usePalette } from "../theme/palette-provider";
import { RADII, SPACING } from "../theme/tokens";

export function Card({ style, ...props }: ViewProps) {
  const { card, border } = usePalette();
  return (
    <View {...props} style={[styles.card, { backgroundColor: card, borderColor: border }, style]} />
  );
}

/** A card without padding whose children, usually `ListRow`s, are separated by dividers. */
export function ListCard({ children }: { readonly children: ReactNode }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
  list: { padding: 0, gap: 0, overflow: "hidden" },
});
