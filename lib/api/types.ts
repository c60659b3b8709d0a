import type { components } from '@/lib/api/schema';

export type Schemas = components['schemas'];

export type AccessCode = Schemas['AccessCode'];
export type Block = Schemas['Block'];
export type Book = Schemas['Book'];
export type ClientEvent = Schemas['ClientEvent'];
export type Condition = Schemas['Condition'];
export type Conversation = Schemas['Conversation'];
export type CourseBook = Schemas['CourseBook'];
export type ErrorCode = Schemas['ErrorCode'];
export type Inbox = Schemas['Inbox'];
export type Listing = Schemas['Listing'];
export type ListingPage = Schemas['ListingPage'];
export type ListingSort = Schemas['ListingSort'];
export type ListingStatus = Schemas['ListingStatus'];
export type Message = Schemas['Message'];
export type PublicUser = Schemas['PublicUser'];
export type Seller = Schemas['Seller'];
export type ServerEvent = Schemas['ServerEvent'];
export type User = Schemas['User'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
