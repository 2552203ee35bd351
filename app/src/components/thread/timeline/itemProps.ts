import type { ItemRow } from '../../../utils/timelineRows';

/** Flat values, so that a row is drawn again only when its own content changes. */
export interface ItemProps extends Omit<ItemRow, 'type' | 'key'> {
  contactId: string;
  contactName: string;
  mainPhone: string | null;
}
