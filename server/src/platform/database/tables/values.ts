/** Values are kept portable: flags as 0 or 1, times as epoch milliseconds, JSON as text. */
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type JsonText<Value> = string & { readonly holds: Value };

export const toJson = <Value>(value: Value): JsonText<Value> =>
  JSON.stringify(value) as JsonText<Value>;

export const fromJson = <Value>(text: JsonText<Value>): Value => JSON.parse(text) as Value;

export interface BusinessRecord {
  id: string;
  businessId: string;
}
