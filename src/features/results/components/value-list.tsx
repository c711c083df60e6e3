import { Column, LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";

interface ValueListProps {
  readonly items: readonly { readonly name: string; readonly valueText: string }[];
}

export function ValueList({ items }: ValueListProps) {
  return (
    <Column role="list" gap="xs">
      {items.map(({ name, valueText }) => (
        <Row key={name} role="listitem" gap="sm">
          <Text style={LAYOUT.fill}>{name}</Text>
          <Text variant="strong">{valueText}</Text>
        </Row>
      ))}
    </Column>
  );
}
