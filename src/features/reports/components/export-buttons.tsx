import type { LucideIcon } from "lucide-react-native";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ListCard } from "../../../components/card";
import { Dialog } from "../../../components/dialog";
import { LAYOUT } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../../theme/tokens";
import type { ExportDestination } from "../hooks/use-exporter";

interface SharedButtonProps {
  readonly disabled: boolean;
  /** Shares the width of the row. */
  readonly fill?: boolean;
}

interface ExportButtonProps extends SharedButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly accessibleName?: string;
  onPress(): void;
}

function ExportButton({
  icon: Icon,
  label,
  accessibleName = label,
  fill,
  ...props
}: ExportButtonProps) {
  const { text, border } = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={accessibleName}
      style={[styles.button, { borderColor: border }, fill && LAYOUT.fill]}
    >
      <Icon size={SIZES.icon} color={text} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

interface ExportFormat {
  /** What the file holds. */
  readonly subtitle: string;
  onExport(destination: ExportDestination): void;
}

interface ExportButtonsProps extends SharedButtonProps {
  readonly pdf: ExportFormat;
  readonly jpeg?: ExportFormat;
}

/** Export JPEG, Export PDF and Share, as children for a `Row`. */
export function ExportButtons({ pdf, jpeg, ...props }: ExportButtonsProps) {
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  function shareFormat(format: ExportFormat) {
    setIsChoosingFormat(false);
    format.onExport("share");
  }

  return (
    <>
      {jpeg && (
        <ExportButton
          {...props}
          icon={Image}
          label="JPEG"
          accessibleName="Export JPEG"
          onPress={() => jpeg.onExport("save")}
        />
      )}
      <ExportButton
        {...props}
        icon={FileText}
        label="PDF"
        accessibleName="Export PDF"
        onPress={() => pdf.onExport("save")}
      />
      <ExportButton
        {...props}
        icon={Share2}
        label="Share"
        onPress={() => (jpeg ? setIsChoosingFormat(true) : shareFormat(pdf))}
      />
      {isChoosingFormat && jpeg && (
        <Dialog title="Share" onClose={() => setIsChoosingFormat(false)}>
          <ListCard>
            <ListRow
              icon={FileText}
              title="PDF report"
              subtitle={pdf.subtitle}
              onPress={() => shareFormat(pdf)}
            />
            <ListRow
              icon={Image}
              title="JPEG"
              subtitle={jpeg.subtitle}
              onPress={() => shareFormat(jpeg)}
            />
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 58,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
});
