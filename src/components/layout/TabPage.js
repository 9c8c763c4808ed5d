import { StyleSheet } from 'react-native';

import { Text } from '../base/Text';
import { Page } from './Page';
import { PageContent } from './PageContent';

export function TabPage({ title, children }) {
  return (
    <Page isAboveTabBar>
      <PageContent>
        <Text variant="pageTitle" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {children}
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4 },
});
