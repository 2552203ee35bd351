import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAccount } from '../../../hooks/useAccount';
import { drawQr, posterPage } from '../../../services/reviews/poster';
import { printPage } from '../../../services/reviews/printPage';
import { COLORS } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { copyText } from '../../common/Copy';
import { toastError } from '../../common/Toasts';

/** The review link as a code to scan, for a welcome folder or the office door. */
export function QrPanel({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const { name } = useAccount().business;
  const { size, path } = useMemo(() => drawQr(link), [link]);
  return (
    <View className="items-center gap-3">
      <View
        accessible
        role="img"
        aria-label={t('reviews.qr.title')}
        className="rounded-2xl border border-line p-1"
      >
        <Svg width={240} height={240} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={COLORS.ink} />
        </Svg>
      </View>
      <AppText variant="small" color="secondary" className="text-center">
        {t('reviews.qr.hint')}
      </AppText>
      <View className="w-full gap-2 pt-1">
        <Button
          icon="printer-outline"
          label={t('reviews.qr.print')}
          onPress={() => void printPage(posterPage(name, link)).catch(toastError)}
        />
        <Button
          variant="outline"
          icon="content-copy"
          label={t('reviews.qr.copy')}
          onPress={() => void copyText(link)}
        />
      </View>
    </View>
  );
}
