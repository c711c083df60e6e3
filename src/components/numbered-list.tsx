import { StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII } from "../theme/tokens";
import { Column, LAYOUT, Row } from "./layout";
import { Text } from "./text";

export function NumberedList({ items }: { readonly items: readonly string[] }) {
  const { primaryTint } = usePalette();
  return (
    <Column role="list" gap="md">
      {items.map((item, index) => (
        <Row key={item} role="listitem" gap="md" align="flex-start">
          <Column justify="center" style={[styles.badge, { backgroundColor: primaryTint }]}>
            <Text variant="label" tone="primary" centered>
              {index + 1}
            </Text>
          </Column>
          <Text style={LAYOUT.fill}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, minHeight: 24, borderRadius: RADII.pill },
});
