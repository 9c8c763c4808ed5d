import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../utils/hooks/windowSize';
import { SPACING } from '../../utils/theme';
import { Button } from '../base/Button';
import { Page } from './Page';
import { PageFooter } from './PageFooter';
import { TopBar } from './TopBar';

/** A page that is used with the keyboard open. In a short window, `searchField` and `confirmButton` join the top bar. */
export function InputPage({ title, searchField, confirmButton, onBack, children }) {
  const isShortWindow = useIsShortWindow();

  return (
    <Page>
      <TopBar title={title} onBack={onBack}>
        {isShortWindow && searchField && <View style={styles.inlineSearch}>{searchField}</View>}
        {isShortWindow && confirmButton && <Button isSmall {...confirmButton} />}
      </TopBar>
      {!isShortWindow && searchField && <View style={styles.search}>{searchField}</View>}
      {children}
      {!isShortWindow && confirmButton && <PageFooter primary={confirmButton} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingTop: 4, paddingBottom: SPACING.group },
  inlineSearch: { flex: 1.4, paddingVertical: 6 },
});
