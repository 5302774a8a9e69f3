import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { CurrencyPicker } from '../../components/forms/CurrencyPicker';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Segments } from '../../components/forms/Segments';
import { Words } from '../../components/Words';
import { useAttempt } from '../../hooks/useAttempt';
import { useHistory, useStores } from '../../store/context';
import { usedCurrencies } from '../../store/history/selectors';
import { useFormStyles } from '../../styles/formStyles';
import type { Settings } from '../../types/records';

const SYSTEMS = ['metric', 'imperial'] as const;

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const { changeSettings } = useStores().history;
  const history = useHistory();
  const { failed, attempt } = useAttempt();
  const change = (wanted: Partial<Settings>) =>
    attempt(() => changeSettings(wanted));
  return (
    <>
      {failed && <Callout kind="failure">{t('common.saveFailed')}</Callout>}
      <CurrencyPicker
        frame={{ label: t('settings.defaultCurrency') }}
        value={history.settings.defaultCurrency}
        listUsed={() => usedCurrencies(history)}
        onChange={defaultCurrency => change({ defaultCurrency })}
      />
      <FieldFrame label={t('settings.units.title')}>
        <Segments
          label={t('settings.units.title')}
          options={SYSTEMS}
          chosen={history.settings.displayUnits}
          titleOf={system => t(`settings.units.${system}`)}
          onChoose={displayUnits => change({ displayUnits })}
        />
        <Words kind="small" colour="quiet" style={useFormStyles().below}>
          {t('settings.units.detail')}
        </Words>
      </FieldFrame>
    </>
  );
}
