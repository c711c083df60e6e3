import Ruler from "lucide-react-native/icons/ruler";
import Trash from "lucide-react-native/icons/trash";
import { IconButton } from "../../../components/icon-button";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import { createId } from "../../../core/ids";
import { formatHeight, formatLength } from "../../../core/measure/format";
import { getDistance } from "../../../core/measure/geometry";
import { computeScale, measureLine } from "../../../core/measure/ruler";
import type { Line } from "../../../core/model/photo";
import type { Point } from "../../../core/model/primitives";
import { PanelButton, ToolPanel } from "../components/tool-panel";
import { createHandle, toHandleKey } from "../domain/canvas-points";
import { createLabeledLineShapes } from "../domain/editor-shapes";
import { estimateHeightLine } from "../domain/height-line";
import {
  CALIBRATION_ID,
  listLineHandles,
  listMeasuringLines,
  moveLineHandle,
  removeLine,
} from "../domain/measuring-lines";
import type { Editor, PendingLine } from "../hooks/use-editor";
import { LengthDialog } from "./length-dialog";
import type { EditorProps, EditorTool, ToolCanvas } from "./types";

/** The prompts for the first and the second end of each kind of line. */
const END_PROMPTS = {
  height: { a: "Tap the top of the head.", b: "Now tap the floor directly below the ankles." },
  reference: {
    a: "Tap one end of something beside the person whose length you know.",
    b: "Now tap its other end.",
  },
  ruler: { a: "Tap where the length starts.", b: "Now tap where it ends." },
} satisfies Record<PendingLine["kind"], unknown>;

function setCalibration(editor: Editor, line: Line, lengthCm: number): void {
  editor.editPhoto((draft) => (draft.calibration = { ...line, lengthCm }));
  editor.updateState({ pendingLine: undefined, selectedKey: toHandleKey(CALIBRATION_ID, "b") });
}

function addRuler(editor: Editor, line: Line): void {
  const id = createId();
  editor.editPhoto((draft) => draft.rulers.push({ ...line, id }));
  editor.updateState({ pendingLine: undefined, selectedKey: toHandleKey(id, "b") });
}

function placeLineEnd(editor: Editor, { kind, a }: PendingLine, position: Point): void {
  if (!a) return editor.updateState({ pendingLine: { kind, a: position } });
  // A double tap would give a line without length.
  if (getDistance(a, position) < 1) return;
  const line = { a, b: position };
  const { heightCm } = editor.subject;
  if (kind === "ruler") addRuler(editor, line);
  else if (kind === "height" && heightCm) setCalibration(editor, line, heightCm);
  else editor.updateState({ pendingLine: { kind, ...line } });
}

function PendingLinePanel({ editor, line }: EditorProps & { readonly line: PendingLine }) {
  const { kind, a, b } = line;
  const cancelLine = () => editor.updateState({ pendingLine: undefined });
  return (
    <>
      <ToolPanel message={END_PROMPTS[kind][a ? "b" : "a"]}>
        <PanelButton label="Cancel" onPress={cancelLine} />
      </ToolPanel>
      {a && b && (
        <LengthDialog
          units={editor.units}
          onSubmit={(lengthCm) => setCalibration(editor, { a, b }, lengthCm)}
          onClose={cancelLine}
        />
      )}
    </>
  );
}

function RulerPanel({ editor }: EditorProps) {
  const { photo, slot, units } = editor;
  const { pendingLine, selectedKey } = editor.state;
  if (pendingLine) return <PendingLinePanel editor={editor} line={pendingLine} />;

  const isUpright = photo.view !== "bend" && slot.phase !== "end";
  const heightCm = isUpright ? editor.subject.heightCm : undefined;
  const selectedHandle = listLineHandles(photo).find(({ key }) => key === selectedKey);
  const startLine = (kind: PendingLine["kind"]) => editor.updateState({ pendingLine: { kind } });

  function calibrateByHeight(lengthCm: number) {
    const line = estimateHeightLine(photo);
    if (line) setCalibration(editor, line, lengthCm);
    else startLine("height");
  }

  const message = photo.calibration
    ? "Check that both ends of the reference are exact. Drag any end to adjust it."
    : "Lengths are uncalibrated until you set a reference of known length.";
  return (
    <ToolPanel message={message}>
      {selectedHandle && (
        <IconButton
          icon={Trash}
          label="Remove line"
          onPress={() => editor.editPhoto((draft) => removeLine(draft, selectedHandle.key))}
        />
      )}
      {heightCm !== undefined && !photo.calibration && (
        <PanelButton
          variant="primary"
          label={`Height ${formatHeight(heightCm, units)}`}
          onPress={() => calibrateByHeight(heightCm)}
        />
      )}
      <PanelButton
        label={photo.calibration ? "New reference" : "Reference"}
        onPress={() => startLine("reference")}
      />
      <PanelButton
        variant={photo.calibration ? "primary" : "secondary"}
        label="Measure"
        onPress={() => startLine("ruler")}
      />
    </ToolPanel>
  );
}

/** While a line is being drawn, its first end is the only point on the canvas. */
function describePendingLine(editor: Editor, line: PendingLine, start = line.a) {
  return {
    points: start ? [createHandle("pending", "Start of the new line", start)] : [],
    onPlace: (position) => placeLineEnd(editor, line, position),
    onMove: ({ position }) => editor.updateState({ pendingLine: { ...line, a: position } }),
  } satisfies Partial<ToolCanvas>;
}

export const RULER_TOOL: EditorTool = {
  label: "Ruler",
  icon: Ruler,
  Panel: RulerPanel,
  applyMove: moveLineHandle,

  describeCanvas(editor, drag) {
    const { photo, units, state } = editor;
    const lines = listMeasuringLines(photo);
    const scalePxPerCm = computeScale(photo.calibration);
    const formatLine = (line: Line) => formatLength(measureLine(line, scalePxPerCm), units);
    return {
      points: listLineHandles(photo),
      readouts: lines.map((line) => ({
        name: line.name,
        value: formatLine(line),
        pointKeys: [toHandleKey(line.id, "a"), toHandleKey(line.id, "b")],
      })),
      createShapes: (unitPx) =>
        lines.flatMap((line) => {
          const color =
            line.id === CALIBRATION_ID ? OVERLAY_COLORS.unflagged : OVERLAY_COLORS.ruler;
          return createLabeledLineShapes(line, formatLine(line), color, unitPx);
        }),
      onRemove: (key) => editor.editPhoto((draft) => removeLine(draft, key)),
      ...(state.pendingLine && describePendingLine(editor, state.pendingLine, drag?.position)),
    };
  },
};
