/** What is in a thread's composer. */
export interface Draft {
  body: string;
}
