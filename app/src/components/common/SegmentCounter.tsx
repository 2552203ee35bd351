import { countSegments } from '@home-care-crm/core/texting/segments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

/** A text's length and segments, as the carrier counts them. */
export function SegmentCounter({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { characters, perSegment, segments, billedSegments, unicode } = countSegments(text);
  const facts = [
    `${characters}/${perSegment * segments}`,
    t('thread.segments', { count: segments }),
    billedSegments > segments && t('thread.billedAs', { count: billedSegments }),
    unicode && 'Unicode',
  ];
  return (
    <AppText variant="caption" color="quiet" className="shrink">
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
