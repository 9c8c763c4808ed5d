import { StyleSheet } from 'react-native';

import { SPACING } from '../../utils/theme';
import { Button } from '../base/Button';
import { BottomBar } from './BottomBar';

/** The page's main action, fixed below its content. `primary` and `secondary` are Button props. */
export function PageFooter({ primary, secondary }) {
  return (
    <BottomBar style={styles.footer}>
      {secondary && <Button tone="text" {...secondary} />}
      <Button {...primary} style={styles.primary} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.group,
  },
  primary: { flexGrow: 1 },
});
