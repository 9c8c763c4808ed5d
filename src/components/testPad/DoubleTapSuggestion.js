import { useTranslation } from 'react-i18next';

import { MIN_SAMPLE_COUNT } from '../../utils/plans/timingSuggestion';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';

export function DoubleTapSuggestion({ suggestion, doubleTapMs, onApply }) {
  const { t } = useTranslation();
  const { sampleCount, suggestedMs } = suggestion;

  if (suggestedMs === null) {
    const message = t(sampleCount === 0 ? 'testPad.suggestion.startMessage' : 'testPad.suggestion.collectingMessage', {
      count: MIN_SAMPLE_COUNT - sampleCount,
    });
    return (
      <Banner
        tone="neutral"
        icon="gesture-double-tap"
        title={t('testPad.suggestion.collectingTitle')}
        message={message}
      />
    );
  }
  if (suggestedMs === doubleTapMs) {
    const message = t('testPad.suggestion.matchingMessage', { doubleTapMs });
    return (
      <Banner tone="success" icon="check-circle" title={t('testPad.suggestion.matchingTitle')} message={message} />
    );
  }

  const direction = suggestedMs < doubleTapMs ? 'shorter' : 'longer';
  return (
    <Banner
      icon={direction === 'shorter' ? 'flash' : 'timer-sand'}
      title={t(`testPad.suggestion.${direction}Title`)}
      message={t(`testPad.suggestion.${direction}Message`, { suggestedMs, doubleTapMs })}
      action={<Button isSmall label={t('testPad.suggestion.apply')} onPress={() => onApply(suggestedMs)} />}
    />
  );
}
