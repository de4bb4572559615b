import { LinkRow } from '../../ui/LinkRow';
import { useAppNavigation } from '../routes';

export function CallsignHistoryLink({ callsign }: { callsign: string }) {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      title="Callsign history"
      subtitle="Every holder, dates and applications"
      onPress={() => navigation.push('CallsignResearch', { callsign })}
    />
  );
}
