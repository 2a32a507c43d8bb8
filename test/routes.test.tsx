import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { FONT_FAMILIES } from '@/constants/fonts';
import { THEME_COLORS } from '@/constants/theme';

import { createComment } from '../e2e/harness/posts';
import { createStory } from '../e2e/harness/stories';
import {
  createDirectConversation,
  createGroup,
  createInvitePath,
  createPost,
  createUser,
  sendDemoFile,
  sendMessage,
  uploadDemoFile,
} from './factories';
import { enableNativeStyles } from './nativeStyles';
import { renderApp } from './renderApp';

async function createAccountData() {
  const [user, friend, blockedUser] = await Promise.all(
    ['Alex Rivera', 'Maya Lindqvist', 'Viktor Hale'].map((displayName) =>
      createUser({ displayName }),
    ),
  );
  const groupId = await createGroup(user, [friend], 'Ridge Walkers');
  for (const fileName of [
    'fig-bowl.jpg',
    'mountain-pan.mp4',
    'voice-note.m4a',
    'Route notes.pdf',
  ]) {
    await sendDemoFile(friend, groupId, fileName);
  }
  await sendMessage(friend, groupId, { kind: 'location', lat: 46.5, lng: 12.1 });
  const { id: replyToId } = await sendMessage(user, groupId, { body: 'See example.org' });
  await sendMessage(friend, groupId, { body: 'Boots are packed', replyToId });

  const archivedId = await createDirectConversation(user, friend);
  await sendMessage(user, archivedId, { body: 'Hello' });
  await user.api.patch(`/conversations/${archivedId}/settings`, { isArchived: true });

  const photo = await uploadDemoFile(user, 'fig-bowl.jpg');
  const postId = await createPost(user, 'Figs are in season', { mediaIds: [photo.id] });
  await createComment(friend, postId, 'Save me one');
  await createStory(friend);
  await user.api.put(`/blocks/${blockedUser.id}`);

  const invitePath = await createInvitePath(
    friend,
    await createGroup(friend, [blockedUser], 'Choir'),
  );
  await createInvitePath(user, groupId);
  const { items: packs } = (await user.api.get('/sticker-packs')).data;
  const packId = packs.find(({ title }) => title === 'Snack Break').id;

  return { user, friendId: friend.id, groupId, postId, packId, invitePath };
}

let data: Awaited<ReturnType<typeof createAccountData>>;

