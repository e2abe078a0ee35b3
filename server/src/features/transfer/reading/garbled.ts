/** UTF-8 that some program read as Windows-1252: `cafÃ©`, `donâ€™t`, and the like in Cyrillic and kana. */
export const MISDECODED = /Ã[¡-ª¬-º¼Ÿ]|â€|Â[¡¿]|ã[\x81‚ƒ]|(?:[ÐÑ][\x80-¿Œ-™]){2}/;

// What is left of a word whose letters the file's encoding did not have.
const ONLY_QUESTION_MARKS = /^\?[? ]*\?$/;

/** Whether a cell was damaged before it got here. */
export function isGarbled(cell: string): boolean {
  return cell.includes('\ufffd') || MISDECODED.test(cell) || ONLY_QUESTION_MARKS.test(cell);
}
