import { ActivityIndicator } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { SPACING } from "../theme/tokens";
import { Column } from "./layout";
import { Text } from "./text";

export function Spinner({ label }: { readonly label?: string }) {
  const { primary } = usePalette();
  return (
    <Column gap="md" align="center" justify="center" style={{ flexGrow: 1, padding: SPACING.xl }}>
      <ActivityIndicator aria-label={label ?? "Loading"} size="large" color={primary} />
      {label ? <Text tone="muted">{label}</Text> : null}
    </Column>
  );
}
