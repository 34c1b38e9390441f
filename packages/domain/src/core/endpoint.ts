import * as z from 'zod';

/**
 * Who may call an endpoint.
 * - `subscribed`: a member whose subscription is active or in grace. This is the default.
 * - `signedIn`: any member, even while the subscription is inactive.
 * - `admin`: an organization's admin, even while the subscription is inactive.
 * - `public`: anyone.
 */
export type Access = 'subscribed' | 'signedIn' | 'admin' | 'public';

/** One API operation, declared once for the server, the app, its stand-in and OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON reply. An endpoint with neither this nor `file` answers 204. */
  reply?: z.ZodType;
  /** The content type of a reply that is a download. */
  file?: string;
  status?: 200 | 201 | 202;
  /**
   * The reply follows from the URL, the day and the town's official records alone, so it can be
   * revalidated without being computed. Not for replies that depend on the member or the hour.
   */
  officialOnly?: boolean;
}

export const defineEndpoint = <const E extends Endpoint>(endpoint: E): E => endpoint;

type RequestPart = 'params' | 'query' | 'body';

/** What a handler receives, after validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in RequestPart]: E[Part] extends z.ZodType ? z.output<E[Part]> : undefined;
};

/** What a caller sends. Query keys are optional, since the server fills in defaults. */
export type CallArguments<E extends Endpoint> = (E['params'] extends z.ZodType
  ? { params: z.output<E['params']> }
  : { params?: undefined }) &
  (E['query'] extends z.ZodType
    ? { query?: Partial<z.output<E['query']>> }
    : { query?: undefined }) &
  (E['body'] extends z.ZodType ? { body: z.input<E['body']> } : { body?: undefined });

export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : void;

export const idSchema = z.uuid();
export const idParams = z.object({ id: idSchema });

export const MAX_PAGE_SIZE = 200;

/** Spread into a list's query. */
export const pageParameters = {
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(500).optional(),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const ENTITY_TYPES = ['transfer', 'amendment', 'work', 'indicator'] as const;
export const entityTypeSchema = z.enum(ENTITY_TYPES);
export type EntityType = z.infer<typeof entityTypeSchema>;
