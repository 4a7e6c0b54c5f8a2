import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountToken = Schemas['AccountToken'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Listing = Schemas['Listing'];
export type ListingInput = Schemas['ListingInput'];
export type RemotePhoto = Schemas['RemotePhoto'];

export type LiveEvent =
  | { type: 'connected' | 'tokenRejected' }
  | { type: 'listingChanged'; groupId: string }
  | { type: 'photoProcessed'; photo: RemotePhoto };
