import { getSummary } from '../../../../src/db/summary';
import { filterListings } from '../../../../src/view/surveyList/search';
import { buildNetwork, buildSurvey } from '../../../support/builders';

const listings = [
  { name: 'Galerie supérieure', caveName: 'Alder Pot' },
  { name: 'Biały korytarz', caveName: 'Fox Hole' },
  { name: 'Dig (north)' },
].map((info) => ({
  info: buildSurvey([], info).info,
  summary: getSummary(buildNetwork([])),
  exportedVersion: null,
}));

test.each([
  ['by name, in any case', 'GALERIE', ['Galerie supérieure']],
  ['by cave', 'fox', ['Biały korytarz']],
  ['with no accent typed', 'superieure', ['Galerie supérieure']],
  ['with an extra accent typed', 'gälerie', ['Galerie supérieure']],
  ['a letter with a stroke', 'bialy', ['Biały korytarz']],
  ['by words of both names', 'alder  gal', ['Galerie supérieure']],
  ['punctuation as plain text', '(n', ['Dig (north)']],
  ['nothing if one word is absent', 'alder korytarz', []],
  ['everything for a blank query', ' ', ['Galerie supérieure', 'Biały korytarz', 'Dig (north)']],
])('finds %s', (_description, query, expectedNames) => {
  expect(filterListings(listings, query).map(({ info }) => info.name)).toEqual(expectedNames);
});
