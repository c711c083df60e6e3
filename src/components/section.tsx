import type { ReactNode } from "react";
import { Column, LAYOUT, Row } from "./layout";
import { Text } from "./text";

interface SectionProps {
  readonly title: string;
  readonly action?: ReactNode;
  readonly children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="md">
      <Row gap="sm">
        <Text role="heading" aria-level={2} variant="heading" style={LAYOUT.fill}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
