import { useState } from "react";
import { Card } from "../../../components/card";
import { Screen } from "../../../components/screen";
import { TextField } from "../../../components/text-field";
import { UnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useDebouncedAction } from "../../../components/use-debounced-action";
import { getSettings, updateSettings } from "../../settings/store/settings-store";
import { ProGate } from "../../subscription/components/pro-gate";
import { BrandingPictureField } from "../components/branding-picture-field";
import { BrandingPreview } from "../components/branding-preview";
import { MAX_CONTACT_LENGTH } from "../domain/branding";

function BrandingForm() {
  const [contactText, setContactText] = useState(() => getSettings().contactText);
  const contactWrite = useDebouncedAction();
  const isTooLong = contactText.length > MAX_CONTACT_LENGTH;

  function handleChangeText(text: string) {
    setContactText(text);
    if (text.length > MAX_CONTACT_LENGTH) return;
    contactWrite.schedule(() => updateSettings({ contactText: text.trim() }));
  }

  return (
    <Screen title="Report branding" subtitle="Changes are saved as you make them">
      <BrandingPreview contactText={contactText.slice(0, MAX_CONTACT_LENGTH)} />
      <Card>
        <TextField
          multiline
          label="Contact details"
          placeholder="Practice name, address, phone and website"
          value={contactText}
          error={isTooLong ? `Use at most ${MAX_CONTACT_LENGTH} characters.` : undefined}
          onChangeText={handleChangeText}
          onBlur={contactWrite.flush}
        />
      </Card>
      <BrandingPictureField settingKey="logoUri" />
      <BrandingPictureField settingKey="bannerUri" />
      <UnsavedChangesGuard active={isTooLong} />
    </Screen>
  );
}

export function BrandingScreen() {
  return (
    <ProGate tool="branding">
      <BrandingForm />
    </ProGate>
  );
}
