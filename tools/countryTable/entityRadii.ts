const DEFAULT_RADIUS_KM = 100;

/**
 * Primary prefixes by the distance from the country file's point to the entity's farthest inhabited land, rounded
 * up. The values are model-labelled, and were checked against Natural Earth where it has the entity's outline.
 */
const PREFIXES_BY_RADIUS_KM: Readonly<Record<number, string>> = {
  200:
    '3DA 4O 5B 5W 6Y 7P 9K 9U 9X 9Y A5 A7 CE0Z D6 EA6 FT/x GI GW HB HC8 J2 KP4 OD ON PA S9 TK V3 VP5 VP6 VP8 YS ' +
    'Z3 Z6 ZA ZC4 ZF E4 IS SV9 ZK3 VP8/o VP8/g UA2 R1FJ',
  300:
    '3C 4J 4S 4W 4X C5 CT D4 E7 EA9 EI EK ER ES FW FY HA HH HI J5 LY OK OM PZ S5 SV5 TF TG TI YL YU ' +
    'JD/o VQ9 VP8/s T31',
  400: '5V 9L 9A 9M2 A6 CX EA8 EL EY HL HP JY LZ OE OZ TR XU YN YO E5/s VP8/h KH6 H40 HK0/a BV',
  500: '1S 3X 5X 6W 9G 4L CU DL EU G GM HC HR KH0 P5 S2 SP SV TU TY XT YJ ZD9 VU7 T2 XF4 FO/m',
  650: '3D2 3V 7Q 8R 9N A2 A3 C6 E3 EA EX F FK JW T8 TN VU4 XW YK Z2 8Q S0 T30',
  800: '3B6 5Z 9M6 CM EZ FT/j H4 UK UR YI ZP 7O E5/n FO/a KH5 ZL9',
  1000: '5H 5N 5R 5T 9J A4 AP CP ET HS OH SU TA TJ TL TT V5 YA YV Z8 3W V7',
  1250: '5A 5U 7X C9 D2 DU EP HK HZ I OA P2 SM ST TZ XZ ZS',
  1500: '9Q FO JT LA T5 ZL',
  2000: 'CN JA OX T32 UA UN',
  2500: 'V6 VK VU XE',
  3000: 'BY CE K KL LU PY',
  3500: 'CE9 YB',
  4500: 'VE',
  5500: 'UA9',
};

export function getEntityRadiusKm(primaryPrefix: string): number {
  const entry = Object.entries(PREFIXES_BY_RADIUS_KM).find(([, prefixes]) =>
    prefixes.split(' ').includes(primaryPrefix),
  );
  return entry ? Number(entry[0]) : DEFAULT_RADIUS_KM;
}
