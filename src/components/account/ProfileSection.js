import { router } from 'expo-router';
import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignInMethods } from '../../hooks/useSignInMethods';
import { formatPhone } from '../../utils/phone';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { NameForm } from './NameForm';

/** `user` is null for an account without a workshop. */
export function ProfileSection({ account, user }) {
  const isOnline = useIsOnline();
  const methodsQuery = useSignInMethods();
  const missingMethod = methodsQuery.data?.methods.find((method) => !account[method]);

  return (
    <Column gap="lg">
      {user ? (
        <Column align="center">
          <InitialsAvatar name={user.name} size={80} />
        </Column>
      ) : null}
      <ListCard>
        {user ? <NameRow name={user.name} disabled={!isOnline} /> : null}
        {account.phone ? (
          <ContactRow icon="call-outline" title="Phone" subtitle={formatPhone(account.phone)} />
        ) : null}
        {account.email ? (
          <ContactRow icon="mail-outline" title="E-mail" subtitle={account.email} />
        ) : null}
        {missingMethod ? (
          <ListRow
            icon="add"
            title={missingMethod === 'phone' ? 'Add a phone number' : 'Add an e-mail address'}
            subtitle="A second way to sign in"
            disabled={!isOnline}
            onPress={() => router.navigate(`/account/contact?method=${missingMethod}`)}
          />
        ) : null}
      </ListCard>
    </Column>
  );
}

function ContactRow(rowProps) {
  const verifiedIcon = (
    <Column accessible accessibilityRole="image" accessibilityLabel="Verified">
      <Icon name="shield-checkmark" size={18} color="success" />
    </Column>
  );
  return <ListRow trailing={verifiedIcon} {...rowProps} />;
}

function NameRow({ name, disabled }) {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ListRow
        icon="person-outline"
        title="Name"
        subtitle={name}
        disabled={disabled}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        onClose={closeSheet}
        title="Change name"
        subtitle="This is how people in this workshop see you."
      >
        <NameForm name={name} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
