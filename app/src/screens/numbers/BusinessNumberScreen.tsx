import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/common/DetailScreen';
import { QueryView } from '../../components/common/QueryView';
import { CurrentNumberCard } from '../../components/numbers/CurrentNumberCard';
import { LinesCard } from '../../components/numbers/LinesCard';
import { NumberChoicesView } from '../../components/numbers/NumberChoicesView';
import { useNumberChoices } from '../../hooks/numbers/useBusinessNumber';
import { useAccount } from '../../hooks/useAccount';

export function BusinessNumberScreen(): ReactElement {
  const { t } = useTranslation();
  const { line } = useAccount().business;
  const choices = useNumberChoices();
  return (
    <DetailScreen title={t('lines.title')}>
      <CurrentNumberCard />
      {line && line !== 'practice' && <LinesCard />}
      <QueryView query={choices}>{data => <NumberChoicesView {...data} />}</QueryView>
    </DetailScreen>
  );
}
