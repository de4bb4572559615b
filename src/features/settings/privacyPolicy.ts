/** The policy that the stores require inside the app. It must agree with docs/privacy.md. */
export const PRIVACY_POLICY = {
  'No account': 'The app has no sign-in, analytics or crash reporting.',
  'Your position':
    'It is used on this phone, for distances, headings and the band outlook. It is never stored, sent or shared.',
  'What you look up':
    'A US callsign goes to callook.info. Callsigns and searches also go to our server, which passes DX callsigns on to HamQTH.com and keeps no record of who asked for what.',
  'Band data': 'It comes from HamQSL.com and NOAA. Like every service here, they see your IP address.',
  'What stays on this phone':
    'Favorites, history and settings. They are in your system backup if you use one, and are removed with the app.',
  Ads: 'Google supplies the ads and receives device identifiers and how you interact with them. Ads are personalized only if you allow it. After you buy Remove Ads, the app does not contact the ad network.',
  Purchases: 'Your app store handles the payment. The app learns only whether you own Remove Ads.',
};
