import { fileKindOf } from '@home-care-crm/core/attachments/rules';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, View } from 'react-native';
import type { FileUploads } from '../../hooks/attachments/useFileUploads';
import { useLocalCopy } from '../../hooks/attachments/useLocalCopy';
import { COLORS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { iconOfFile } from './fileLooks';

function Thumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const uri = useLocalCopy(attachment).data;
  return uri ? (
    <Image source={{ uri }} aria-label={attachment.name} className="h-11 w-11" />
  ) : (
    <Icon name="image-outline" />
  );
}

function FileChip(chip: { name: string; picture: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 overflow-hidden rounded-xl bg-fill">
      <View className="h-11 w-11 items-center justify-center">{chip.picture}</View>
      <AppText variant="small" numberOfLines={1} className="max-w-32">
        {chip.name}
      </AppText>
      {chip.children ?? <View className="w-1" />}
    </View>
  );
}

interface DraftFilesProps {
  attachments: Attachment[];
  uploads: FileUploads;
  onRemove: (id: string) => void;
}

/** The files of a message that is being written. */
export function DraftFiles({
  attachments,
  uploads,
  onRemove,
}: DraftFilesProps): ReactElement | null {
  const { t } = useTranslation();
  if (attachments.length === 0 && !uploads.busy) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-3 py-1.5"
    >
      {attachments.map(file => (
        <FileChip
          key={file.id}
          name={file.name}
          picture={
            fileKindOf(file.mimeType) === 'photo' ? (
              <Thumbnail attachment={file} />
            ) : (
              <Icon name={iconOfFile(file)} color="tint" />
            )
          }
        >
          <IconButton
            variant="glyph"
            icon="close"
            label={t('channels.files.remove', { name: file.name })}
            className="-ml-2"
            onPress={() => onRemove(file.id)}
          />
        </FileChip>
      ))}
      {uploads.pending.map(({ uri, name }) => (
        <FileChip
          key={uri}
          name={name}
          picture={
            <ActivityIndicator color={COLORS.primary} aria-label={t('channels.files.uploading')} />
          }
        />
      ))}
    </ScrollView>
  );
}
