import { StyleSheet } from "react-native";
import { Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES } from "../../../theme/tokens";
import { EDITOR_TOOLS, TOOL_IDS } from "../tools/editor-tools";
import type { EditorProps } from "../tools/types";

export function ToolTabs({ editor }: EditorProps) {
  const palette = usePalette();
  return (
    <Row role="tablist" aria-label="Editor tools">
      {TOOL_IDS.map((toolId) => {
        const { label, icon: Icon } = EDITOR_TOOLS[toolId];
        const isSelected = toolId === editor.state.toolId;
        const tone = isSelected ? "primary" : "muted";
        return (
          <Touchable
            key={toolId}
            role="tab"
            aria-selected={isSelected}
            onPress={() => editor.selectTool(toolId)}
            style={[styles.tab, { borderColor: isSelected ? palette.primary : palette.border }]}
          >
            <Icon size={18} color={palette[tone]} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZES.field,
    paddingTop: 2,
    borderBottomWidth: 2,
  },
});
