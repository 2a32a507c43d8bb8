import {
  createDirectConversation,
  createFriendship,
  test as base,
  type TestUser,
} from './fixtures';

export interface DirectChat {
  alex: TestUser;
  maya: TestUser;
  id: string;
  path: string;
}

/** Adds `chat`: two friends and their empty direct chat. `openApp(user, chat)` opens it. */
export const test = base.extend<{ chat: DirectChat }>({
  chat: async ({ createUser }, use) => {
    const alex = await createUser({ displayName: 'Alex Rivera' });
    const maya = await createUser({ displayName: 'Maya Lindqvist' });
    await createFriendship(alex, maya);
    const id = await createDirectConversation(alex, maya);
    await use({ alex, maya, id, path: `/chat/${id}` });
  },
});
