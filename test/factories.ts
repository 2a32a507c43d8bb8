import { buildCredentials, type Credentials, signUp, type TestUser } from '../e2e/harness/users';

export { createGroup, createInvitePath, removeMember } from '../e2e/harness/groups';
export { sendDemoFile, uploadDemoFile } from '../e2e/harness/media';
export { createComment, createPost } from '../e2e/harness/posts';
export { createStory } from '../e2e/harness/stories';
export {
  createDirectConversation,
  createFriendship,
  sendMessage,
  type TestUser,
} from '../e2e/harness/users';

export const API_URL = process.env.TEST_API_URL!;

export function createUser(overrides?: Partial<Credentials>): Promise<TestUser> {
  return signUp(API_URL, buildCredentials(overrides));
}
