import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { useAsyncAction } from "../../../components/use-async-action";
import { useServices } from "../../../core/services";
import { updateSettings, useSetting } from "../../settings/store/settings-store";
import { storeBrandingPicture } from "../domain/store-branding-picture";

// Every page embeds these pictures, so they are stored no larger than print needs.
const FIELDS = {
  logoUri: { name: "Logo", hint: "Top left of every page", maxSizePx: { width: 750, height: 220 } },
  bannerUri: {
    name: "Banner",
    hint: "A strip 8 times as wide as it is tall fills the page's width",
    maxSizePx: { width: 1280, height: 160 },
  },
};

export function BrandingPictureField({ settingKey }: { readonly settingKey: keyof typeof FIELDS }) {
  const { name, hint, maxSizePx } = FIELDS[settingKey];
  const services = useServices();
  const isSet = useSetting(settingKey) !== undefined;

  const selection = useAsyncAction(async () => {
    const sourceUri = await services.device.gallery.pickMedia("photo");
    if (!sourceUri) return;
    await updateSettings({
      [settingKey]: await storeBrandingPicture(services, sourceUri, maxSizePx),
    });
  });

  const verb = isSet ? "Change" : "Choose";
  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        </Column>
        <Button
          compact
          variant="secondary"
          icon={isSet ? undefined : ImagePlus}
          label={verb}
          accessibleName={`${verb} ${name.toLowerCase()}`}
          loading={selection.isRunning}
          onPress={selection.run}
        />
        {isSet && (
          <IconButton
            icon={Trash}
            label={`Remove ${name.toLowerCase()}`}
            onPress={() => updateSettings({ [settingKey]: undefined })}
          />
        )}
      </Row>
      <Notice kind="error" message={selection.errorMessage} />
    </Card>
  );
}
