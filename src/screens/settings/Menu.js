import { useNavigation } from '@react-navigation/native';

import { AppText, Column, ListCard, ListRow } from '../../components';

export function MenuSection({ title, children }) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="caption" color="muted">
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

export function MenuLink({ route, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      onPress={() => navigation.navigate(route)}
      {...rowProps}
    />
  );
}
