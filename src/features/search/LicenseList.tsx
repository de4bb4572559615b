import type { LicenseSummary } from '@callsign-lookup/core';
import { View } from 'react-native';
import { SectionHeading } from '../../ui/SectionHeading';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LicenseRow } from './LicenseRow';

interface LicenseListProps {
  title: string;
  /** What a screen reader says when the list appears or changes. */
  announcement?: string | null;
  licenses: readonly LicenseSummary[];
  onSelect: (callsign: string) => void;
}

/** A short list inside a scrolling screen. It is not virtualized. */
export function LicenseList({ title, announcement = title, licenses, onSelect }: LicenseListProps) {
  useAnnouncement(announcement);
  return (
    <View>
      <SectionHeading title={title} />
      {licenses.map((license) => (
        <LicenseRow key={license.callsign} license={license} onSelect={onSelect} />
      ))}
    </View>
  );
}
