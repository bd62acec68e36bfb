import { router } from 'expo-router';

import { useCurrentBranch } from '../../hooks/useCurrentBranch';
import { formatCount } from '../../utils/plural';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';

function listSteps({ hasServices, hasTeam }, branch) {
  return [
    {
      title: 'Add a branch',
      subtitle: `${branch.name} · ${formatCount(branch.workstations, 'workstation')}`,
      isDone: true,
    },
    {
      title: 'Set your prices',
      subtitle: 'Start from common wheel services',
      isDone: hasServices,
      href: '/settings/price-list',
    },
    {
      title: 'Invite your team',
      subtitle: 'Managers and technicians',
      isDone: hasTeam,
      href: '/settings/invite',
    },
  ];
}

export function SetupSection({ setup }) {
  const { branch } = useCurrentBranch();
  if (!setup || !branch) return null;

  const steps = listSteps(setup, branch);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Column gap="md">
      <SectionHeader
        title="Set up your workshop"
        right={
          <Typography variant="captionStrong" color="accent">
            {doneCount} of {steps.length}
          </Typography>
        }
      />
      <ListCard>
        {steps.map(({ title, subtitle, isDone, href }) => (
          <ListRow
            key={title}
            accessible
            accessibilityLabel={isDone ? `${title}, done` : title}
            title={title}
            subtitle={subtitle}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isDone ? 'success' : 'mutedText'}
              />
            }
            onPress={isDone ? undefined : () => router.navigate(href)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
