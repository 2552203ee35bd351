import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePracticeConversation, type Persona } from '../../hooks/practice/usePracticePhone';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { EmptyState } from '../common/EmptyState';
import { Awaiting } from '../common/QueryView';
import { Scroller } from '../thread/timeline/Scroller';
import { Bubble } from './Bubble';

export function Transcript({ persona }: { persona: Persona }): ReactElement {
  const { t } = useTranslation();
  const { items, loadMore, query } = usePracticeConversation(persona);
  const { channel } = persona;
  if (items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        {query.data ? (
          <EmptyState
            icon={CHANNEL_ICONS[channel].name}
            title={t(`practice.empty.${channel}`)}
            hint={t(`practice.emptyHint.${channel}`)}
          />
        ) : (
          <Awaiting query={query} />
        )}
      </ScrollView>
    );
  }
  return (
    <Scroller
      ref={null}
      reachesEnd
      label={t('practice.conversation')}
      rows={items
        .map(message => ({ key: message.id, node: <Bubble message={message} /> }))
        .reverse()}
      onNearEdge={edge => edge === 'older' && loadMore()}
      onAwayFromEnd={() => undefined}
    />
  );
}