/** By route file: a function that returns its URL, and a text that shows once it has loaded. */
const ROUTE_CASES: Record<string, [getPath: () => string, text: string | RegExp]> = {
  '(auth)/enter-code': [() => '/enter-code?email=a@example.com', 'Check your email'],
  '(auth)/forgot-password': [() => '/forgot-password', 'Forgot your password?'],
  '(auth)/request-code': [() => '/request-code', 'Continue with a code'],
  '(auth)/reset-password': [() => '/reset-password?email=a@example.com', /a@example\.com/],
  '(auth)/sign-in': [() => '/sign-in', 'Welcome back'],
  '(auth)/sign-up': [() => '/sign-up', 'Join Kinloop'],
  '(auth)/welcome': [() => '/welcome', 'Kinloop'],
  '(account)/(tabs)/feed': [() => '/feed', 'Figs are in season'],
  '(account)/(tabs)/index': [() => '/', 'Ridge Walkers'],
  '(account)/(tabs)/profile': [() => '/profile', 'Figs are in season'],
  '(account)/(tabs)/stories': [() => '/stories', 'Maya Lindqvist'],
  '(account)/activity': [() => '/activity', /Save me one/],
  '(account)/chat/[id]/add-members': [() => `/chat/${data.groupId}/add-members`, 'Add'],
  '(account)/chat/[id]/edit': [() => `/chat/${data.groupId}/edit`, 'Save'],
  '(account)/chat/[id]/index': [() => `/chat/${data.groupId}`, 'Boots are packed'],
  '(account)/chat/[id]/info': [() => `/chat/${data.groupId}/info`, 'Maya Lindqvist'],
  '(account)/chat/[id]/invite': [() => `/chat/${data.groupId}/invite`, /\/join\//],
  '(account)/chat/[id]/media': [() => `/chat/${data.groupId}/media`, 'Voice notes'],
  '(account)/chat/[id]/members': [() => `/chat/${data.groupId}/members`, 'Maya Lindqvist'],
  '(account)/chat/archived': [() => '/chat/archived', 'Maya Lindqvist'],
  '(account)/chat/new': [() => '/chat/new', 'Maya Lindqvist'],
  '(account)/confirm-email': [() => '/confirm-email', 'Send code'],
  '(account)/edit-profile': [() => '/edit-profile', 'Bio'],
  '(account)/friends': [() => '/friends', 'Maya Lindqvist'],
  '(account)/group/new': [() => '/group/new', 'Maya Lindqvist'],
  '(account)/join/[token]': [() => data.invitePath, 'Choir'],
  '(account)/location': [() => '/location?lat=46.5&lng=12.1', /46\.50000° N/],
  '(account)/post/[id]': [() => `/post/${data.postId}`, 'Save me one'],
  '(account)/post/new': [() => '/post/new', 'Alex Rivera'],
  '(account)/profile-setup': [() => '/profile-setup', 'Bio'],
  '(account)/settings/appearance': [() => '/settings/appearance', 'Dark'],
  '(account)/settings/blocked': [() => '/settings/blocked', 'Viktor Hale'],
  '(account)/settings/data': [() => '/settings/data', 'Wi-Fi only'],
  '(account)/settings/delete-account': [() => '/settings/delete-account', 'Password'],
  '(account)/settings/devices': [() => '/settings/devices', /This device/],
  '(account)/settings/export': [() => '/settings/export', 'Export my data'],
  '(account)/settings/index': [() => '/settings', 'Alex Rivera'],
  '(account)/settings/notifications': [() => '/settings/notifications', 'Notify me about'],
  '(account)/settings/password': [() => '/settings/password', 'New password'],
  '(account)/settings/privacy': [() => '/settings/privacy', 'Friends'],
  '(account)/stickers/[id]': [() => `/stickers/${data.packId}`, 'Snack Break'],
  '(account)/stickers/index': [() => '/stickers', 'Get'],
  '(account)/story/[userId]': [() => `/story/${data.friendId}`, 'Maya Lindqvist'],
  '(account)/story/new': [() => '/story/new', 'Video'],
  '(account)/user/[id]': [() => `/user/${data.friendId}`, 'Maya Lindqvist'],
  '+not-found': [() => '/no-such-page', "There's nothing here"],
};

function listRouteNames(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx') && !name.endsWith('_layout.tsx'))
    .map((name) => name.replace(/\.tsx$/, ''));
}

/** A phone throws on a string outside a Text element, which a browser and Jest both accept. */
function listUnwrappedStrings(): string[] {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

enableNativeStyles();

beforeAll(async () => {
  data = await createAccountData();
});

test('every route has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(listRouteNames().sort());
});

test('classes resolve to the font and colour of the theme', async () => {
  await renderApp({ path: '/sign-in' });

  expect(await screen.findByText('Welcome back')).toHaveStyle({
    fontFamily: FONT_FAMILIES.bold,
    color: THEME_COLORS.light.primary,
  });
});

test.each(Object.entries(ROUTE_CASES))(
  '%s renders without an error',
  async (name, [getPath, text]) => {
    const logError = jest.spyOn(console, 'error');
    // NativeWind logs a class that remounts its component.
    const logMessage = jest.spyOn(console, 'log');

    await renderApp({ user: name.startsWith('(auth)') ? undefined : data.user, path: getPath() });
    await screen.findAllByText(text);

    expect(logError).not.toHaveBeenCalled();
    expect(logMessage).not.toHaveBeenCalled();
    expect(listUnwrappedStrings()).toEqual([]);
  },
);
