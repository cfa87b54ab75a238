import { observer } from 'mobx-react-lite';

import { ListCard } from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { SaleLineRow } from '../sales/SaleLineRow';
import { EditLineSheet } from './EditLineSheet';

/** The cart's lines. A tap on one edits or removes it. */
export const CartLines = observer(function CartLines({ onEmptied }) {
  const { cart } = useAppStore();
  const lineSheet = useDisclosure();

  function removeLine() {
    lineSheet.close();
    cart.removeLine(lineSheet.value.id);
    if (cart.isEmpty) {
      onEmptied();
    }
  }

  return (
    <>
      <ListCard>
        {cart.lines.map(line => (
          <SaleLineRow
            key={line.id}
            line={line}
            onPress={() => lineSheet.openWith(line)}
          />
        ))}
      </ListCard>
      {lineSheet.isOpen && (
        <EditLineSheet
          line={lineSheet.value}
          onRemove={removeLine}
          onClose={lineSheet.close}
        />
      )}
    </>
  );
});
