import { useTranslation } from 'react-i18next';

import { setButtonFields, setSettings } from '../../utils/configuration/configUpdates';
import { suggestDebounce, suggestDoubleTapWindow, suggestLongPressTime } from '../../utils/plans/timingSuggestion';
import { getButtonName } from '../../utils/text/bindingTexts';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';
import { DoubleTapSuggestion } from './DoubleTapSuggestion';

/** A setting that one tap applies. The offer then disappears, so a toast confirms it. */
function SettingOffer({ offerId, icon, values, update, onApply }) {
  const { t } = useTranslation();
  const applyOffer = () => onApply(update, t(`testPad.offers.${offerId}.saved`, values));

  return (
    <Banner
      icon={icon}
      title={t(`testPad.offers.${offerId}.title`, values)}
      message={t(`testPad.offers.${offerId}.message`, values)}
      action={<Button isSmall label={t(`testPad.offers.${offerId}.apply`)} onPress={applyOffer} />}
    />
  );
}

/** `onApply` receives an update of the configuration, and for some offers a message that confirms it. */
export function TestPadSuggestions({ config: { settings, buttons }, presses, onApply }) {
  const { t } = useTranslation();

  const debounceSuggestion = suggestDebounce(presses, buttons);
  const longPressMs = suggestLongPressTime(presses, settings.longPressMs);

  return (
    <>
      {debounceSuggestion && (
        <SettingOffer
          offerId="filter"
          icon="waveform"
          values={{
            button: getButtonName(t, buttons[debounceSuggestion.buttonId]),
            value: debounceSuggestion.debounceMs,
          }}
          update={(config) =>
            setButtonFields(config, debounceSuggestion.buttonId, { debounceMs: debounceSuggestion.debounceMs })
          }
          onApply={onApply}
        />
      )}
      {longPressMs !== null && (
        <SettingOffer
          offerId="longPress"
          icon="gesture-tap-hold"
          values={{ value: longPressMs }}
          update={(config) => setSettings(config, { longPressMs })}
          onApply={onApply}
        />
      )}
      <DoubleTapSuggestion
        suggestion={suggestDoubleTapWindow(presses, buttons)}
        doubleTapMs={settings.doubleTapMs}
        onApply={(doubleTapMs) => onApply((config) => setSettings(config, { doubleTapMs }))}
      />
    </>
  );
}
