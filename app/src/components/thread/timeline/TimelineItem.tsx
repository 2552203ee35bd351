import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CallCard } from './CallCard';
import { EventLine } from './EventLine';
import type { ItemProps } from './itemProps';
import { MessageRow } from './MessageRow';
import { ReviewCard } from './ReviewCard';

function contentOf(item: ItemProps): ReactElement {
  const { call, review, event } = item.message;
  if (call) return <CallCard {...item} call={call} />;
  if (review) return <ReviewCard review={review} />;
  return event ? <EventLine {...item} event={event} /> : <MessageRow {...item} />;
}

export const TimelineItem = memo(function TimelineItem({
  found,
  ...item
}: ItemProps & { found: boolean }): ReactElement {
  return (
    <View role="article">
      {contentOf(item)}
      {found && (
        <View
          pointerEvents="none"
          className="absolute inset-0 border-l-4 border-primary bg-primary/5"
        />
      )}
    </View>
  );
});
