import { pressButton } from '@test/screenActions';
import { screen, userEvent } from '@testing-library/react-native';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import * as posts from '@/services/posts';

import { createFriendship, createPost, createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function renderFeedWithPost(text = 'A post') {
  const [user, friend] = await Promise.all([createUser(), createUser()]);
  await createFriendship(user, friend);
  await createPost(friend, text);
  await renderApp({ user, path: '/feed' });
  await screen.findByText(text);
}

test('a like shows at once, and rolls back with a message when it fails', async () => {
  await renderFeedWithPost();
  let failRequest = () => {};
  const request = new Promise((_, reject) => (failRequest = () => reject(new Error('offline'))));
  jest.spyOn(posts, 'updateLike').mockReturnValueOnce(request as Promise<posts.Post>);

  await pressButton('Like, 0 likes');
  await screen.findByRole('button', { name: 'Unlike, 1 like' });
  failRequest();

  expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save your like. Please try again.")).toBeOnTheScreen();
});

test('Show more expands a long post', async () => {
  const text = 'A long story. '.repeat(40).trim();
  await renderFeedWithPost(text);

  await pressButton('Show more');

  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});

test('a link in the text is previewed and posted', async () => {
  await renderApp({ user: await createUser(), path: '/feed' });
  await pressButton('New post');
  await userEvent.paste(await screen.findByLabelText('Post text'), 'Try example.org/fig-tart');
  await screen.findByText('A fig tart anyone can bake');

  await pressButton('Post');

  await screen.findByText("You're all caught up");
  expect(screen.getByText('A fig tart anyone can bake')).toBeOnTheScreen();
});

test('a removed preview is left out of the post', async () => {
  const user = await createUser();
  await renderApp({ user, path: '/feed' });
  await pressButton('New post');
  await userEvent.paste(await screen.findByLabelText('Post text'), 'Try example.org/fig-tart');

  await pressButton('Remove link');
  await pressButton('Post');

  await screen.findByText("You're all caught up");
  expect((await user.api.get('/feed')).data.items).toMatchObject([{ linkUrl: null }]);
});

test('denied photo access disables Add photos and links to the settings', async () => {
  jest
    .mocked(requestMediaLibraryPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never);
  await renderApp({ user: await createUser(), path: '/post/new' });

  await pressButton('Add photos');

  expect(await screen.findByRole('link', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

test('a comment over the limit cannot be sent', async () => {
  const user = await createUser();
  await renderApp({ user, path: `/post/${await createPost(user, 'A post')}` });

  await userEvent.paste(await screen.findByLabelText('Comment'), 'a'.repeat(501));

  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
