import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '../base/Icon';
import { Row } from '../rows/Row';
import { RowText } from '../rows/RowText';
import { AppIcon } from './AppIcon';

/** A row with an app's icon. `children` go below its label. */
export function AppRow({ app, description, trailingIcon, isBusy, children, ...rowProps }) {
  const highlightColor = rowProps.isHighlighted ? 'onPrimaryContainer' : undefined;
  return (
    <Row {...rowProps}>
      <AppIcon iconUri={app.iconUri} />
      <RowText
        title={app.label || app.packageName}
        titleColor={highlightColor}
        titleLineCount={app.isMissing ? 1 : 2}
        description={description}
        descriptionColor={highlightColor}
      >
        {children}
      </RowText>
      {isBusy && <ActivityIndicator size={24} />}
      {!isBusy && trailingIcon && <Icon name={trailingIcon} color={highlightColor} />}
    </Row>
  );
}
