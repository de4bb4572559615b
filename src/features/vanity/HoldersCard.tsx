import { formatQuantity, type LicenseDetail } from '@callsign-lookup/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { HolderEntry } from './HolderEntry';

export function HoldersCard({ licenses }: { licenses: readonly LicenseDetail[] }) {
  const licenseCount = (
    <AppText variant="monoSmall" tone="muted">
      {formatQuantity(licenses.length, 'license')}
    </AppText>
  );
  return (
    <Card title="Who has held it" accessory={licenses.length > 0 && licenseCount}>
      {licenses.length === 0 && (
        <AppText tone="secondary">No holder in the FCC’s database. Very old licenses are not in it.</AppText>
      )}
      {licenses.map((license, index) => (
        <Fragment key={license.id}>
          {index > 0 && <View style={layout.bottomBorder} />}
          <HolderEntry license={license} />
        </Fragment>
      ))}
    </Card>
  );
}
