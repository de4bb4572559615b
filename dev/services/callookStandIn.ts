import { encodeLocator } from '@callsign-lookup/core';
import { Router } from 'express';
import { formatUsDate, type FccLicense } from '../fccArchive';

const CLASS_NAMES = {
  '': '',
  N: 'NOVICE',
  T: 'TECHNICIAN',
  P: 'TECHNICIAN PLUS',
  G: 'GENERAL',
  A: 'ADVANCED',
  E: 'EXTRA',
};

function formatName({ clubName, firstName, middleInitial, lastName, nameSuffix }: FccLicense): string {
  const personalName = [firstName, middleInitial, lastName].filter(Boolean).join(' ');
  return (clubName || `${personalName}${nameSuffix && `, ${nameSuffix} .`}`).toUpperCase();
}

function formatAddress({ street, poBox, city, state, zip, attentionLine }: FccLicense) {
  return {
    line1: [street, poBox && `P.O. BOX ${poBox}`].filter(Boolean).join(', ').toUpperCase(),
    line2: `${city}, ${state} ${zip.replace(/^(\d{5})(\d{4})$/, '$1-$2')}`.toUpperCase(),
    attn: attentionLine && `ATTN: ${attentionLine.toUpperCase()}`,
  };
}

function formatRecord(license: FccLicense) {
  const { position } = license;
  return {
    status: 'VALID',
    type: license.clubName ? 'CLUB' : 'PERSON',
    current: { callsign: license.callsign, operClass: CLASS_NAMES[license.operatorClass] },
    previous: { callsign: license.previousCallsign, operClass: CLASS_NAMES[license.previousOperatorClass] },
    trustee: { callsign: license.trusteeCallsign, name: license.trusteeName },
    name: formatName(license),
    address: formatAddress(license),
    location: {
      latitude: position?.lat.toFixed(6) ?? '',
      longitude: position?.lon.toFixed(6) ?? '',
      gridsquare: position ? encodeLocator(position) : '',
    },
    otherInfo: {
      grantDate: formatUsDate(license.grantDate),
      expiryDate: formatUsDate(license.expiryDate),
      lastActionDate: formatUsDate(license.lastActionDate),
      frn: license.frn,
      ulsUrl: `https://wireless2.fcc.gov/UlsApp/UlsSearch/license.jsp?licKey=${license.systemId}`,
    },
  };
}

/** Answers as callook.info does, from the active `licenses`. A former callsign gives its holder's new record. */
export function createCallookStandIn(licenses: readonly FccLicense[]): Router {
  const activeLicenses = licenses.filter(({ status }) => status === 'A');
  const licensesByCallsign = new Map([
    ...activeLicenses.map((license) => [license.previousCallsign, license] as const),
    ...activeLicenses.map((license) => [license.callsign, license] as const),
  ]);
  return Router().get('/:call/json', (request, response) => {
    const license = licensesByCallsign.get(request.params.call.toUpperCase());
    response.json(license ? formatRecord(license) : { status: 'INVALID' });
  });
}
