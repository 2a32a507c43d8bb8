import type { Page, Schemas } from '@/types/api';

import { requireUuid, type HttpClient } from './http';
import type { UserSummary } from './users';

export type Post = Schemas['PostResponse'];
export type Comment = Schemas['CommentResponse'];
export type LinkPreview = Schemas['LinkPreview'];

export async function fetchFeed(http: HttpClient, cursor: string | null): Promise<Page<Post>> {
  return (await http.get<Page<Post>>('/feed', { params: { cursor } })).data;
}

export async function fetchTimeline(
  http: HttpClient,
  userId: string,
  cursor: string | null,
): Promise<Page<Post>> {
  return (await http.get<Page<Post>>(`/users/${requireUuid(userId)}/posts`, { params: { cursor } }))
    .data;
}

export async function fetchPost(
  http: HttpClient,
  postId: string,
  signal: AbortSignal,
): Promise<Post> {
  return (await http.get<Post>(`/posts/${requireUuid(postId)}`, { signal })).data;
}

export async function createPost(http: HttpClient, request: Schemas['PostRequest']): Promise<Post> {
  return (await http.post<Post>('/posts', request)).data;
}

export async function deletePost(http: HttpClient, postId: string): Promise<void> {
  await http.delete(`/posts/${postId}`);
}

export async function updateLike(
  http: HttpClient,
  postId: string,
  isLiked: boolean,
): Promise<Post> {
  const method = isLiked ? 'PUT' : 'DELETE';
  return (await http.request<Post>({ method, url: `/posts/${postId}/like` })).data;
}

export async function fetchLikers(
  http: HttpClient,
  postId: string,
  cursor: string | null,
): Promise<Page<UserSummary>> {
  return (await http.get<Page<UserSummary>>(`/posts/${postId}/likes`, { params: { cursor } })).data;
}

/** Fetches comments newest first. */
export async function fetchComments(
  http: HttpClient,
  postId: string,
  cursor: string | null,
): Promise<Page<Comment>> {
  return (await http.get<Page<Comment>>(`/posts/${postId}/comments`, { params: { cursor } })).data;
}

export async function createComment(
  http: HttpClient,
  postId: string,
  request: Schemas['CommentRequest'],
): Promise<Comment> {
  return (await http.post<Comment>(`/posts/${postId}/comments`, request)).data;
}

export async function deleteComment(http: HttpClient, commentId: string): Promise<void> {
  await http.delete(`/comments/${commentId}`);
}

export async function createLinkPreview(http: HttpClient, url: string): Promise<LinkPreview> {
  return (await http.post<LinkPreview>('/link-previews', { url })).data;
}
