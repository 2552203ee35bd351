/// <reference path="./split-sms.d.ts" />
import { split } from 'split-sms';

export interface SegmentCount {
  characters: number;
  unicode: boolean;
  perSegment: number;
  segments: number;
  /** Carriers split a long text at 153 or 67, which can make more parts. */
  billedSegments: number;
}

export function countSegments(text: string): SegmentCount {
  const { characterSet, bytes, parts } = split(text, { summary: true });
  const unicode = characterSet === 'Unicode';
  // An emoji takes two places in Unicode, as a bracket or a euro sign does in GSM.
  const characters = unicode ? text.length : bytes;
  const perSegment = unicode ? 70 : 160;
  return {
    characters,
    unicode,
    perSegment,
    segments: Math.ceil(characters / perSegment),
    billedSegments: text === '' ? 0 : parts.length,
  };
}
