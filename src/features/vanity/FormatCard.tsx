import { listEligibleClasses, type CallsignBlock, type OperatorClass } from '@callsign-lookup/core';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { spellFormat } from './vanityMessages';

function describeLowestClass(operClass: OperatorClass): string {
  if (operClass === 'Novice') return 'Any class';
  return operClass === 'Extra' ? 'Extra only' : `${operClass} or higher`;
}

export function FormatCard({ format, group, requiredAddress }: CallsignBlock) {
  return (
    <Card title="Format">
      <AppText variant="heading" aria-label={`Group ${group}, ${spellFormat(format)}`}>
        {`Group ${group}, ${format}`}
      </AppText>
      <DetailRow label="License class" value={describeLowestClass(listEligibleClasses(group)[0]!)} />
      <DetailRow
        label="Mailing address"
        value={requiredAddress === null ? 'Anywhere in the US' : `Must be in ${requiredAddress}`}
      />
    </Card>
  );
}
