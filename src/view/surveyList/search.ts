import type { SurveyListing } from '../../db/repository';
import { memoizeWeakly } from '../../survey/memoize';
import type { SurveyInfo } from '../../survey/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[łøđıß]/g, (letter) => BASE_LETTERS[letter]);
}

const getSearchText = memoizeWeakly(({ name, caveName = '' }: SurveyInfo) =>
  normalizeText(`${name} ${caveName}`),
);

/** Keeps the listings whose name or cave has each word of `query`, ignoring case and accents. */
export function filterListings(
  listings: readonly SurveyListing[],
  query: string,
): readonly SurveyListing[] {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) return listings;
  return listings.filter(({ info }) => words.every((word) => getSearchText(info).includes(word)));
}
