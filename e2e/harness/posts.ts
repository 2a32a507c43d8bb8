import type { TestUser } from './users';

/** Returns the id of the new post. */
export async function createPost(author: TestUser, text: string, fields = {}): Promise<string> {
  return (await author.api.post('/posts', { text, ...fields })).data.id;
}

export async function createComment(author: TestUser, postId: string, text: string) {
  await author.api.post(`/posts/${postId}/comments`, { text });
}
