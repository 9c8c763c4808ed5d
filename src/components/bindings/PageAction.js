import { StyleSheet } from 'react-native';

import { Button } from '../base/Button';

/** A text button below a page's rows, such as Reset or Remove. */
export function PageAction({ isDestructive, ...buttonProps }) {
  return <Button tone={isDestructive ? 'errorText' : 'text'} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
