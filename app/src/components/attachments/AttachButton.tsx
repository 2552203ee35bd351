import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileUploads } from '../../hooks/attachments/useFileUploads';
import { FILE_SOURCES } from '../../services/attachments/deviceFiles';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const SOURCE_ICONS = { photos: 'image-outline', files: 'file-document-outline' } as const;

interface AttachButtonProps {
  uploads: FileUploads;
  disabled?: boolean;
}

export function AttachButton({ uploads, disabled }: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  // An iPhone shows no picker while a sheet is closing, so the sheet stays until files come back.
  if (choosing && uploads.busy) setChoosing(false);
  return (
    <>
      <IconButton
        variant="bare"
        icon="paperclip"
        label={t('channels.files.attach')}
        disabled={disabled || uploads.busy}
        onPress={() => (FILE_SOURCES.length > 1 ? setChoosing(true) : uploads.pick('files'))}
      />
      <Sheet
        visible={choosing}
        title={t('channels.files.attach')}
        onClose={() => setChoosing(false)}
      >
        {FILE_SOURCES.map(source => (
          <Row
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`channels.files.from.${source}`)}
            onPress={() => uploads.pick(source)}
          />
        ))}
      </Sheet>
    </>
  );
}
