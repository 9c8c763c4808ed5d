import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../utils/theme';
import { SwitchIndicator } from '../base/SwitchIndicator';
import { Touchable } from '../base/Touchable';
import { Hero, HeroMessage } from '../layout/Hero';

export function MasterSwitch({ isOn, remappedButtonIds, buttonCount, onChange }) {
  const { t } = useTranslation();
  const remappedCount = remappedButtonIds.length;
  const countMessage =
    remappedCount === 0
      ? t('master.noneRemapped')
      : t('master.remappedCount', { count: remappedCount, total: buttonCount });

  return (
    <Hero buttonIds={isOn ? remappedButtonIds : []} phoneHeight={128}>
      <View style={styles.content}>
        <HeroMessage
          title={t(isOn ? 'master.on' : 'master.off')}
          message={isOn ? countMessage : t('master.offMessage')}
        />
        <Touchable
          role="switch"
          aria-label={t('master.label')}
          aria-checked={isOn}
          style={styles.switch}
          onPress={() => onChange(!isOn)}
        >
          <SwitchIndicator isOn={isOn} backgroundName="hero" />
        </Touchable>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 8 },
  switch: {
    alignSelf: 'flex-start',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    paddingHorizontal: 8,
    marginLeft: -8,
    marginBottom: -8,
  },
});
