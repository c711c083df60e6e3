import { Card, ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { SubscriptionRow } from "../../subscription/components/subscription-row";
import { ThemePicker } from "../components/theme-picker";
import { updateSettings, useSetting } from "../store/settings-store";

const UNIT_OPTIONS = [
  { value: "metric", label: "Metric (cm)" },
  { value: "imperial", label: "Imperial (ft, in)" },
] as const;

export function SettingsScreen() {
  const units = useSetting("units");
  return (
    <Screen isTab title="Settings">
      <Section title="Theme">
        <ThemePicker />
      </Section>
      <Section title="Units">
        <ChipGroup
          label="Units"
          layout="segmented"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
      </Section>
      <Section title="Subscription and reports">
        <ListCard>
          <SubscriptionRow />
        </ListCard>
      </Section>
      <Section title="Disclaimer">
        <Card>
          <Text>{DISCLAIMER}</Text>
        </Card>
      </Section>
    </Screen>
  );
}
