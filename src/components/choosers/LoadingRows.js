import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Tile } from '../base/Tile';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { APP_ICON_SIZE } from './AppIcon';

const LABEL_WIDTHS = ['46%', '62%', '34%', '54%', '40%', '58%'];

export function LoadingRows() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {LABEL_WIDTHS.map((width) => (
          <Row key={width}>
            <Tile tone="neutral" size={APP_ICON_SIZE} />
            <View style={[styles.label, { width, backgroundColor: colors.surfaceVariant }]} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { height: 14, borderRadius: 7 },
});
