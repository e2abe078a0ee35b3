import { foldForSearch, languages } from '@sle/core';

const CODES_BY_NAME = new Map(
  languages.flatMap(({ code, name, nativeName }) =>
    [name, nativeName].map((known) => [foldForSearch(known), code]),
  ),
);

/** The tag of the language that a cell names, in English or in that language. */
export function languageNamed(cell: string): string | undefined {
  return CODES_BY_NAME.get(foldForSearch(cell.slice(0, 60)));
}
