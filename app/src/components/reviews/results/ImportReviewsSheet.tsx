import { WRONG_ENCODING } from '@home-care-crm/core/imports/files';
import type { ReviewImportResult } from '@home-care-crm/core/reviews/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewImport } from '../../../hooks/reviews/useReviewImport';
import { ApiError } from '../../../services/api/ApiError';
import { pickCsv } from '../../../services/files/pickCsv';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FigureTiles } from '../../common/FigureTiles';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { toast, toastError } from '../../common/Toasts';
import { ShortList } from '../../contacts/import/ShortList';

function ImportPreview({ result }: { result: ReviewImportResult }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FigureTiles
        figures={[
          { label: t('reviews.import.new'), value: result.created, color: 'success' },
          { label: t('reviews.import.known'), value: result.known, color: 'secondary' },
          { label: t('reviews.import.skipped'), value: result.skipped.length, color: 'warning' },
        ]}
      />
      {result.warnings.map(({ message }) => (
        <Notice key={message} tone="warning" text={message} />
      ))}
      <ShortList
        title={t('reviews.import.skipped')}
        items={result.skipped}
        renderRow={({ row, message }) => (
          <Row key={row} label={t('reviews.import.row', { row })} hint={message} />
        )}
      />
    </>
  );
}

export function ImportReviewsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, variables: step, data: preview, error, isPending } = useReviewImport();
  const isMisread = error instanceof ApiError && error.code === WRONG_ENCODING;

  function choose(): void {
    pickCsv().then(file => file && mutate({ file, dryRun: true }), toastError);
  }

  function finish({ created }: ReviewImportResult): void {
    toast(t('reviews.import.done', { count: created }));
    onClose();
  }

  const canImport = step && (preview?.created ?? 0) > 0;
  const footer = (
    <>
      {canImport && (
        <Button
          label={t('reviews.import.run', { count: preview?.created })}
          onPress={() => mutate({ ...step, dryRun: false }, { onSuccess: finish })}
        />
      )}
      <Button
        variant={canImport ? 'outline' : 'primary'}
        label={t(step && !isPending ? 'reviews.import.chooseAnother' : 'reviews.import.choose')}
        busy={isPending}
        onPress={choose}
      />
    </>
  );

  return (
    <Sheet visible padded title={t('reviews.import.title')} footer={footer} onClose={onClose}>
      <AppText variant="small" color="secondary">
        {t('reviews.import.hint')}
      </AppText>
      {step && <AppText variant="strong">{step.file.name}</AppText>}
      {preview && <ImportPreview result={preview} />}
      {error && <Notice tone="danger" text={error.message} />}
      {isMisread && step && (
        <Button
          variant="tint"
          label={t('reviews.import.asWindows')}
          onPress={() => mutate({ ...step, encoding: 'windows-1252' })}
        />
      )}
    </Sheet>
  );
}
