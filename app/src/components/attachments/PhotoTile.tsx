import type { Attachment } from '@home-care-crm/core/conversations/message';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { useFileExport, useLocalCopy } from '../../hooks/attachments/useLocalCopy';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Overlay } from '../common/Overlay';
import { Touchable } from '../common/Touchable';
import { FileCard } from './FileCard';

interface ViewerProps {
  attachment: Attachment;
  uri: string;
  onClose: () => void;
}

function PhotoViewer({ attachment, uri, onClose }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { save } = useFileExport(attachment);
  const { name } = attachment;
  return (
    <Overlay centred label={name} onClose={onClose}>
      <View className="w-full max-w-5xl shrink overflow-hidden rounded-3xl bg-ink">
        <View className="flex-row items-center gap-1 bg-white py-1 pl-4 pr-2">
          <AppText variant="strong" level={2} numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <IconButton
            variant="bare"
            icon="tray-arrow-down"
            label={t('channels.files.save', { name })}
            onPress={save}
          />
          <IconButton variant="bare" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView maximumZoomScale={4}>
          <Image
            source={{ uri }}
            aria-label={name}
            resizeMode="contain"
            style={{ height: height * 0.72 }}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Its size is fixed, so a timeline does not move as photos arrive. */
export function PhotoTile({
  attachment,
  large,
}: {
  attachment: Attachment;
  large: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { data: uri, isError, isPaused, refetch } = useLocalCopy(attachment);
  const [viewing, setViewing] = useState(false);
  const [undrawable, setUndrawable] = useState(false);
  const { name } = attachment;
  if (undrawable) return <FileCard attachment={attachment} />;
  const missing = !uri && (isError || isPaused);
  return (
    <>
      <Touchable
        feel="card"
        aria-label={t(missing ? 'channels.files.reload' : 'channels.files.view', { name })}
        className={`items-center justify-center gap-1 overflow-hidden rounded-xl border border-line bg-fill ${large ? 'h-44 w-60' : 'h-28 w-28'}`}
        onPress={() => (uri ? setViewing(true) : void refetch())}
      >
        {uri ? (
          <Image source={{ uri }} className="h-full w-full" onError={() => setUndrawable(true)} />
        ) : (
          <Icon name={missing ? 'image-off-outline' : 'image-outline'} />
        )}
        {missing && (
          <AppText variant="caption" color="secondary">
            {t('common.retry')}
          </AppText>
        )}
      </Touchable>
      {viewing && uri && (
        <PhotoViewer attachment={attachment} uri={uri} onClose={() => setViewing(false)} />
      )}
    </>
  );
}
