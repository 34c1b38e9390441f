import type * as z from 'zod';

export interface SourceRequest {
  /** Sent as written, so build it with the encoding that the source needs. */
  url: string;
  /** Makes it a POST of these fields. */
  form?: Record<string, string>;
  headers?: Record<string, string>;
  /** The least time between two requests to this host, across all workers. Default 500. */
  pauseMs?: number;
  /** For the whole reply. Default 2 minutes, and 30 for a download. */
  timeoutMs?: number;
  /** Default 32 MiB, and 1 GiB for a download. */
  maxBytes?: number;
}

/** Statuses other than 200 that are an answer, such as 304 or 404, and not a failure. */
export interface Tolerating {
  accept?: readonly number[];
}

export interface SourceReply {
  status: number;
  headers: Headers;
}

/** The only way a source reaches the network. Every fault is thrown as a `SourceFailure`. */
export interface SourceClient {
  json<Schema extends z.ZodType>(request: SourceRequest, schema: Schema): Promise<z.output<Schema>>;
  bytes(request: SourceRequest & Tolerating): Promise<SourceReply & { body: Buffer }>;
  /** Saves the reply to a temporary file, which lasts until `use` settles. */
  download<T>(
    request: SourceRequest & Tolerating,
    use: (file: SourceReply & { path: string }) => Promise<T>,
  ): Promise<T>;
}
