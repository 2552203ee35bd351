/** A reply or note that the server has not yet acknowledged. */
export interface OutboxItem {
  clientId: string;
  userId: string;
}
