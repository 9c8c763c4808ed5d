import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../utils/hooks/windowSize';
import { SPACING } from '../../utils/theme';
import { Button } from '../base/Button';
import { Page } from '../layout/Page';
import { PageFooter } from '../layout/PageFooter';
import { TopBar } from '../layout/TopBar';

/** Places `searchField` and `confirmButton` (Button props) in the top bar of a short window, to fit a keyboard too. */
export function ChooserFrame({ title, searchField, confirmButton, onBack, children }) {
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
