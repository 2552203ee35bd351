/** ISO 8601, in UTC. */
export type IsoTime = string;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorBody {
  error: {
    code: string;
    /** Fit to show as it is, in the request's `Accept-Language`. */
    message: string;
    fields?: Record<string, string>;
    /** Ids that let a screen offer a way out, such as the contact who holds a number. */
    details?: Record<string, string>;
  };
}
