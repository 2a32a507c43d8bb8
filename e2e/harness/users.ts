import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';
import { randomBytes, randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export interface Credentials {
  handle: string;
  displayName: string;
  email: string;
  password: string;
}

export interface TestUser extends Credentials {
  id: string;
  token: string;
  /** Sends this user's token, and rejects on a status other than 2xx. */
  api: AxiosInstance;
}

function createApiClient(baseURL: string, token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({ baseURL, headers, proxy: false });
  client.interceptors.response.use(undefined, (error) => {
    if (!isAxiosError(error)) throw error;
    // An AxiosError refers to its socket, and a Jest worker crashes when it serializes that.
    const { config, response } = error;
    const outcome = response
      ? `${response.status} ${JSON.stringify(response.data)}`
      : error.message;
    throw new Error(`${config?.method} ${config?.url} failed: ${outcome}`);
  });
  return client;
}

async function authenticate(apiUrl: string, route: string, body: object) {
  const { data } = await createApiClient(apiUrl).post(route, body);
  const token: string = data.accessToken;
  return { id: data.user.id as string, token, api: createApiClient(apiUrl, token) };
}

/** Returns sign-up values with a handle and an email address that no other test uses. */
export function buildCredentials(overrides: Partial<Credentials> = {}): Credentials {
  const handle = overrides.handle ?? `user_${randomBytes(5).toString('hex')}`;
  return {
    handle,
    displayName: `User ${handle.slice(-6)}`,
    email: `${handle}@example.com`,
    password: 'test-password-1',
    ...overrides,
  };
}

export async function signUp(apiUrl: string, credentials: Credentials): Promise<TestUser> {
  return { ...credentials, ...(await authenticate(apiUrl, '/auth/signup', credentials)) };
}

export async function signIn(apiUrl: string, credentials: Credentials): Promise<TestUser> {
  const { email, password } = credentials;
  return { ...credentials, ...(await authenticate(apiUrl, '/auth/login', { email, password })) };
}

/** Returns the id of the accepted friendship. */
export async function createFriendship(requester: TestUser, addressee: TestUser): Promise<string> {
  const { data } = await requester.api.post('/friendships', { addresseeId: addressee.id });
  await addressee.api.post(`/friendships/${data.id}/accept`);
  return data.id;
}

/** Returns the id of the direct conversation between two friends. */
export async function createDirectConversation(creator: TestUser, peer: TestUser): Promise<string> {
  const body = { type: 'direct', memberIds: [peer.id] };
  return (await creator.api.post('/conversations', body)).data.id;
}

/** Sends a message on a temporary socket and returns the stored message. `kind` defaults to text. */
export async function sendMessage(
  sender: TestUser,
  conversationId: string,
  fields: Record<string, unknown>,
) {
  const socket = io(sender.api.defaults.baseURL, {
    transports: ['websocket'],
    auth: { token: sender.token },
    forceNew: true,
  });
  try {
    const body = { id: randomUUID(), conversationId, kind: 'text', ...fields };
    const { message, error } = await socket.timeout(20_000).emitWithAck('message:send', body);
    if (error) throw new Error(`message:send was refused: ${JSON.stringify(error)}`);
    return message;
  } finally {
    socket.disconnect();
  }
}
