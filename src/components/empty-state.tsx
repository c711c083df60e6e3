import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { SPACING } from "../theme/tokens";
import { IconTile } from "./icon-tile";
import { Column } from "./layout";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  /** The action that resolves the state. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" align="center" style={{ padding: SPACING.lg }}>
      <IconTile icon={icon} size={56} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
