import type { Schemas } from '@/types/api';

import { fetchAllPages, requireUuid, type HttpClient } from './http';

export type Story = Schemas['StoryResponse'];
export type StoryView = Schemas['StoryViewResponse'];
export type StoryAudience = Schemas['StoryAudience'];

/** Fetches the stories of `authorId`, or those of the account and its friends, oldest first. */
export async function fetchStories(http: HttpClient, authorId?: string): Promise<Story[]> {
  return fetchAllPages(http, authorId ? `/users/${requireUuid(authorId)}/stories` : '/stories');
}

export async function fetchStory(http: HttpClient, storyId: string): Promise<Story> {
  return (await http.get<Story>(`/stories/${storyId}`)).data;
}

export async function createStory(http: HttpClient, request: Schemas['StoryRequest']) {
  await http.post('/stories', request);
}

export async function deleteStory(http: HttpClient, storyId: string): Promise<void> {
  await http.delete(`/stories/${storyId}`);
}

export async function recordStoryView(http: HttpClient, storyId: string, reaction?: string) {
  await http.put(`/stories/${storyId}/view`, { reaction });
}

export function fetchStoryViews(http: HttpClient, storyId: string): Promise<StoryView[]> {
  return fetchAllPages(http, `/stories/${storyId}/views`);
}
