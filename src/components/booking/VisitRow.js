import { router } from 'expo-router';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { formatVisitStart } from './visitText';

export function VisitRow({ appointment }) {
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={formatVisitStart(appointment.start)}
        subtitle={`${appointment.serviceNames.join(', ')} · ${appointment.branchName}`}
        onPress={() => router.navigate(`/my/visits/${appointment.id}`)}
      />
    </ListCard>
  );
}
