import { StyleSheet } from "react-native";
import { ChipGroup } from "../../../components/chips";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { Mode } from "../../../core/model/primitives";
import { ModePicker } from "../../sessions/components/mode-picker";
import type { AnalysisSettings } from "../domain/analyze-video";
import { moveClipEnd, SAMPLING_RATES } from "../domain/sampling";
import { describeExcessLength, formatSeconds } from "../domain/video-text";
import { AnglePicker } from "./angle-picker";
import { Slider } from "./slider";

const TRIM_STEP_MS = 100;

const CLIP_ENDS = [
  { key: "startMs", label: "Start" },
  { key: "endMs", label: "End" },
] as const;

const RATE_OPTIONS = SAMPLING_RATES.map((fps) => ({ value: fps, label: `${fps} fps` }));

const MODE_DESCRIPTIONS: Record<Mode, string> = {
  manual: "You place the points on key frames, and Aplomb fills in the frames between.",
  auto: "Aplomb estimates the points on every frame. No markers are needed.",
  green: "Aplomb follows a green sticker on each point. This is the most precise mode.",
};

interface SetupFieldsProps {
  readonly settings: AnalysisSettings;
  readonly durationMs: number;
  onChange(changes: Partial<AnalysisSettings>): void;
  /** Called with the end of the clip that the user moved. */
  onPreview(timeMs: number): void;
}

export function SetupFields({ settings, durationMs, onChange, onPreview }: SetupFieldsProps) {
  return (
    <>
      <Notice kind="warning" message={describeExcessLength(durationMs)} />
      <Column role="group" aria-label="Trim">
        {CLIP_ENDS.map(({ key, label }) => (
          <Row key={key} gap="sm">
            <Text variant="label" style={styles.trimText}>
              {label}
            </Text>
            <Slider
              label={label}
              value={settings[key]}
              maxValue={durationMs}
              step={TRIM_STEP_MS}
              valueText={formatSeconds(settings[key], 1)}
              highlight={[settings.startMs, settings.endMs]}
              onChange={(timeMs) => {
                const clip = moveClipEnd(settings, key, timeMs, durationMs);
                onChange(clip);
                onPreview(clip[key]);
              }}
            />
            <Text variant="label" style={[styles.trimText, styles.trimValue]}>
              {formatSeconds(settings[key], 1)}
            </Text>
          </Row>
        ))}
      </Column>
      <Section title="Mode">
        <ModePicker value={settings.mode} onChange={(mode) => onChange({ mode })} />
        <Text variant="caption" tone="muted">
          {MODE_DESCRIPTIONS[settings.mode]}
        </Text>
      </Section>
      <Section title="Frames per second">
        <ChipGroup
          label="Frames per second"
          layout="segmented"
          options={RATE_OPTIONS}
          value={settings.fps}
          onChange={(fps) => onChange({ fps })}
        />
      </Section>
      <Section title="Angles">
        <AnglePicker value={settings} onChange={onChange} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  trimText: { minWidth: 42 },
  trimValue: { textAlign: "right" },
});
