import type { LucideIcon } from "lucide-react-native";
import { usePalette } from "../theme/palette-provider";
import { Column } from "./layout";

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly size?: number;
}

export function IconTile({ icon: Icon, size = 40 }: IconTileProps) {
  const { primary, primaryTint } = usePalette();
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: primaryTint,
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon size={size / 2} color={primary} />
    </Column>
  );
}
