import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../base/Button';
import { Hero, HeroMessage } from '../layout/Hero';

export function UndetectableHero({ onCheckAgain }) {
  const { t } = useTranslation();
  return (
    <Hero buttonIds={[]}>
      <HeroMessage title={t('buttonCard.undetectable')} message={t('buttonDetail.undetectableMessage')} />
      <Button isSmall tone="highlight" label={t('keyDetection.retry')} style={styles.button} onPress={onCheckAgain} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 14 },
});
