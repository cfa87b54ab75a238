import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { LinkButton } from '../controls/LinkButton';

export function SectionHeader({ title, actionTitle, onAction }) {
  return (
    <Row>
      <AppText role="heading" variant="bodyStrong" style={layout.fill}>
        {title}
      </AppText>
      {onAction && (
        <View style={styles.action}>
          <LinkButton title={actionTitle} onPress={onAction} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link keeps its touch target without making the header taller.
  action: { marginVertical: -spacing.md },
});
