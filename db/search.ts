import { cleanText, searchForm } from '@wordwren/core';

export type Page = { offset: number; limit: number };
export type SearchPage = Page & { search?: string };

/** What a row is found by. A search holds no line break, so it cannot match across two texts. */
export function toSearchText(...texts: string[]): string {
  return texts.map(searchForm).join('\n');
}

/** The values for `instr(searchText, ?) … LIMIT ? OFFSET ?`. */
export function searchValues({ search = '', limit, offset }: SearchPage): [string, number, number] {
  return [searchForm(cleanText(search)), limit, offset];
}
