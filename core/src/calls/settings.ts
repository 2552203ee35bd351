import type { Attachment } from '../conversations/message';

export interface CallSettings {
  textBack: boolean;
  textBackBody: string;
  /** Whether numbers outside the business's country can be dialled. */
  callsAbroad: boolean;
  /** Without one there is no voicemail. */
  greeting: Attachment | null;
}
