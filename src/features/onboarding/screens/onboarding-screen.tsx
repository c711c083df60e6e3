import ChartLine from "lucide-react-native/icons/chart-line";
import ScanLine from "lucide-react-native/icons/scan-line";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Button } from "../../../components/button";
import { IconTile } from "../../../components/icon-tile";
import { Column, Row } from "../../../components/layout";
import { Logo } from "../../../components/logo";
import { Card } from "../../../components/card";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { SPACING } from "../../../theme/tokens";
import { ThemePicker } from "../../settings/components/theme-picker";
import { updateSettings } from "../../settings/store/settings-store";

const BENEFITS = [
  { icon: ScanLine, title: "Measure from a photo", text: "Head, shoulders, back, legs and feet." },
  { icon: ChartLine, title: "See real change", text: "Tell progress from measurement noise." },
  {
    icon: ShieldCheck,
    title: "Private by design",
    text: "No account. Nothing leaves this device.",
  },
];

export function OnboardingScreen() {
  const acceptButton = (
    <Button
      label="Accept and continue"
      onPress={() => updateSettings({ disclaimerAccepted: true })}
    />
  );
  return (
    <Screen actionBar={acceptButton}>
      <Column align="center" gap="sm" style={{ paddingTop: SPACING.xl }}>
        <Logo size={72} />
        <Text role="heading" aria-level={1} variant="value" centered>
          Welcome to Aplomb
        </Text>
        <Text tone="muted" centered>
          See how you stand, and follow it over time.
        </Text>
      </Column>
      <Card>
        <Section title="Before you start">
          <Text>{DISCLAIMER}</Text>
        </Section>
      </Card>
      <Column gap="md">
        {BENEFITS.map(({ icon, title, text }) => (
          <Row key={title} gap="md">
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="strong">{title}</Text>
              <Text tone="muted">{text}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Section title="Choose a theme">
        <ThemePicker />
      </Section>
    </Screen>
  );
}
