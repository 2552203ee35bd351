import type { Attachment } from '@home-care-crm/core/conversations/message';
import { useMutation } from '@tanstack/react-query';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/formats';
import { localCopyOf } from '../../services/attachments/transfers';
import { IconButton } from '../common/IconButton';
import { FileCard } from './FileCard';

interface PlayCardProps {
  attachment: Attachment;
  playing?: boolean;
  detail?: string;
  onPress: () => void;
}

function PlayCard({ attachment, playing, detail, onPress }: PlayCardProps): ReactElement {
  const { t } = useTranslation();
  const action = playing ? 'pause' : 'play';
  const label = t(`channels.files.${action}`, { name: attachment.name });
  return (
    <FileCard
      attachment={attachment}
      detail={detail}
      control={<IconButton variant="tint" icon={action} label={label} onPress={onPress} />}
    />
  );
}

function PlayingCard({ attachment, uri }: { attachment: Attachment; uri: string }): ReactElement {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  useEffect(() => player.play(), [player]);

  async function play(): Promise<void> {
    if (currentTime >= duration) await player.seekTo(0);
    player.play();
  }

  const times = [currentTime, duration].map(seconds => formatDuration(Math.round(seconds)));
  return (
    <PlayCard
      attachment={attachment}
      playing={playing}
      detail={duration > 0 ? times.join(' / ') : undefined}
      onPress={() => (playing ? player.pause() : void play())}
    />
  );
}

/** Nothing is fetched, and no player is made, until someone asks to hear it. */
export function AudioCard({ attachment }: { attachment: Attachment }): ReactElement {
  const { data: uri, mutate: load } = useMutation({ mutationFn: () => localCopyOf(attachment) });
  if (uri) return <PlayingCard attachment={attachment} uri={uri} />;
  return <PlayCard attachment={attachment} onPress={() => load()} />;
}
