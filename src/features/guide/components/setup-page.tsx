import { Card } from "../../../components/card";
import { SceneImage } from "../../../components/figure/scene-image";
import { Column, Row } from "../../../components/layout";
import { NumberedList } from "../../../components/numbered-list";
import { Text } from "../../../components/text";
import type { SetupStep } from "../domain/setup-steps";

const PICTURES_STYLE = { width: "100%", maxWidth: 420, alignSelf: "center" } as const;

export function SetupPage({ step }: { readonly step: SetupStep }) {
  const { aspectRatio, pictures, instructions } = step;
  const isPortrait = aspectRatio < 1;
  const Stack = isPortrait ? Row : Column;
  return (
    <>
      <Card>
        <Stack gap="sm" align="stretch" style={PICTURES_STYLE}>
          {pictures.map(({ caption, scene }) => (
            <Column key={caption} gap="xs" fill={isPortrait}>
              <SceneImage scene={scene} aspectRatio={aspectRatio} label={caption} />
              <Text aria-hidden variant="caption" tone="muted" centered>
                {caption}
              </Text>
            </Column>
          ))}
        </Stack>
      </Card>
      <NumberedList items={instructions} />
    </>
  );
}
