import { useDeviceStore, useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useAds } from '../ads/AdsProvider';
import { DefinitionListLink } from './DefinitionList';
import { PRIVACY_POLICY } from './privacyPolicy';

const CONSENT_OPTIONS = [
  { value: 'denied', label: 'Decline' },
  { value: 'granted', label: 'Allow' },
] as const;

const CONSENT_DESCRIPTIONS = {
  denied: 'Ads are not personalized unless you allow it.',
  granted: 'Ads may be based on your interests. Choose Decline to withdraw your consent at once.',
};

export function AdPrivacyCard() {
  const { settings } = useDeviceStore();
  const consent = useSetting('adConsent') === 'granted' ? 'granted' : 'denied';
  const { entitlement, consentForm } = useAds();
  const isAdFree = entitlement.status === 'owned';

  return (
    <Card title="Ad privacy">
      {(!isAdFree || consent === 'granted') && (
        <>
          <AppText>Personalized ads</AppText>
          <SegmentedControl<typeof consent>
            label="Personalized ads"
            options={CONSENT_OPTIONS}
            value={consent}
            onChange={(adConsent) => settings.update({ adConsent })}
          />
        </>
      )}
      <AppText variant="small" tone="secondary">
        {isAdFree ? 'The app no longer contacts the ad network.' : CONSENT_DESCRIPTIONS[consent]}
      </AppText>
      {consentForm && (
        <LinkRow
          title="Ad partner choices"
          subtitle="Review the consent form for your region"
          disabled={consentForm.isPending}
          onPress={() => consentForm.mutate()}
        />
      )}
      {consentForm?.isError && (
        <Notice
          tone="error"
          title="Consent form unavailable"
          message="Check your connection and try again."
        />
      )}
      <DefinitionListLink title="Privacy policy" textsByTitle={PRIVACY_POLICY} />
    </Card>
  );
}
