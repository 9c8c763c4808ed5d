import { Page } from './Page';
import { PageContent } from './PageContent';
import { TabTitle } from './TabTitle';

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
