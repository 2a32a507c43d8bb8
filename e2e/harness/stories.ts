import { uploadDemoFile } from './media';
import type { TestUser } from './users';

export async function createStory(
  author: TestUser,
  fileName = 'story-dogs.jpg',
  audience = 'friends',
) {
  const media = await uploadDemoFile(author, fileName);
  return (await author.api.post('/stories', { mediaId: media.id, audience })).data;
}
