import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../components';
import { useAppStore } from '../../hooks';
import { LANGUAGE_OPTIONS } from '../../i18n';

/** Switches to the other language before anyone has signed in. */
export const LanguageLink = observer(function LanguageLink() {
  const { preferences } = useAppStore();
  const option = LANGUAGE_OPTIONS.find(
    ({ value }) => value !== preferences.language,
  );
  return (
    <View style={styles.link}>
      <LinkButton
        title={option.label}
        color="muted"
        onPress={() => preferences.chooseLanguage(option.value)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  link: { paddingRight: 10 },
});
