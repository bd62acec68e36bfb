import { useOrderPermissions } from '../../../hooks/useOrderPermissions';
import { createIntakeTicket } from '../../documents/intakeTicket';
import { createWheelLabels } from '../../documents/labels';
import { createReceipt } from '../../documents/receipt';
import { formatCount } from '../../../utils/plural';
import { DocumentRow } from '../../documents/DocumentRow';
import { Banner } from '../../ui/Banner';
import { DividedList } from '../../ui/DividedList';
import { Sheet } from '../../ui/Sheet';

export function DocumentsSheet({ order, onClose }) {
  const { canViewClientBalance } = useOrderPermissions(order);

  return (
    <Sheet visible title="Print or share" onClose={onClose}>
      {order.number === null ? (
        <Banner
          tone="info"
          title="No order number yet"
          message="The QR code will work on other phones once the order is sent."
        />
      ) : null}
      <DividedList>
        <DocumentRow
          title="Intake ticket"
          subtitle="For the client to sign"
          record={order}
          createDocument={createIntakeTicket}
        />
        <DocumentRow
          title="Wheel labels"
          subtitle={`${formatCount(order.wheelCount, 'label')} to cut out`}
          record={order}
          createDocument={createWheelLabels}
        />
        {canViewClientBalance ? (
          <DocumentRow
            title="Receipt"
            subtitle="Payments and balance"
            record={order}
            createDocument={createReceipt}
          />
        ) : null}
      </DividedList>
    </Sheet>
  );
}
