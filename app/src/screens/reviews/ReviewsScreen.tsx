import { PERIODS, type Period } from '@home-care-crm/core/reviews/figures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { SelectSheet } from '../../components/common/Select';
import { Sheet } from '../../components/common/Sheet';
import { AddReviewSheet } from '../../components/reviews/results/AddReviewSheet';
import { BatchCard } from '../../components/reviews/results/BatchCard';
import { FiguresPanel } from '../../components/reviews/results/FiguresPanel';
import { ImportReviewsSheet } from '../../components/reviews/results/ImportReviewsSheet';
import { NextSteps } from '../../components/reviews/results/NextSteps';
import { QrPanel } from '../../components/reviews/results/QrPanel';
import { ResultsList } from '../../components/reviews/results/ResultsList';
import { ResultsToolbar } from '../../components/reviews/results/ResultsToolbar';
import { ReviewLinkNotice } from '../../components/reviews/ReviewLinkNotice';
import { useBatches, useFigures } from '../../hooks/reviews/useInvites';
import { useResultsView } from '../../hooks/reviews/useResultsView';
import { useLiveReviews } from '../../hooks/reviews/useReviews';
import { useAccount } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { openScreen } from '../../navigation/navigate';

export function ReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const { reviewLink } = useAccount().business;
  const [period, setPeriod] = useState<Period>('4w');
  const [open, setOpen] = useState<'period' | 'qr' | 'add' | 'import' | null>(null);
  const close = (): void => setOpen(null);
  const view = useResultsView();
  const figures = useFigures(period);
  const batches = useBatches();
  useLiveReviews();

  const ask = { label: t('reviews.ask.title'), onPress: () => openScreen('AskForReviews') };
  const actions = (
    <>
      <Chip
        label={t(`reviews.period.${period}`)}
        aria-label={`${t('reviews.period.title')}: ${t(`reviews.period.${period}`)}`}
        trailingIcon="chevron-down"
        onPress={() => setOpen('period')}
      />
      <IconButton
        variant="square"
        icon="qrcode"
        label={t('reviews.qr.title')}
        onPress={() => setOpen('qr')}
      />
      {isDesk ? (
        <Button size="medium" icon="star-plus-outline" {...ask} />
      ) : (
        <IconButton variant="accent" icon="star-plus-outline" {...ask} />
      )}
    </>
  );
  const overview = (
    <>
      <ReviewLinkNotice />
      {batches.map(batch => (
        <BatchCard key={batch.id} batch={batch} />
      ))}
      <FiguresPanel query={figures} />
    </>
  );
  const toolbar = (
    <ResultsToolbar
      view={view}
      totals={figures.data?.totals}
      onAdd={() => setOpen('add')}
      onImport={() => setOpen('import')}
    />
  );

  return (
    <View className="flex-1 items-center bg-page">
      <View className="w-full max-w-[1280px] flex-1 desk:px-2">
        <ListScreen fullWidth title={t('reviews.title')} actions={actions}>
          {isDesk ? (
            <View className="flex-1 flex-row">
              <View className="w-[46%]">
                <ScrollView contentContainerClassName="gap-3 px-4 pb-4 pt-1">
                  {overview}
                  <NextSteps
                    unanswered={figures.data?.totals.unanswered ?? 0}
                    onShowReviews={() => view.change({ list: 'reviews', rating: undefined })}
                    onShowQr={() => setOpen('qr')}
                  />
                </ScrollView>
              </View>
              <View className="flex-1">
                <View className="px-4 pb-3">{toolbar}</View>
                <ResultsList view={view} />
              </View>
            </View>
          ) : (
            <ResultsList
              view={view}
              header={
                <>
                  {/* With the keyboard up, only the top of the screen is left for what is found. */}
                  {view.search === undefined && overview}
                  {toolbar}
                </>
              }
            />
          )}
        </ListScreen>
      </View>
      <SelectSheet
        visible={open === 'period'}
        title={t('reviews.period.title')}
        choices={PERIODS.map(value => ({ value, label: t(`reviews.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
        onClose={close}
      />
      <Sheet padded visible={open === 'qr'} title={t('reviews.qr.title')} onClose={close}>
        {reviewLink ? <QrPanel link={reviewLink} /> : <ReviewLinkNotice onLeave={close} />}
      </Sheet>
      {open === 'add' && <AddReviewSheet onClose={close} />}
      {open === 'import' && <ImportReviewsSheet onClose={close} />}
    </View>
  );
}
