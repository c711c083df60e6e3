import { Column } from "../../../components/layout";
import { Text } from "../../../components/text";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES } from "../../../theme/tokens";
import { getInitials } from "../domain/subject-list";

const AVATAR_STYLE = {
  width: SIZES.touchTarget,
  height: SIZES.touchTarget,
  borderRadius: RADII.field,
};

export function Avatar({ name }: { readonly name: string }) {
  const { primaryTint } = usePalette();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[AVATAR_STYLE, { backgroundColor: primaryTint }]}
    >
      <Text variant="heading" tone="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
