import { buildConversationRows } from './conversationRows';

const ALL_READ = { lastReadSequence: 100, unreadCount: 0 };

function createMessage(sequenceNumber, senderId, localTime = '2027-01-10T09:00', fields = {}) {
  const createdAt = new Date(localTime).toISOString();
  return { id: `m${sequenceNumber}`, sequenceNumber, senderId, createdAt, kind: 'text', ...fields };
}

function buildRows(messages, sources = {}) {
  const defaults = { userId: 'alex', entries: [], readPosition: ALL_READ, hasNewer: false };
  return buildConversationRows({ ...defaults, messages, ...sources });
}

function listRowNames(rows) {
  return rows.map((row) => ('message' in row ? row.key : row.type));
}

function listGroupStarts(rows) {
  return rows.filter((row) => row.isFirstInGroup).map(({ key }) => key);
}

test('a day separator precedes the first message after local midnight', () => {
  const messages = [
    createMessage(1, 'maya', '2027-01-10T23:59'),
    createMessage(2, 'maya', '2027-01-11T00:01'),
  ];

  expect(listRowNames(buildRows(messages))).toEqual(['day', 'm1', 'day', 'm2']);
});

test('another sender starts a new group', () => {
  const messages = [createMessage(1, 'maya'), createMessage(2, 'maya'), createMessage(3, 'alex')];

  expect(listGroupStarts(buildRows(messages))).toEqual(['m1', 'm3']);
});

test('a gap of more than five minutes starts a new group', () => {
  const messages = ['09:00', '09:05', '09:11'].map((time, index) =>
    createMessage(index + 1, 'maya', `2027-01-10T${time}`),
  );

  expect(listGroupStarts(buildRows(messages))).toEqual(['m1', 'm3']);
});

test('the unread marker skips own, system and collapsed messages', () => {
  const messages = [
    createMessage(1, 'alex'),
    createMessage(2, 'maya', undefined, { kind: 'system' }),
    createMessage(3, 'viktor', undefined, { isCollapsed: true }),
    createMessage(4, 'maya'),
  ];

  const rows = buildRows(messages, { readPosition: { lastReadSequence: 0, unreadCount: 1 } });

  expect(listRowNames(rows)).toEqual(['day', 'm1', 'm2', 'm3', 'unread', 'm4']);
});

test('a message that arrives while the chat is open gets no unread marker', () => {
  const readPosition = { lastReadSequence: 0, unreadCount: 0 };

  const rows = buildRows([createMessage(1, 'maya')], { readPosition });

  expect(listRowNames(rows)).toEqual(['day', 'm1']);
});

test('a message that is both stored and queued appears once', () => {
  const message = createMessage(1, 'alex');

  expect(listRowNames(buildRows([message], { entries: [{ message }] }))).toEqual(['day', 'm1']);
});

test('a message that failed yesterday follows those of today without a separator', () => {
  const entries = [{ message: createMessage(0, 'alex', '2027-01-09T09:00') }];

  const rows = buildRows([createMessage(1, 'maya')], { entries });

  expect(listRowNames(rows)).toEqual(['day', 'm1', 'm0']);
});

test('queued messages do not follow an old range of the history', () => {
  const entries = [{ message: createMessage(0, 'alex') }];

  const rows = buildRows([createMessage(1, 'maya')], { entries, hasNewer: true });

  expect(listRowNames(rows)).toEqual(['day', 'm1']);
});
