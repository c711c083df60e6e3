import { describeDirection } from "../../../core/measure/format";
import { roundTo } from "../../../core/measure/geometry";
import { getLandmarkName, isCustomKey } from "../../../core/measure/landmarks";
import { isAngleMetricKey } from "../../../core/measure/measures/survey-angles";
import { evaluateSession } from "../../../core/measure/session-results";
import type { Measure } from "../../../core/measure/types";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import { formatDate } from "../../../core/text/dates";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { readAngleSeries } from "../../video/domain/track-file";
import type { CsvValue } from "./csv-format";
import {
  type Columns,
  exportUserText,
  IDENTITY_COLUMNS,
  type SessionSource,
  VISIT_COLUMNS,
} from "./session-columns";

export interface CsvTable {
  readonly title: string;
  readonly summary: string;
  readonly columnNames: string[];
  readRows(source: SessionSource): Promise<CsvValue[][]>;
}

interface TableDefinition<Row> extends Pick<CsvTable, "title" | "summary"> {
  listRows(source: SessionSource): Row[] | Promise<Row[]>;
  readonly columns: Columns<Row>;
  readonly trailingColumns?: Columns<SessionSource>;
}

function readValues<Row>(columns: Columns<Row>, row: Row, source: SessionSource): CsvValue[] {
  return Object.values(columns).map((readValue) => readValue(row, source));
}

function defineTable<Row>(definition: TableDefinition<Row>): CsvTable {
  const { title, summary, listRows, columns, trailingColumns = {} } = definition;
  return {
    title,
    summary,
    columnNames: [IDENTITY_COLUMNS, columns, trailingColumns].flatMap(Object.keys),
    async readRows(source) {
      const leadingValues = readValues(IDENTITY_COLUMNS, source, source);
      const trailingValues = readValues(trailingColumns, source, source);
      return (await listRows(source)).map((row) =>
        leadingValues.concat(readValues(columns, row, source), trailingValues),
      );
    },
  };
}

const roundIfPresent = (value: number | undefined, decimals: number) =>
  value && roundTo(value, decimals);

function getMeasureName({ key, name }: Measure, source: SessionSource): string {
  return isAngleMetricKey(key) ? exportUserText(source, "angle", name) : name;
}

/** Pairs each stored metric with its full result, which a ruler length lacks. */
function listMetricRows({ session }: SessionSource) {
  return evaluateSession(session).flatMap(({ slot, photo, results }) =>
    session.metrics
      .filter(({ photoId }) => photoId === photo?.id)
      .map((metric) => ({
        slot,
        metric,
        result: results.find(
          ({ measure }) => measure.key === metric.key && measure.side === metric.side,
        ),
      })),
  );
}

export const MEASURES_TABLE = defineTable({
  title: "Measures",
  summary: "One row for each value, with its side, unit and flag",
  listRows: listMetricRows,
  columns: {
    photo: ({ slot }) => slot.id,
    view: ({ metric }) => metric.view,
    measure_key: ({ metric }) => metric.key,
    measure: ({ result }, source) => (result ? getMeasureName(result.measure, source) : "Length"),
    side: ({ metric }) => metric.side,
    value: ({ metric }) => metric.value,
    unit: ({ metric }) => metric.unit,
    direction: ({ result }) => result && describeDirection(result),
    length_cm: ({ result }) => roundIfPresent(result?.lengthCm, 1),
    flag: ({ metric }) => metric.flag,
    mode: ({ metric }) => metric.mode,
    estimated: ({ metric }) => metric.estimated,
  },
  trailingColumns: VISIT_COLUMNS,
});

export const LANDMARKS_TABLE = defineTable({
  title: "Landmarks",
  summary: "Point coordinates, with each photo's scale and roll",
  listRows: ({ session }) =>
    session.photos.flatMap((photo) => photo.landmarks.map((landmark) => ({ photo, landmark }))),
  columns: {
    photo: ({ photo }) => photo.slotId,
    view: ({ photo }) => photo.view,
    landmark: ({ landmark: { key } }, source) =>
      isCustomKey(key) ? exportUserText(source, "point", getLandmarkName(key)) : key,
    x_px: ({ landmark }) => roundTo(landmark.x, 2),
    y_px: ({ landmark }) => roundTo(landmark.y, 2),
    source: ({ landmark }) => landmark.source,
    estimated: ({ landmark }) => !landmark.confirmed,
    width_px: ({ photo }) => photo.widthPx,
    height_px: ({ photo }) => photo.heightPx,
    scale_px_per_cm: ({ photo }) => roundIfPresent(photo.scalePxPerCm, 4),
    roll_deg: ({ photo }) => roundTo(photo.rollDeg, 3),
    roll_source: ({ photo }) => photo.rollSource,
    camera_end: ({ photo }) => photo.cameraEnd,
  },
});

function readVideoSeries({ session, subject, files }: SessionSource, video: VideoAnalysis) {
  return readAngleSeries(files, video).catch(() => {
    throw new UserFacingError(
      `The video of ${subject.name} from ${formatDate(session.date)} cannot be read. Delete it, or leave out the video angles.`,
    );
  });
}

async function readSampleRows(source: SessionSource) {
  const completeVideos = source.session.videos.filter(({ status }) => status === "complete");
  const rowsByVideo = await Promise.all(
    completeVideos.map(async (video) =>
      (await readVideoSeries(source, video)).flatMap(({ measure, runs }) =>
        runs.flat().map((sample) => ({ video, measure, sample })),
      ),
    ),
  );
  return rowsByVideo.flat();
}

export const VIDEO_ANGLES_TABLE = defineTable({
  title: "Video angles",
  summary: "One row for each angle in each frame",
  listRows: readSampleRows,
  columns: {
    video_id: ({ video }) => video.id,
    view: ({ video }) => video.view,
    measure_key: ({ measure }) => measure.key,
    measure: ({ measure }, source) => getMeasureName(measure, source),
    frame: ({ sample }) => sample.frameIndex + 1,
    time_s: ({ sample }) => roundTo(sample.timeMs / 1000, 3),
    angle_deg: ({ sample }) => sample.value,
    raw_angle_deg: ({ sample }) => sample.rawValue,
    speed_deg_per_s: ({ sample }) => roundTo(sample.speed, 1),
    mode: ({ video }) => video.mode,
    estimated: ({ sample }) => sample.estimated,
  },
  trailingColumns: VISIT_COLUMNS,
});

export const CSV_TABLES = [MEASURES_TABLE, LANDMARKS_TABLE, VIDEO_ANGLES_TABLE];
