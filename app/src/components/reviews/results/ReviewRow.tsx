import type { LikelyAuthor, ListedReview } from '@home-care-crm/core/reviews/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameAuthor, useRemoveReview } from '../../../hooks/reviews/useReviews';
import { useAccount } from '../../../hooks/useAccount';
import { formatDate } from '../../../i18n/formats';
import { openThread } from '../../../navigation/navigate';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { askToConfirm } from '../../common/Confirm';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { Pill } from '../../common/Pill';
import { Stars } from '../../common/Stars';
import { toast } from '../../common/Toasts';
import { Touchable } from '../../common/Touchable';

function Suggestion({ review }: { review: ListedReview }): ReactElement {
  const { t } = useTranslation();
  const naming = useNameAuthor(review.id);
  const people = review.likelyAuthors.map(({ name, invitedAt }) =>
    t('reviews.author.invited', { name, date: formatDate(invitedAt) }),
  );
  const credit = async ({ inviteId, name }: LikelyAuthor): Promise<void> => {
    await naming.mutateAsync(inviteId).then(
      () => toast(t('reviews.author.joined', { name })),
      () => undefined,
    );
  };
  return (
    <View className="px-3 pb-3 desk:pl-[60px]">
      <Notice
        tone="tint"
        icon="account-question-outline"
        text={t('reviews.author.question', { people: people.join(t('reviews.author.or')) })}
      >
        <View className="-mb-2 flex-row flex-wrap gap-x-4">
          {review.likelyAuthors.map(author => (
            <Button
              key={author.inviteId}
              variant="link"
              label={t('reviews.author.yes', { name: author.name })}
              disabled={naming.isPending}
              onPress={() => void credit(author)}
            />
          ))}
          <Button
            variant="link"
            label={t('reviews.author.no')}
            disabled={naming.isPending}
            onPress={() => naming.mutate(null)}
          />
        </View>
      </Notice>
    </View>
  );
}

function RemoveButton({ reviewId, author }: { reviewId: string; author: string }): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveReview(reviewId);
  const title = t('reviews.list.remove', { author });
  async function remove(): Promise<void> {
    const words = { message: t('reviews.list.removeHint'), confirmLabel: t('common.remove') };
    if (await askToConfirm({ title, ...words, danger: true })) removal.mutate();
  }
  return (
    <IconButton
      variant="bare"
      color="quiet"
      icon="trash-can-outline"
      label={title}
      className="absolute right-1 top-2"
      onPress={() => void remove()}
    />
  );
}

export function ReviewRow({ review }: { review: ListedReview }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount().business;
  const { threadId, messageId, text, creditedTo } = review;
  const author = review.author || t('reviews.list.anonymous');
  const origin = [review.source, formatDate(review.postedAt, timeZone)].filter(Boolean);

  return (
    <View>
      <Touchable
        feel="row"
        disabled={!threadId}
        className="flex-row gap-3 p-3 hover:bg-page web:!-outline-offset-2"
        onPress={() => {
          if (threadId) openThread({ threadId, messageId: messageId ?? undefined });
        }}
      >
        <Avatar name={review.author} size={36} />
        <View className="flex-1 gap-1">
          <View className={review.removable ? 'pr-9' : ''}>
            <View className="flex-row items-center justify-between gap-2">
              <AppText variant="strong" numberOfLines={1} className="shrink">
                {author}
              </AppText>
              {review.unanswered && (
                <Pill tone="warning" icon="reply" label={t('reviews.list.unanswered')} />
              )}
            </View>
            <View className="flex-row items-center gap-2">
              <Stars rating={review.rating} />
              <AppText variant="caption" color="secondary" className="shrink">
                {origin.join(' · ')}
              </AppText>
            </View>
          </View>
          {text ? (
            <AppText variant="small" color="secondary" numberOfLines={threadId ? 3 : undefined}>
              {text}
            </AppText>
          ) : null}
          {creditedTo ? (
            <View className="flex-row">
              <Pill
                tone="success"
                icon="check"
                label={t('reviews.list.credited', { name: creditedTo })}
              />
            </View>
          ) : null}
        </View>
      </Touchable>
      {review.removable && <RemoveButton reviewId={review.id} author={author} />}
      {review.likelyAuthors.length > 0 && <Suggestion review={review} />}
    </View>
  );
}
