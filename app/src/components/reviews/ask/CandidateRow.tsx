import type { Candidate } from '@home-care-crm/core/reviews/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '../../../hooks/useContactName';
import { useLayout } from '../../../hooks/useLayout';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Pill } from '../../common/Pill';
import { CheckMark } from '../../common/Toggles';
import { Touchable } from '../../common/Touchable';
import { standingLines } from './standingLines';

interface CandidateRowProps {
  candidate: Candidate;
  chosen: boolean;
  onToggle: () => void;
  onPause: () => void;
}

export function CandidateRow({
  candidate,
  chosen,
  onToggle,
  onPause,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const name = useContactName()(candidate);
  const { obstacle } = candidate;
  const isPaused = obstacle?.reason === 'paused';
  const pauseLabel = t(isPaused ? 'reviews.pause.changeFor' : 'reviews.pause.for', { name });

  return (
    <View className="flex-row items-center">
      <Touchable
        feel="row"
        role="checkbox"
        aria-checked={chosen}
        accessibilityActions={[{ name: 'longpress', label: pauseLabel }]}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2 hover:bg-page web:!-outline-offset-2"
        onPress={onToggle}
        onLongPress={onPause}
        onAccessibilityAction={onPause}
      >
        <Avatar name={name} size={36} tone={obstacle ? 'neutral' : undefined} />
        <View className="flex-1">
          <AppText variant="strong" color={obstacle ? 'secondary' : 'ink'} numberOfLines={1}>
            {name}
          </AppText>
          {standingLines(candidate).map(({ text, icon }) => (
            <View key={text} className="flex-row items-center gap-1">
              {icon && <Icon name={icon} size={14} color="warning" />}
              <AppText variant="caption" color={icon ? 'warning' : 'secondary'} className="shrink">
                {text}
              </AppText>
            </View>
          ))}
        </View>
        {chosen && obstacle ? (
          <Pill label={t('reviews.ask.skipped')} />
        ) : (
          <CheckMark checked={chosen} />
        )}
      </Touchable>
      {isDesk && (
        <IconButton
          variant="bare"
          color="quiet"
          icon={isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
          label={pauseLabel}
          className="mr-1"
          onPress={onPause}
        />
      )}
    </View>
  );
}
