import type { Opportunity } from '@home-care-crm/core/pipelines/types';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { DragHandlers } from '../../hooks/pipelines/useBoardDrag';
import { useCardWords } from '../../hooks/pipelines/useCardWords';
import { openScreen } from '../../navigation/navigate';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

/** A finger holds a card first, so that a swipe still scrolls. A mouse just pulls. */
const HOLD_MS = 250;

export const CARD_FACE = 'flex-row items-center gap-3 p-3';

export function CardSummary({ card }: { card: Opportunity }): ReactElement {
  const { name, value, days } = useCardWords(card);
  return (
    <>
      <Avatar name={name} size={36} />
      <View className="flex-1 gap-1">
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {value ? (
            <AppText variant="label" color="success">
              {value}
            </AppText>
          ) : null}
          <Pill icon="clock-outline" label={days} />
        </View>
      </View>
    </>
  );
}

interface OpportunityCardProps {
  card: Opportunity;
  isHeld: boolean;
  drag: DragHandlers;
  onMove: (card: Opportunity) => void;
}

export const OpportunityCard = memo(function OpportunityCard({
  card,
  isHeld,
  drag,
  onMove,
}: OpportunityCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, value, days } = useCardWords(card);
  const [underMouse, setUnderMouse] = useState(false);
  // A browser ends a drag with a click on whatever was held.
  const wasDragged = useSharedValue(false);
  const unlessDragged = (act: () => void) => (): void => {
    if (!wasDragged.get()) act();
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(underMouse ? 0 : HOLD_MS)
    .onStart(pointer => {
      wasDragged.set(true);
      drag.lift(card, pointer);
    })
    .onUpdate(drag.follow)
    .onEnd((pointer, finished) => {
      drag.follow(pointer);
      drag.release(finished);
      setTimeout(() => wasDragged.set(false), HOLD_MS);
    });

  return (
    <GestureDetector gesture={pan} touchAction="manipulation">
      <View
        collapsable={false}
        onPointerEnter={({ nativeEvent }) => setUnderMouse(nativeEvent.pointerType === 'mouse')}
      >
        <Card className={`flex-row items-center ${isHeld ? 'opacity-40' : ''}`}>
          <Touchable
            feel="row"
            aria-label={[name, value, days].filter(Boolean).join(', ')}
            className={`${CARD_FACE} flex-1 rounded-2xl pr-0`}
            onPress={unlessDragged(() => openScreen('Opportunity', { opportunityId: card.id }))}
          >
            <CardSummary card={card} />
          </Touchable>
          <Button
            variant="link"
            size="small"
            className="mx-2"
            label={t('pipelines.move')}
            aria-label={t('pipelines.moveNamed', { name })}
            onPress={unlessDragged(() => onMove(card))}
          />
        </Card>
      </View>
    </GestureDetector>
  );
});
