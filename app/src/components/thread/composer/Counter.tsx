import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import type { ReactElement } from 'react';
import type { ComposerState } from '../../../hooks/thread/useComposer';
import { SegmentCounter } from '../../common/SegmentCounter';

export function Counter({ composer }: { composer: ComposerState }): ReactElement | null {
  const { target, draft, longestBody } = composer;
  const text = draft.body.trim();
  const isTexting = target && CHANNEL_TRAITS[target.channel].isTexting;
  return isTexting && text !== '' && text.length <= longestBody ? (
    <SegmentCounter text={text} />
  ) : null;
}
