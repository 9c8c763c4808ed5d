import { StyleSheet } from 'react-native';

import { Text } from '../base/Text';
import { Page } from './Page';
import { PageContent } from './PageContent';

export function TabTitle({ children }) {
  return (
    <Text variant="pageTitle" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
      {children}
    </Text>
  );
}

export function TabPage({ title, children }) {
  return (
    <Page isAboveTabBar>
      <PageContent>
        <TabTitle>{title}</TabTitle>
        {children}
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4 },
});
