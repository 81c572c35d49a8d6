import fc from 'fast-check';
import { applyGroupEdit, buildGroupEdit, listAffectedPlayerIds } from '../groups';

const PLAYER_IDS = ['p1', 'p2', 'p3', 'p4'];
const groupArbitrary = fc.record({
  name: fc.constantFrom('U12', 'U14'),
  coachIds: fc.subarray(['c1', 'c2']),
  playerIds: fc.subarray(PLAYER_IDS),
});
const sortDetails = ({ name, coachIds, playerIds }) => ({
  name,
  coachIds: coachIds.toSorted(),
  playerIds: playerIds.toSorted(),
});

test('an edit gives the state of its form, also when it is applied twice', () => {
  fc.assert(
    fc.property(groupArbitrary, groupArbitrary, (group, form) => {
      const edit = buildGroupEdit(group, form);
      expect(sortDetails([edit].reduce(applyGroupEdit, group))).toEqual(form);
      expect(sortDetails([edit, edit].reduce(applyGroupEdit, group))).toEqual(form);
    }),
    { seed: 1 },
  );
});

test('two edits of one version give the same group in either order', () => {
  fc.assert(
    fc.property(groupArbitrary, groupArbitrary, groupArbitrary, (group, ...forms) => {
      const edits = forms.map(form => buildGroupEdit(group, form));
      expect(sortDetails(edits.reduce(applyGroupEdit, group))).toEqual(
        sortDetails(edits.reduceRight(applyGroupEdit, group)),
      );
    }),
    { seed: 1 },
  );
});

test('a change affects exactly the players whose staff from that group differ', () => {
  fc.assert(
    fc.property(groupArbitrary, groupArbitrary, (before, after) => {
      const formatStaff = (group, id) => group.playerIds.includes(id) && group.coachIds.join();
      expect(listAffectedPlayerIds({ before, after }).sort()).toEqual(
        PLAYER_IDS.filter(id => formatStaff(before, id) !== formatStaff(after, id)),
      );
    }),
    { seed: 1 },
  );
});
