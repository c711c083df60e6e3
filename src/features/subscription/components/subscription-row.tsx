import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import { ListRow } from "../../../components/list-row";
import { formatDate } from "../../../core/text/dates";
import { useSetting } from "../../settings/store/settings-store";
import { useHasPro } from "../hooks/use-pro-gate";

function describeSubscription(hasPro: boolean, expiresAt: string | undefined): string {
  if (hasPro) return expiresAt ? `Active until ${formatDate(expiresAt)}` : "Active";
  return expiresAt ? `Ended on ${formatDate(expiresAt)}` : "You are on the free plan";
}

export function SubscriptionRow() {
  const navigation = useNavigation();
  const subtitle = describeSubscription(useHasPro(), useSetting("proExpiresAt"));
  return (
    <ListRow
      icon={Sparkles}
      title="Aplomb Pro"
      subtitle={subtitle}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
