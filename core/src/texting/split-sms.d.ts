declare module 'split-sms' {
  export interface SplitText {
    characterSet: 'GSM' | 'Unicode';
    bytes: number;
    parts: { content: string }[];
  }
  export function split(text: string, options?: { summary?: boolean }): SplitText;
}
