import { listEligibleClasses, OPERATOR_CLASSES, type CallsignBlock } from '@callsign-lookup/core';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';

export function FormatCard({ format, group, requiredAddress }: CallsignBlock) {
  const eligibleClasses = listEligibleClasses(group);
  return (
    <Card title="Format">
      <DetailRow
        label="Group"
        value={`Group ${group}, ${format}`}
        accessibleValue={`${group}, ${format.replace('×', ' by ')}`}
      />
      <DetailRow
        label="License class"
        value={eligibleClasses.length === OPERATOR_CLASSES.length ? 'Any class' : eligibleClasses.join(', ')}
      />
      <DetailRow
        label="Mailing address"
        value={requiredAddress === null ? 'Anywhere in the US' : `Must be in ${requiredAddress}`}
      />
    </Card>
  );
}
