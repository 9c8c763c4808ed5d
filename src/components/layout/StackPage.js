import { Page } from './Page';
import { PageContent } from './PageContent';
import { TopBar } from './TopBar';

export function StackPage({ title, footer, onBack, children }) {
  return (
    <Page>
      <TopBar title={title} onBack={onBack} />
      <PageContent>{children}</PageContent>
      {footer}
    </Page>
  );
}
