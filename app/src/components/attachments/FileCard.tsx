import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFileExport } from '../../hooks/attachments/useLocalCopy';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { iconOfFile, sizeOfFile } from './fileLooks';

interface FileCardProps {
  attachment: Attachment;
  /** In place of the file's icon and size, such as a play button and the time played. */
  control?: ReactNode;
  detail?: string;
}

export function FileCard({ attachment, control, detail }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { save, saving } = useFileExport(attachment);
  return (
    <View className="w-72 max-w-full flex-row items-center gap-2.5 rounded-xl border border-line bg-white py-1.5 pl-2 pr-1">
      {control ?? <IconDisc icon={iconOfFile(attachment)} size={40} />}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1}>
          {attachment.name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {detail ?? sizeOfFile(attachment)}
        </AppText>
      </View>
      <IconButton
        variant="bare"
        icon="tray-arrow-down"
        label={t('channels.files.save', { name: attachment.name })}
        disabled={saving}
        onPress={save}
      />
    </View>
  );
}
