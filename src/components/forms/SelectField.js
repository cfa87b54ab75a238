import { useDisclosure } from '../../hooks/useDisclosure';
import { useField } from '../../hooks/useField';
import { CreateCard } from '../content/CreateCard';
import { OptionSheet } from '../sheets/OptionSheet';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';

/** Chooses one of `options` in a sheet. With `onCreate`, the sheet also offers a new record. */
export function SelectField({
  form,
  name,
  label,
  hint,
  options,
  flex,
  isOptional,
  createTitle,
  onCreate,
}) {
  const { field, errorMessage } = useField({ form, name, isOptional });
  const sheet = useDisclosure();

  function startCreating() {
    sheet.close();
    onCreate();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      flex={flex}
    >
      <FieldButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        isInvalid={Boolean(errorMessage)}
        onPress={onCreate && options.length === 0 ? startCreating : sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          footer={
            onCreate && (
              <CreateCard title={createTitle} onPress={startCreating} />
            )
          }
          onSelect={field.onChange}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
