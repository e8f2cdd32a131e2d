import { listHeaderDetails } from './listHeaderDetails';

const HEADER = { groupName: 'a.one', fromAddress: 'ana@example.org' };

function listDetails(fields: Partial<Parameters<typeof listHeaderDetails>[1]>) {
  const content = { newsgroups: ['a.one'], followupTo: [], replyTo: null, ...fields };
  return listHeaderDetails(HEADER, content).map(({ label, value }) => `${label}: ${value}`);
}

test('omits a Followup-To that repeats Newsgroups in another order', () => {
  const details = listDetails({ newsgroups: ['a.one', 'a.two'], followupTo: ['a.two', 'a.one'] });

  expect(details).toEqual(['Also in: a.two']);
});

test('lists a Followup-To that names another group', () => {
  expect(listDetails({ followupTo: ['a.two'] })).toEqual(['Follow-ups to: a.two']);
});

test('explains the Followup-To keyword "poster"', () => {
  expect(listDetails({ followupTo: ['poster'] })).toEqual(['Follow-ups to: The sender, by e-mail']);
});

test("omits a Reply-To that is the sender's address", () => {
  expect(listDetails({ replyTo: { fromName: '', fromAddress: 'Ana@example.org' } })).toEqual([]);
});

test('lists a Reply-To with another address', () => {
  const details = listDetails({ replyTo: { fromName: '', fromAddress: 'bo@example.org' } });

  expect(details).toEqual(['Reply to: bo@example.org']);
});
