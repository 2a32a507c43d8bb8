import { create, isAxiosError, isCancel, type AxiosError, type AxiosInstance } from 'axios';

import type { Page, Schemas } from '@/types/api';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAGE_SIZE = 100;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export type HttpClient = AxiosInstance;

/** A failed request. Without a response, `code` is `network`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(`Request failed with code=${code}, status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns `id` for use in a path. Other text, which a link can supply, could name another route. */
export function requireUuid(id: string): string {
  if (!UUID_PATTERN.test(id)) throw new ApiError('invalid_input');
  return id;
}

/** Returns whether the requested row is deleted or hidden, or its id, from a link, is malformed. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input');
}

/** Returns whether no response arrived, in which case the server may have applied the request. */
export function isUnanswered(error: unknown): boolean {
  return hasErrorCode(error, 'network') || hasErrorCode(error, 'timeout');
}

function convertAxiosError(error: AxiosError<Partial<Schemas['ErrorResponse']>>): ApiError {
  if (error.response) {
    const { data, status } = error.response;
    return new ApiError(data?.code ?? 'server_error', status, data?.field ?? undefined);
  }
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  return new ApiError(isCancel(error) ? 'cancelled' : 'network');
}

export interface Credentials {
  getAccessToken: () => string;
  onUnauthorized: () => void;
}

/** Creates a client whose requests reject with an ApiError. */
export function createHttpClient(apiUrl: string, credentials?: Credentials): HttpClient {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((config) => {
    if (credentials) config.headers.Authorization = `Bearer ${credentials.getAccessToken()}`;
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status === 401) credentials?.onUnauthorized();
    throw convertAxiosError(error);
  });
  return client;
}

/** Fetches every page of a list whose length is bounded, such as friends or members. */
export async function fetchAllPages<Item>(
  http: HttpClient,
  path: string,
  parameters: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { ...parameters, cursor, limit: MAX_PAGE_SIZE };
    const { data } = await http.get<Page<Item>>(path, { params });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return items;
}
