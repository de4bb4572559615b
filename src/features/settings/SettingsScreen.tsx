import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { MyGridSetting } from '../location/MyGridSetting';
import { AdPrivacyCard } from './AdPrivacyCard';
import { DataCreditsCard } from './DataCreditsCard';
import { RemoveAdsCard } from './RemoveAdsCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen() {
  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <UnitsCard />
        <Card>
          <MyGridSetting />
        </Card>
        <RemoveAdsCard />
        <AdPrivacyCard />
        <DataCreditsCard />
      </ScrollContent>
    </TabScreen>
  );
}
