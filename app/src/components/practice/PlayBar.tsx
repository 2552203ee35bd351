import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePlaying, type Persona } from '../../hooks/practice/usePracticePhone';
import { useAccount } from '../../hooks/useAccount';
import { COLORS } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const RATINGS = [1, 2, 3, 4, 5];

function RatingPicker(picker: { rating: number; onPick: (rating: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('practice.rating')} className="flex-row justify-center">
      {RATINGS.map(rating => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === picker.rating}
          aria-label={t('common.stars', { rating })}
          className="h-11 w-11 items-center justify-center"
          onPress={() => picker.onPick(rating)}
        >
          <Icon name={rating <= picker.rating ? 'star' : 'star-outline'} size={30} color="star" />
        </Touchable>
      ))}
    </View>
  );
}

export function CallBar({ persona }: { persona: Persona }): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount().business;
  const { mutate, isPending } = usePlaying(persona);
  return (
    <View className="px-3 py-2">
      <Button
        icon="phone"
        label={t('practice.call', { name })}
        busy={isPending}
        onPress={() => mutate({})}
      />
    </View>
  );
}

export function WritingBar({ persona }: { persona: Persona }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = usePlaying(persona);
  const [body, setBody] = useState('');
  const [rating, setRating] = useState(5);
  const isReview = CHANNEL_TRAITS[persona.channel].isPublic;
  const canSend = isReview || body.trim() !== '';
  const label = t(isReview ? 'practice.writeReview' : 'practice.write');

  function send(): void {
    if (!canSend) return;
    setBody('');
    mutateAsync({ body, ...(isReview && { rating, canReply: true }) }).catch(() =>
      setBody(typedSince => `${body} ${typedSince}`.trim()),
    );
  }

  return (
    <View className="px-3 py-2">
      {isReview && <RatingPicker rating={rating} onPick={setRating} />}
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={COLORS.quiet}
          maxFontSizeMultiplier={2}
          enterKeyHint="send"
          submitBehavior="submit"
          blurOnSubmit={false}
          className="min-h-11 min-w-0 flex-1 rounded-full border border-edge px-4 text-[16px] font-medium text-ink"
          value={body}
          onChangeText={setBody}
          onSubmitEditing={send}
        />
        <IconButton
          variant="gradient"
          icon="arrow-up"
          label={t('practice.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </View>
  );
}
