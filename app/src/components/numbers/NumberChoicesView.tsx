import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { NumberChoices } from '@home-care-crm/core/lines/numberChoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearPracticeData, useConnectNumber } from '../../hooks/numbers/useBusinessNumber';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../common/Button';
import { RowCard, Section } from '../common/Card';
import { askToConfirm } from '../common/Confirm';
import { CopyBox } from '../common/Copy';
import { Row } from '../common/Row';
import { toast } from '../common/Toasts';

/** The real numbers that can be connected, and the way to leave practice behind. */
export function NumberChoicesView({ given, hasPracticeData }: NumberChoices): ReactElement {
  const { t } = useTranslation();
  const { user, business } = useAccount();
  const online = useOnline();
  const connect = useConnectNumber();
  const clear = useClearPracticeData();
  const others = given.filter(number => number !== business.businessNumber);

  const offerToClear = async (): Promise<void> => {
    const agreed = await askToConfirm({
      title: t('lines.clearTitle'),
      message: t('lines.clearMessage'),
      confirmLabel: t('lines.clear'),
      cancelLabel: t('lines.keep'),
      danger: true,
    });
    if (agreed) clear.mutate(undefined, { onSuccess: () => toast(t('lines.cleared')) });
  };
  const askToConnect = async (number: string): Promise<void> => {
    const agreed = await askToConfirm({
      title: t('lines.connectTitle', { number: formatPhone(number, business.country) }),
      message: t('lines.connectMessage'),
      confirmLabel: t('lines.connect'),
      icon: 'phone-check-outline',
    });
    if (!agreed) return;
    const leavesPractice = business.line === 'practice' && hasPracticeData;
    connect.mutate({ number }, { onSuccess: () => leavesPractice && void offerToClear() });
  };

  return (
    <>
      {given.length === 0 && (
        <Section title={t('lines.getReal')} hint={t('lines.getRealHint')}>
          <CopyBox
            text={`home-care-crm number add NUMBER --for ${user.email}`}
            label={t('lines.copyCommand')}
          />
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t('lines.given')}>
          <RowCard>
            {others.map(number => (
              <Row
                key={number}
                icon="phone-outline"
                label={formatPhone(number, business.country)}
                trailing={
                  <Button
                    variant="tint"
                    size="small"
                    label={t('lines.connect')}
                    disabled={!online || connect.isPending}
                    onPress={() => void askToConnect(number)}
                  />
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
      {hasPracticeData && (
        <RowCard>
          <Row
            icon="broom"
            tone="danger"
            label={t('lines.clear')}
            disabled={!online || clear.isPending}
            trailing={null}
            onPress={() => void offerToClear()}
          />
        </RowCard>
      )}
    </>
  );
}
