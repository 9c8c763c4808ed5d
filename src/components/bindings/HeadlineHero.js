import { StyleSheet } from 'react-native';

import { Button } from '../base/Button';
import { Hero, HeroMessage } from '../layout/Hero';

/** A Hero that shows `headline`: { icon, title, message, fix }, where the optional `fix` is { fixLabel, applyFix }. */
export function HeadlineHero({ headline, ...heroProps }) {
  const { fix, ...messageProps } = headline;
  return (
    <Hero {...heroProps}>
      <HeroMessage {...messageProps} />
      {fix && <Button isSmall tone="highlight" label={fix.fixLabel} style={styles.fix} onPress={fix.applyFix} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  fix: { alignSelf: 'flex-start', marginTop: 14 },
});
