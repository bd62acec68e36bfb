import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';
import { Typography } from '../ui/Typography';
import { EntryCard } from './EntryCard';

export function EntrySection({ title, caption, entries, onDiscard, ...headerProps }) {
  if (entries.length === 0) return null;

  return (
    <Column gap="sm">
      <Column gap="xxs">
        <SectionHeader title={`${title} · ${entries.length}`} {...headerProps} />
        <Typography variant="caption" color="mutedText">
          {caption}
        </Typography>
      </Column>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} onDiscard={() => onDiscard(entry)} />
      ))}
    </Column>
  );
}
