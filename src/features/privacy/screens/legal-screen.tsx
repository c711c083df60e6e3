import { Card } from "../../../components/card";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { DISCLAIMER } from "../../../core/text/disclaimer";

const PARAGRAPHS_BY_TITLE = {
  "Not a medical device": DISCLAIMER,
  "What Aplomb collects":
    "Nothing. There is no account, server, advertising or analytics. Only your app store is contacted, and only about the subscription.",
  "Where your data is":
    "People, photos, videos and results are stored on this device alone, and are kept out of its cloud backup. If you lose the device or remove the app, only a backup that you made in Settings brings them back.",
  "What leaves the device":
    "Only what you export or share. Faces are masked in exports unless you turn a mask off, and always in backups. Exports carry no location or sound.",
  "Photographing other people":
    "Ask for consent first, from a parent for a child, and record its date on the person's page. You are responsible for the records that you keep about others.",
  "Deleting data":
    "Deleting a person removes all of their assessments, pictures and temporary exports. Erase everything, in Settings, empties the app. Copies that you have already shared or saved elsewhere are not affected.",
};

export function LegalScreen() {
  return (
    <Screen title="Privacy and legal">
      {Object.entries(PARAGRAPHS_BY_TITLE).map(([title, paragraph]) => (
        <Card key={title}>
          <Section title={title}>
            <Text>{paragraph}</Text>
          </Section>
        </Card>
      ))}
    </Screen>
  );
}
