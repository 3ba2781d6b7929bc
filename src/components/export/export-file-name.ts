import { formatISO } from "date-fns/formatISO";

/** "Tent A Readings 2027-01-10.csv". A leading dot would hide the file, so it is dropped. */
export function createExportFileName(
  nickname: string,
  datasetName: string,
  nowMs: number,
): string {
  const date = formatISO(nowMs, { representation: "date" });
  return `${nickname} ${datasetName} ${date}.csv`.replace(/^[.\s]+/, "");
}
