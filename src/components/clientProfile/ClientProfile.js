import { useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { refetchClientProfile } from '../../services/clients/clientCache';
import { openStatement } from '../money/moneyNavigation';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ClientStorageSection } from '../storage/ClientStorageSection';
import { PendingFiguresNotice } from '../sync/PendingFiguresNotice';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BalanceSection } from './BalanceSection';
import { ClientActionTiles } from './ClientActionTiles';
import { ContactSection } from './ContactSection';
import { EditClientSheet } from './EditClientSheet';
import { InviteSheet } from './InviteSheet';
import { LoyaltySection } from './LoyaltySection';
import { OrdersSection } from './OrdersSection';
import { VehiclesSection } from './VehiclesSection';

export function ClientProfile({ client }) {
  const { isManager, hasSection } = useAccess();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  // The server sends null for the figures that this user may not see.
  const canViewBalance = client.balance !== null;
  const canViewLoyalty = hasSection('loyalty') && client.loyaltyPoints !== null;
  const statementButton =
    isManager && hasSection('money') ? (
      <ActionButton compact label="Statement" onPress={() => openStatement(client.id)} />
    ) : null;
  const editButton = (
    <IconButton icon="create-outline" label="Edit client" onPress={() => setActiveSheet('edit')} />
  );

  return (
    <Screen
      header={<ScreenHeader title="Client" right={isManager ? editButton : null} />}
      onRefresh={refetchClientProfile}
    >
      <ConnectionBanner />
      <ContactSection client={client} />
      <ClientActionTiles client={client} onInvite={() => setActiveSheet('invite')} />
      {canViewBalance || canViewLoyalty ? <PendingFiguresNotice clientId={client.id} /> : null}
      {canViewBalance ? <BalanceSection balance={client.balance} action={statementButton} /> : null}
      <VehiclesSection client={client} />
      {hasSection('orders') ? <OrdersSection client={client} /> : null}
      {isManager && hasSection('storage') ? <ClientStorageSection client={client} /> : null}
      {canViewLoyalty ? <LoyaltySection client={client} /> : null}
      <EditClientSheet visible={activeSheet === 'edit'} onClose={closeSheet} client={client} />
      <InviteSheet visible={activeSheet === 'invite'} onClose={closeSheet} client={client} />
    </Screen>
  );
}
