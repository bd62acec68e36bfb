import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  ACCESS_ROLE_OPTIONS,
  GRANTABLE_SECTIONS,
  ROLE_SCOPE_DESCRIPTIONS,
} from '../../constants/sectionAccess';
import { updateCompany } from '../../services/settingsWrites';
import { FieldMessage } from '../ui/FieldMessage';
import { ListCard } from '../ui/ListCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { SettingsForm } from './SettingsForm';

export function SectionAccessForm({ company }) {
  const [role, setRole] = useState('manager');
  const { manager, technician, client } = company.sectionAccess;
  const form = useForm({ defaultValues: { manager, technician, client } });

  return (
    <SettingsForm
      title="Section access"
      form={form}
      submitLabel="Save access"
      successMessage="Access saved"
      onSubmit={(sectionAccess) => updateCompany({ sectionAccess })}
    >
      <SegmentedControl options={ACCESS_ROLE_OPTIONS} value={role} onChange={setRole} />
      <FieldMessage hint={`${ROLE_SCOPE_DESCRIPTIONS[role]} Owners have every section.`} />
      <RoleSections key={role} control={form.control} role={role} />
    </SettingsForm>
  );
}

function RoleSections({ control, role }) {
  const { field } = useController({ control, name: role });
  const roleSections = GRANTABLE_SECTIONS.filter(({ descriptions }) => descriptions[role]);

  // The server's order is kept, so toggling a section twice leaves the form unchanged.
  function setSectionGranted(changedSection, isGranted) {
    const sections = GRANTABLE_SECTIONS.map(({ section }) => section);
    field.onChange(
      sections.filter((section) =>
        section === changedSection ? isGranted : field.value.includes(section),
      ),
    );
  }

  return (
    <ListCard>
      {roleSections.map(({ section, title, icon, descriptions }) => (
        <SwitchRow
          key={section}
          title={title}
          subtitle={descriptions[role]}
          icon={icon}
          value={field.value.includes(section)}
          onChange={(isGranted) => setSectionGranted(section, isGranted)}
        />
      ))}
    </ListCard>
  );
}
