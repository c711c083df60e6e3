import { useNavigation } from "@react-navigation/native";
import { Paywall } from "../components/paywall";

export function PaywallScreen() {
  const navigation = useNavigation();
  return <Paywall onActivated={navigation.goBack} />;
}
