import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "../../../components/button";
import { Row } from "../../../components/layout";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { SPACING } from "../../../theme/tokens";
import { LandmarksPage, StickersPage } from "../components/landmark-pages";
import { SetupPage } from "../components/setup-page";
import { CAMERA_STEP, CLOTHING_STEP, ROOM_STEP, STANCE_STEP } from "../domain/setup-steps";

const PAGES = [
  { topic: "room", title: "Prepare the room", content: <SetupPage step={ROOM_STEP} /> },
  { topic: "camera", title: "Set up the camera", content: <SetupPage step={CAMERA_STEP} /> },
  { topic: "clothing", title: "Dress for the photo", content: <SetupPage step={CLOTHING_STEP} /> },
  { topic: "stance", title: "Stand naturally", content: <SetupPage step={STANCE_STEP} /> },
  { topic: "landmarks", title: "Find the landmarks", content: <LandmarksPage /> },
  { topic: "stickers", title: "Place the stickers", content: <StickersPage /> },
] as const;

export function GuideScreen({ topic }: { readonly topic?: "landmarks" | "stickers" }) {
  const navigation = useNavigation();
  const [page, setPage] = useState(
    PAGES.find((candidate) => candidate.topic === topic) ?? PAGES[0],
  );
  const pageIndex = PAGES.indexOf(page);
  const previousPage = PAGES[pageIndex - 1];
  const nextPage = PAGES[pageIndex + 1];
  return (
    <Screen
      title={page.title}
      subtitle={`Photo guide · Step ${pageIndex + 1} of ${PAGES.length}`}
      scrollable={false}
      actionBar={
        <Row gap="sm">
          {previousPage && (
            <Button variant="secondary" label="Previous" onPress={() => setPage(previousPage)} />
          )}
          <Button
            fill
            label={nextPage ? "Next" : "Done"}
            onPress={() => (nextPage ? setPage(nextPage) : navigation.goBack())}
          />
        </Row>
      }
    >
      <ScrollView
        key={page.topic}
        tabIndex={0}
        contentContainerStyle={[CONTENT_STYLE, { gap: SPACING.lg }]}
      >
        {page.content}
      </ScrollView>
    </Screen>
  );
}
