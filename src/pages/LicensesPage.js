import { useTranslation } from 'react-i18next';

import { Note } from '../components/base/Note';
import { StackPage } from '../components/layout/StackPage';
import { ExpandableRow } from '../components/rows/ExpandableRow';
import { InfoRow } from '../components/rows/InfoRow';
import { RowGroup } from '../components/rows/RowGroup';
import { LICENSES } from '../utils/text/licenses';
import LICENSE_PARAGRAPHS from '../utils/text/licenseTexts.json';

export function LicensesPage({ navigation }) {
  const { t } = useTranslation();
  return (
    <StackPage title={t('about.licenses')} onBack={navigation.goBack}>
      <Note icon="heart-outline">{t('about.licensesExplanation')}</Note>
      {Object.entries(LICENSES).map(([licenseName, projects]) => (
        <RowGroup key={licenseName} title={licenseName}>
          <ExpandableRow title={t('about.licenseText')} text={LICENSE_PARAGRAPHS[licenseName].join('\n\n')} />
          {projects.map(({ name, holder }) => (
            <InfoRow key={name} title={name} description={holder} />
          ))}
        </RowGroup>
      ))}
    </StackPage>
  );
}
