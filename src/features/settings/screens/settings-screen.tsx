import { useNavigation } from "@react-navigation/native";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import BookOpen from "lucide-react-native/icons/book-open";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Heart from "lucide-react-native/icons/heart";
import Palette from "lucide-react-native/icons/palette";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Card, ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { ListRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { useServices } from "../../../core/services";
import { formatDate } from "../../../core/text/dates";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { AppLockRow } from "../../privacy/components/app-lock-row";
import { EraseButton } from "../../privacy/components/erase-button";
import { ProBadge } from "../../subscription/components/pro-badge";
import { SubscriptionRow } from "../../subscription/components/subscription-row";
import { ThemePicker } from "../components/theme-picker";
import { updateSettings, useSetting } from "../store/settings-store";

const UNIT_OPTIONS = [
  { value: "metric", label: "Metric (cm)" },
  { value: "imperial", label: "Imperial (ft, in)" },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appLock } = useServices().device;
  const lastBackupAt = useSetting("lastBackupAt");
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
          <ListRow
            icon={Palette}
            title="Report branding"
            subtitle="Logo, banner and contact details"
            trailing={<ProBadge tool="branding" />}
            onPress={() => navigation.navigate("Branding")}
          />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon={HardDriveDownload}
            title="Back up"
            subtitle={lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : "No backup yet"}
            onPress={() => navigation.navigate("Backup")}
          />
          <ListRow
            icon={ArchiveRestore}
            title="Restore a backup"
            onPress={() => navigation.navigate("Restore")}
          />
          {appLock && <AppLockRow appLock={appLock} />}
        </ListCard>
      </Section>
      <Section title="Help and about">
        <ListCard>
          <ListRow
            icon={BookOpen}
            title="Photo and landmark guide"
            onPress={() => navigation.navigate("Guide", {})}
          />
          <ListRow
            icon={ShieldCheck}
            title="Privacy and legal"
            onPress={() => navigation.navigate("Legal")}
          />
          <ListRow icon={Heart} title="Credits" onPress={() => navigation.navigate("Credits")} />
        </ListCard>
      </Section>
      <Section title="Disclaimer">
        <Card>
          <Text>{DISCLAIMER}</Text>
        </Card>
      </Section>
      <EraseButton />
    </Screen>
  );
}
