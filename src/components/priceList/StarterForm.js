import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMoney } from '../../hooks/useMoney';
import { createService } from '../../services/settingsWrites';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/plural';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { FormAmountField } from '../forms/FormAmountField';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ListCard } from '../ui/ListCard';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { createStarterSchema } from './serviceSchemas';
import { listMissingStarterServices } from './starterServices';

export function StarterForm({ title, services }) {
  const { currency, currencyDigits } = useMoney();
  // The ids are fixed at mount, so a retry after a partial failure creates no duplicates.
  const [drafts] = useState(() =>
    listMissingStarterServices(services).map((service) => ({ ...service, id: randomUUID() })),
  );
  const form = useForm({
    resolver: zodResolver(createStarterSchema(currencyDigits)),
    defaultValues: { prices: drafts.map(() => '') },
  });
  const { control } = form;
  const pricedCount = useWatch({ control, name: 'prices' }).filter((text) => text.trim()).length;
  const guard = useDiscardGuard(pricedCount > 0);

  const submitForm = useFormSubmit(form, async ({ prices }) => {
    const pricedServices = drafts
      .map((draft, index) => ({ ...draft, price: prices[index] }))
      .filter(({ price }) => price !== null);
    await Promise.all(pricedServices.map(createService));
    showToast(`${formatCount(pricedServices.length, 'service')} added`);
    guard.allowLeaving();
    router.dismissTo('/settings/price-list');
  });
  const action =
    pricedCount > 0
      ? { label: `Add ${formatCount(pricedCount, 'service')}` }
      : { label: 'Add services', disabled: true };

  return (
    <SettingsScreen title={title} control={control} action={{ ...action, onPress: submitForm }}>
      <Typography color="mutedText">
        Type your price per wheel. Leave blank what you don’t offer.
      </Typography>
      <ListCard>
        {drafts.map(({ name }, index) => (
          <Row key={name} gap="md" style={styles.row}>
            <Typography flex variant="bodyStrong">
              {name}
            </Typography>
            <FormAmountField
              flex
              hideLabel
              control={control}
              name={`prices.${index}`}
              label={`${name} price`}
              placeholder="Price"
              currency={currency}
            />
          </Row>
        ))}
      </ListCard>
      <DiscardChangesSheet guard={guard} />
    </SettingsScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
