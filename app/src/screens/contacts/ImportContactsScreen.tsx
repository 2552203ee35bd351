import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/common/DetailScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { toastError } from '../../components/common/Toasts';
import { FileImport } from '../../components/contacts/import/FileImport';
import { pickCsv } from '../../services/files/pickCsv';
import type { CsvFile } from '../../types/csvFile';

export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const [files, setFiles] = useState<{ current?: CsvFile; chosen: number }>({ chosen: 0 });

  function choose(): void {
    pickCsv().then(
      file => file && setFiles(({ chosen }) => ({ current: file, chosen: chosen + 1 })),
      toastError,
    );
  }

  if (files.current) {
    return <FileImport key={files.chosen} file={files.current} onChooseAnother={choose} />;
  }
  return (
    <DetailScreen title={t('contacts.import.title')}>
      <EmptyState
        icon="file-delimited-outline"
        title={t('contacts.import.start')}
        hint={t('contacts.import.startHint')}
        action={{ label: t('contacts.import.choose'), onPress: choose }}
      />
    </DetailScreen>
  );
}
