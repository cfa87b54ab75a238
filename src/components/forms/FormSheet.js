import { useDisclosure } from '../../hooks/useDisclosure';
import { BottomSheet } from '../sheets/BottomSheet';
import { DiscardSheet } from './DiscardSheet';
import { FormFooter } from './FormFooter';

/** A short form in a sheet. It asks before losing changes. `actions` follow the submit button. */
export function FormSheet({
  form,
  submitTitle,
  submitVariant,
  requiresConnection,
  actions,
  onClose,
  ...sheetProps
}) {
  const discardSheet = useDisclosure();
  return (
    <>
      <BottomSheet
        footer={
          <>
            <FormFooter
              form={form}
              title={submitTitle}
              variant={submitVariant}
              requiresConnection={requiresConnection}
            />
            {actions}
          </>
        }
        onClose={form.isDirty ? discardSheet.open : onClose}
        {...sheetProps}
      />
      {discardSheet.isOpen && (
        <DiscardSheet onDiscard={onClose} onClose={discardSheet.close} />
      )}
    </>
  );
}
