import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import { countSegments } from '@home-care-crm/core/texting/segments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerState } from '../../../hooks/thread/useComposer';
import { AppText } from '../../common/AppText';

/** A text's length and segments, as the carrier counts them. */
export function Counter({ composer }: { composer: ComposerState }): ReactElement | null {
  const { t } = useTranslation();
  const { target, draft, longestBody } = composer;
  const text = draft.body.trim();
  const isTexting = target && CHANNEL_TRAITS[target.channel].isTexting;
  if (!isTexting || text === '' || text.length > longestBody) return null;
  const { characters, perSegment, segments, billedSegments, unicode } = countSegments(text);
  const facts = [
    `${characters}/${perSegment * segments}`,
    t('thread.segments', { count: segments }),
    billedSegments > segments && t('thread.billedAs', { count: billedSegments }),
    unicode && 'Unicode',
  ];
  return (
    <AppText variant="caption" color="quiet" className="shrink text-right">
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
