/** A record of HamQTH's v2 callbook. Every field but `callsign` can be absent or `null`. */
type HamQthStation = { callsign: string } & Record<string, unknown>;

type StationRow = [
  callsign: string,
  name: string,
  qth: string,
  grid: string,
  country: string,
  dxcc: number,
  cq: number,
  itu: number,
  qslManager?: string,
];

const STATION_ROWS: StationRow[] = [
  ['JA1XAA', 'Haruki Morisawa', 'Tokyo', 'PM95UQ', 'Japan', 339, 25, 45],
  ['DL1XAB', 'Käthe Lindenthal', 'München', 'JN58SD', 'Germany', 230, 14, 28, 'DL2XAC'],
  ['HB9HJQ', 'Reto Amstalden', 'Bern', 'JN36RW', 'Switzerland', 287, 14, 28],
  ['G4XAD', 'Imogen Thackeray', 'York', 'IO93LX', 'England', 223, 14, 27],
  ['JW5XAE', 'Øystein Fjellvåg', 'Longyearbyen', 'JQ78TF', 'Svalbard', 259, 40, 18, 'LA5XAE'],
  ['UA9OXF', 'Галина Северцева', 'Новосибирск', 'NO15LA', 'Russia', 15, 18, 31],
  ['ZS6XAG', 'Thandeka Mabaso', 'Johannesburg', 'KG43AT', 'South Africa', 462, 38, 57],
  ['VE7XAH', 'Corinne Leblanc-Wu', 'Vancouver', 'CN89KG', 'Canada', 1, 3, 2],
  ['VK6XAJ', 'Lachlan Pryor', 'Perth', 'OF78WB', 'Australia', 150, 29, 58],
  ['ZL1XAK', 'Mereana Tipene', 'Auckland', 'RF73JD', 'New Zealand', 170, 32, 60],
  [
    'PY2XAL',
    'Maria Aparecida da Conceição Vasconcelos de Albuquerque Figueiredo',
    'São José dos Campos',
    'GG76BT',
    'Brazil',
    108,
    11,
    15,
    'Direct only, with a self-addressed envelope, or via PY2XAM',
  ],
];

/** Invented operators on six continents. */
export const SAMPLE_DX_STATIONS: readonly HamQthStation[] = [
  ...STATION_ROWS.map(([callsign, name, qth, grid, country, dxcc, cq, itu, via = null], index) => ({
    callsign,
    nick: name.split(' ')[0],
    name,
    qth,
    dxcc,
    country,
    cq,
    itu,
    location: { grid },
    address: { name, street: [], city: qth, country, dxcc },
    qsl: { via, bureau: index % 3 !== 2, direct: true, eqsl: index % 2 === 0 },
  })),
  {
    callsign: 'LU1XAN',
    nick: null,
    name: null,
    qth: null,
    dxcc: 100,
    country: 'Argentina',
    cq: null,
    itu: null,
    location: {},
    address: { street: [] },
    qsl: { via: null },
  },
];
