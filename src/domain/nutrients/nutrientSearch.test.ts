import { searchNutrients } from './nutrientSearch';

it.each([
  { query: 'b-12', expectedId: 'vitamin-b12' },
  { query: 'Vit. D', expectedId: 'vitamin-d' },
  { query: ' FOLIC ', expectedId: 'folate' },
])('finds only $expectedId for "$query"', ({ query, expectedId }) => {
  expect(searchNutrients(query).map(({ id }) => id)).toEqual([expectedId]);
});
