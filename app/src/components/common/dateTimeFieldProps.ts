import type { IsoTime } from '@home-care-crm/core/common/types';
import type { FieldWords } from './FieldFrame';

export interface DateTimeFieldProps extends FieldWords {
  value: IsoTime;
  onChange: (value: IsoTime) => void;
  /** The zone whose clock the field shows; the device's if left out. */
  timeZone?: string;
}
