import { searchNutrients } from './nutrientSearch';

it.each([
  { query: 'b-12', expectedId: 'vitamin-b12' },
  { query: 'Vit. D', expectedId: 'vitamin-d' },
  { query: ' FOLIC ', expectedId: 'folate' },
  { query: 'zinc citrate', expectedId: 'zinc' },
  { query: 'vitd', expectedId: 'vitamin-d' },
])('finds only $expectedId for "$query"', ({ query, expectedId }) => {
  expect(searchNutrients(query).map(({ id }) => id)).toEqual([expectedId]);
});

it('finds EPA and DHA for "omega 3"', () => {
  expect(searchNutrients('omega 3').map(({ id }) => id)).toEqual([
    'epa',
    'dha',
  ]);
});
