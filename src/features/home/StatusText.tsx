import { AppText } from '../../ui/AppText';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** A one-line status that screen readers announce. */
export function StatusText({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <AppText variant="small" tone="secondary">
      {text}
    </AppText>
  );
}
