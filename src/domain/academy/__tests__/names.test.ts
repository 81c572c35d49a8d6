import { filterByName, sortByName } from '../names';

const PEOPLE = ['Søren Yıldız', 'Zoë O’Brien', 'Élise Weiß', '李娜'].map(displayName => ({
  displayName,
}));

test.each([
  ['yildiz soren', ['Søren Yıldız']],
  [" ZOE  o'brien ", ['Zoë O’Brien']],
  ['weiss', ['Élise Weiß']],
  ['娜', ['李娜']],
  ['.*', []],
])('the search %j finds %j', (searchText, expectedNames) => {
  expect(filterByName(PEOPLE, searchText).map(({ displayName }) => displayName)).toEqual(
    expectedNames,
  );
});

test('sorts numbers by value and ignores case and accents', () => {
  expect(sortByName(['U11', 'Futures', 'U9', 'élite'], name => name)).toEqual([
    'élite',
    'Futures',
    'U9',
    'U11',
  ]);
});
