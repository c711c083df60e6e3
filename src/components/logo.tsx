import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_PATH } from "../core/drawing/logo";
import { usePalette } from "../theme/palette-provider";

export function Logo({ size }: { readonly size: number }) {
  const { primary, onPrimary } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-8 -8 64 64" aria-hidden>
      <Rect x={-8} y={-8} width={64} height={64} rx={16} fill={primary} />
      <Path d={LOGO_PATH} fill={onPrimary} />
    </Svg>
  );
}
