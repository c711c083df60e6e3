import moment from "moment";

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function formatDate(isoDate: string): string {
  return moment(isoDate).format("D MMM YYYY");
}

export function formatDateTime(isoDate: string): string {
  return moment(isoDate).format("D MMM YYYY, HH:mm");
}
