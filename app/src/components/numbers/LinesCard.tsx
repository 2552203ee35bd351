import { LINE_STATES, type LineKind, type LineState } from '@home-care-crm/core/lines/lineState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineStates } from '../../hooks/numbers/useLineStates';
import { useAccount } from '../../hooks/useAccount';
import { say } from '../../i18n/language';
import { RowCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';

function LineRow({ kind, state }: { kind: LineKind; state: LineState }): ReactElement {
  const { t } = useTranslation();
  const { line } = useAccount().business;
  const viaConnector = kind === 'text' && line === 'connector';
  return (
    <Row
      icon={kind === 'text' ? 'message-text-outline' : 'phone-outline'}
      label={t(`lines.${kind}`)}
      hint={viaConnector ? t('lines.viaConnector') : say(LINE_STATES[state])}
      trailing={
        state === 'up' ? (
          <Pill tone="success" icon="check" label={t('lines.up')} />
        ) : (
          <Pill tone="warning" icon="alert-outline" label={t('lines.down')} />
        )
      }
    />
  );
}

/** Whether a real number's two lines are up, and if not, why. */
export function LinesCard(): ReactElement {
  return (
    <QueryView query={useLineStates()}>
      {({ text, voice }) => (
        <RowCard>
          {text && <LineRow kind="text" state={text} />}
          {voice && <LineRow kind="voice" state={voice} />}
        </RowCard>
      )}
    </QueryView>
  );
}
