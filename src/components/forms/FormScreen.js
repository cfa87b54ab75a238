import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { ScreenContainer } from '../screen/ScreenContainer';
import { ScrollContent } from '../screen/ScrollContent';
import { DiscardSheet } from './DiscardSheet';
import { FormFooter } from './FormFooter';

/** A screen of fields with the submit button at the bottom. It asks before losing changes. */
export function FormScreen({ form, submitTitle, children, ...screenProps }) {
  const navigation = useNavigation();
  const discardSheet = useDisclosure();
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) =>
    discardSheet.openWith(data.action),
  );

  return (
    <ScreenContainer
      footer={<FormFooter form={form} title={submitTitle} />}
      {...screenProps}
    >
      <ScrollContent>{children}</ScrollContent>
      {discardSheet.isOpen && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(discardSheet.value)}
          onClose={discardSheet.close}
        />
      )}
    </ScreenContainer>
  );
}
