import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { useAsyncAction } from "../../../components/use-async-action";
import { importPicture } from "../../../core/device/pictures/import-picture";
import { useServices } from "../../../core/services";
import { BRANDING_DIRECTORY } from "../../../core/storage/file-paths";
import { updateSettings, useSetting } from "../../settings/store/settings-store";

const FIELDS = {
  logoUri: { name: "Logo", hint: "Top left of every page", maxSidePx: 500 },
  bannerUri: {
    name: "Banner",
    hint: "A strip 8 times as wide as it is tall fills the page's width",
    maxSidePx: 1200,
  },
};

export function BrandingPictureField({ settingKey }: { readonly settingKey: keyof typeof FIELDS }) {
  const { name, hint, maxSidePx } = FIELDS[settingKey];
  const { device, storage } = useServices();
  const isSet = useSetting(settingKey) !== undefined;

  const selection = useAsyncAction(async () => {
    const sourceUri = await device.gallery.pickMedia("photo");
    if (!sourceUri) return;
    const picture = await importPicture(device.pictures, sourceUri, {
      maxSidePx,
      format: "png",
    }).finally(() => device.discardTemporaryFile(sourceUri));
    try {
      const path = await storage.database.reserveFile(BRANDING_DIRECTORY, "png");
      await device.files.moveFrom(picture.uri, path);
      await updateSettings({ [settingKey]: path });
    } finally {
      await device.discardTemporaryFile(picture.uri);
    }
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
