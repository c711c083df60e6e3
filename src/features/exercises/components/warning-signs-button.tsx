import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Pill } from "../../../components/pill";
import { Text } from "../../../components/text";
import { WARNING_SIGNS } from "../domain/warning-signs";

const URGENCY_STYLES = {
  emergency: { tone: "marked", icon: TriangleAlert },
  urgent: { tone: "mild", icon: CircleAlert },
  routine: { tone: "primary", icon: Info },
} as const;

function WarningSignsDialog({ onClose }: { onClose(): void }) {
  return (
    <Dialog title="Warning signs" onClose={onClose}>
      {WARNING_SIGNS.map(({ action, urgency, signs }) => (
        <Column key={action} gap="sm">
          <Row role="heading" aria-level={2}>
            <Pill label={action} {...URGENCY_STYLES[urgency]} />
          </Row>
          <Column role="list" gap="xs">
            {signs.map((sign) => (
              <Row key={sign} role="listitem" gap="sm" align="flex-start">
                <Text aria-hidden>•</Text>
                <Text style={LAYOUT.fill}>{sign}</Text>
              </Row>
            ))}
          </Column>
        </Column>
      ))}
    </Dialog>
  );
}

export function WarningSignsButton({ compact }: { readonly compact?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        compact={compact}
        icon={TriangleAlert}
        label="Warning signs"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WarningSignsDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
