import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import addresses from '@/e2e/support/addresses';
import { callDevServer } from '@/e2e/support/devServer';
import {
  type ApiClient,
  createApiClient,
  getAuthorizationHeaders,
  readBody,
} from '@/lib/api/client';
import type { Conversation, Listing, Message, Schemas } from '@/lib/api/types';

/** A test login with a live session. Its `api` arranges what a test does not do on screen. */
export interface Student {
  id: string;
  email: string;
  displayName: string;
  password: string;
  token: string;
  api: ApiClient;
}

/** Tests share one database, so each makes its own students. */
export function createStudent(displayName: string): Promise<Student> {
  return signInStudent(createUsername(), displayName);
}

/** Starts a new session for `username`, such as a demo student or a second device. */
export async function signInStudent(username: string, displayName = username): Promise<Student> {
  const body = new URLSearchParams({ username, displayName });
  const login = await callDevServer<Omit<Student, 'api'>>('/dev/students', {
    method: 'POST',
    body,
  });
  return { ...login, api: createApiClient({ baseUrl: addresses.apiUrl, token: login.token }) };
}

export function createUsername(): string {
  return `s${randomUUID().slice(0, 8)}`;
}

/** A course that no other test uses. */
export function createCourseCode(): string {
  const letters = Array.from({ length: 4 }, () => String.fromCharCode(65 + randomInt(26)));
  return `${letters.join('')} ${randomInt(100, 1000)}`;
}

export function getPhotoPath(name = 'organic-chemistry'): string {
  return path.join(__dirname, '../../dev/demo/photos', `${name}.jpg`);
}

export async function publishListing(
  seller: Student,
  fields: Partial<Schemas['ListingRequest']> = {},
  photoNames = ['organic-chemistry'],
): Promise<Listing> {
  const body: Schemas['ListingRequest'] = {
    title: 'Organic Chemistry',
    courseCodes: [createCourseCode()],
    condition: 'good',
    priceDollars: 40,
    photoKeys: await Promise.all(photoNames.map((name) => uploadPhoto(seller, name))),
    ...fields,
  };
  return readBody(seller.api.POST('/listings', { body }));
}

export async function updateListing(seller: Student, id: string, body: Schemas['ListingPatch']) {
  await seller.api.PATCH('/listings/{id}', { params: { path: { id } }, body });
}

export function createConversation(buyer: Student, listingId: string): Promise<Conversation> {
  return readBody(buyer.api.POST('/conversations', { body: { listingId } }));
}

/** Sends text, or a meetup when `content` holds its fields. */
export function sendMessage(
  sender: Student,
  conversationId: string,
  content: string | { meetupSpot: string; meetupAt: string },
): Promise<Message> {
  const fields = typeof content === 'string' ? { body: content } : { kind: 'meetup', ...content };
  return callDevServer('/dev/messages', {
    method: 'POST',
    headers: getAuthorizationHeaders(sender.token),
    body: JSON.stringify({ clientId: randomUUID(), conversationId, ...fields }),
  });
}

async function uploadPhoto(uploader: Student, name: string): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(await readFile(getPhotoPath(name)))]), 'photo.jpg');
  const headers = getAuthorizationHeaders(uploader.token);
  const upload = await callDevServer<Schemas['Upload']>('/media', {
    method: 'POST',
    headers,
    body,
  });
  return upload.key;
}
