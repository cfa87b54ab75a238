import { useDisclosure } from '../../hooks/useDisclosure';
import { OptionSheet } from '../sheets/OptionSheet';
import { Chip } from './Chip';

/** A chip that shows the chosen one of `options` and opens the others in a sheet. */
export function FilterChip({ title, options, value, onChange }) {
  const sheet = useDisclosure();
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        title={label}
        label={`${title}: ${label}`}
        hasMenu
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
