import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { useEffect, useState } from "react";
import { ListCard } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { getSettings, updateSettings } from "../../settings/store/settings-store";

/** Offers the guide on the first screen that mounts it and never again, so it needs no dismissal. */
export function GuideOffer() {
  const navigation = useNavigation();
  const [isFirstOffer] = useState(() => !getSettings().guideOffered);

  useEffect(() => {
    if (isFirstOffer) void updateSettings({ guideOffered: true });
  }, [isFirstOffer]);

  if (!isFirstOffer) return null;
  return (
    <ListCard>
      <ListRow
        icon={BookOpen}
        title="First time? See the photo guide"
        subtitle="Room, camera, clothing and stance"
        onPress={() => navigation.navigate("Guide", {})}
      />
    </ListCard>
  );
}
