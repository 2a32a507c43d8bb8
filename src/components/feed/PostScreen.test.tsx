import { screen } from '@testing-library/react-native';

import { createBodies } from '@test/chat/conversations';
import { createComment, createPost, createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

test('"Show earlier comments" loads the older page', async () => {
  const user = await createUser();
  const postId = await createPost(user, 'Fig tart');
  for (const text of createBodies(21, 'comment')) await createComment(user, postId, text);
  await renderApp({ user, path: `/post/${postId}` });
  await screen.findByText('comment 2');
  expect(screen.queryByText('comment 1')).toBeNull();

  await pressButton('Show earlier comments');

  expect(await screen.findByText('comment 1')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier comments')).toBeNull();
});
