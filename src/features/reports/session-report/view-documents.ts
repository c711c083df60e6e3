import moment from "moment";
import { mapPictures } from "../../../core/device/pictures/map-pictures";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { createReport } from "../../results/domain/report";
import { hasPhoto } from "../../results/domain/report-view";
import type { ExportContext } from "../domain/export-context";
import type { ExportDocument } from "../domain/page-layout";
import { listViewBlocks } from "./view-blocks";

/** Leaves room for the date and the view within the limit of `createExportPath`. */
const MAX_FILE_TITLE_NAME_LENGTH = 22;

export function createFileTitle(session: Session, subject: Subject, contentName: string): string {
  const name = [...subject.name].slice(0, MAX_FILE_TITLE_NAME_LENGTH).join("");
  return `${name} ${moment(session.date).format(moment.HTML5_FMT.DATE)} ${contentName}`;
}

/** Builds the content of one JPEG for each photo of `session`. */
export function buildViewDocuments(
  context: ExportContext,
  session: Session,
  subject: Subject,
): Promise<ExportDocument[]> {
  const report = createReport(session, context.units);
  return mapPictures(report.views.filter(hasPhoto), async (view) => ({
    fileTitle: createFileTitle(session, subject, view.slot.title),
    title: subject.name,
    subtitle: report.caption,
    blocks: await listViewBlocks(context, session.id, view),
  }));
}
