import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesWords } from '../../utils/matchesWords';
import { AppText } from './AppText';
import { fieldBox, FieldFrame, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Row';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

const SEARCH_FROM = 12;
const MOST_SHOWN = 60;

export interface Choice<Value> extends Pick<
  RowProps,
  'label' | 'hint' | 'icon' | 'tone' | 'leading' | 'disabled'
> {
  value: Value;
}

interface Choosing<Value> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Chooses one of several, and closes. A long list gets a search field. */
export function SelectSheet<Value>({
  choices,
  value,
  onChange,
  ...sheet
}: Choosing<Value> & Pick<SheetProps, 'visible' | 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = sheet.visible
    ? choices.filter(({ label, hint = '' }) => matchesWords(`${label} ${hint}`, typed))
    : [];
  const close = (): void => {
    setTyped('');
    sheet.onClose();
  };
  const search = (
    <SearchField placeholder={t('common.search')} value={typed} onChangeText={setTyped} />
  );

  return (
    <Sheet {...sheet} onClose={close} header={choices.length >= SEARCH_FROM && search}>
      <View role="radiogroup" aria-label={sheet.title}>
        {found.slice(0, MOST_SHOWN).map(({ value: own, ...row }) => (
          <Row
            key={String(own)}
            {...row}
            role="radio"
            aria-checked={own === value}
            trailing={own === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              close();
              onChange(own);
            }}
          />
        ))}
      </View>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <AppText variant="small" color="secondary" className="p-4 text-center">
          {t(found.length === 0 ? 'common.noResults' : 'common.searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
}

interface FieldButtonProps extends FieldWords {
  text: string | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({ text, icon, onPress, ...words }: FieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const shown = text ?? t('common.choose');
  return (
    <FieldFrame {...words}>
      <Touchable
        feel="card"
        aria-label={`${words.label}: ${shown}`}
        className={`${fieldBox(words)} pr-4`}
        onPress={onPress}
      >
        {icon && <Icon name={icon} />}
        <AppText color={text ? 'ink' : 'secondary'} numberOfLines={1} className="flex-1">
          {shown}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

export function SelectField<Value>({
  choices,
  value,
  onChange,
  ...field
}: Choosing<Value> & FieldWords & { icon?: IconName }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        text={choices.find(choice => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        visible={open}
        title={field.label}
        choices={choices}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
