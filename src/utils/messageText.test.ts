import { getMessagePreview } from './messageText';

const users = ['Tomás Alves', 'Priya Raman', 'Dara Okafor', 'Kenji Sato'].map((displayName) => ({
  id: displayName.split(' ')[0],
  displayName,
  isDeleted: false,
}));

function getPreviewText(fields: object): string {
  const message = { senderId: 'Tomás', senderName: 'Tomás Alves', body: null, ...fields };
  return getMessagePreview(message, { userId: 'reader', users }).text;
}

test.each([
  [{ kind: 'text', body: ' two\n\nlines ' }, 'two lines'],
  [{ kind: 'image' }, 'Photo'],
  [{ kind: 'video', body: 'The crossing' }, 'The crossing'],
  [{ kind: 'file', media: { fileName: 'Setlist.pdf' } }, 'Setlist.pdf'],
  [{ kind: 'voice', media: { durationSec: 42 } }, 'Voice note · 0:42'],
  [{ kind: 'location' }, 'Location'],
  [{ kind: 'sticker' }, 'Sticker'],
  [{ kind: 'image', deletedForAll: true }, 'This message was deleted'],
  [{ kind: 'text', body: 'secret', isCollapsed: true }, 'Hidden message'],
])('the preview of %j is "%s"', (fields, expectedText) => {
  expect(getPreviewText(fields)).toBe(expectedText);
});

test.each([
  [{ type: 'created' }, 'Tomás created the group'],
  [{ type: 'membersAdded', userIds: ['Priya', 'reader'] }, 'Tomás added you and Priya'],
  [
    { type: 'membersAdded', userIds: ['Priya', 'Dara', 'Kenji'] },
    'Tomás added Priya, Dara and 1 other',
  ],
  [{ type: 'roleChanged', userIds: ['Dara'], role: 'admin' }, 'Tomás made Dara an admin'],
  [
    { type: 'renamed', name: '{{actor}} $t(common.you)' },
    'Tomás renamed the group to “{{actor}} $t(common.you)”',
  ],
])('the system line of %j is "%s"', (systemEvent, expectedText) => {
  expect(getPreviewText({ kind: 'system', systemEvent })).toBe(expectedText);
});
