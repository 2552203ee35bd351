import { t as translate } from 'i18next';
import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { Rise } from './Rise';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  danger?: boolean;
}

let asked: (Question & { answer: (agreed: boolean) => void }) | null = null;
let hosts: string[] = [];
const listeners = new Set<() => void>();

function announce(): void {
  for (const listener of listeners) listener();
}

function listen(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks before something that is hard to take back. */
export function askToConfirm(question: Question): Promise<boolean> {
  asked?.answer(false);
  return new Promise(resolve => {
    asked = {
      ...question,
      answer: agreed => {
        asked = null;
        announce();
        resolve(agreed);
      },
    };
    announce();
  });
}

export const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: translate('common.discardTitle'),
    confirmLabel: translate('common.discard'),
    cancelLabel: translate('common.keepEditing'),
    danger: true,
  });

/** An iPhone shows a modal only from the topmost one, so each sheet has a host and the last asks. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const id = useId();
  useEffect(() => {
    hosts = [...hosts, id];
    announce();
    return () => {
      hosts = hosts.filter(host => host !== id);
      announce();
    };
  }, [id]);
  const question = useSyncExternalStore(listen, () => (hosts.at(-1) === id ? asked : null));
  if (!question) return null;

  const { title, message, danger, answer } = question;
  return (
    <Overlay label={title} centred onClose={() => answer(false)}>
      <Rise style={{ flexShrink: 1, width: '100%', maxWidth: 380 }}>
        <View className="shrink rounded-3xl bg-white" style={SHADOWS.floating}>
          <ScrollView contentContainerClassName="gap-2 p-6">
            <View className="items-center gap-2 pb-3">
              <IconDisc
                size={56}
                icon={question.icon ?? (danger ? 'alert-outline' : 'help')}
                tone={danger ? 'danger' : 'tint'}
              />
              <AppText variant="heading" level={2} className="pt-1 text-center">
                {title}
              </AppText>
              {message ? (
                <AppText color="secondary" className="text-center">
                  {message}
                </AppText>
              ) : null}
            </View>
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              variant="quiet"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </ScrollView>
        </View>
      </Rise>
    </Overlay>
  );
}
