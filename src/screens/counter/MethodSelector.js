import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Row, Surface } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { SALE_METHODS } from '../sales/saleMethods';

export function MethodSelector({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('sales.method')} align="stretch">
      {Object.entries(SALE_METHODS).map(([method, { icon }]) => {
        const isSelected = method === value;
        return (
          <Card
            key={method}
            role="radio"
            aria-checked={isSelected}
            color={isSelected ? 'blueTint' : 'card'}
            borderColor={isSelected ? 'primary' : 'card'}
            gap="xs"
            onPress={() => onChange(method)}
            style={styles.option}
          >
            <Surface
              color={isSelected ? 'primary' : 'blueTint'}
              style={styles.icon}
            >
              <Icon
                icon={icon}
                color={isSelected ? 'onFill' : 'blue'}
                variant="Bold"
              />
            </Surface>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'blue' : 'text'}
              align="center"
            >
              {t(`sales.methods.${method}`)}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
  },
  icon: { padding: 9, borderRadius: radii.pill },
});
