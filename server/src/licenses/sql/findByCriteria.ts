import type { LicenseSummary } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { getOperatorClassCode } from '../fccCodes';
import type { SearchCriteria } from '../LicenseRepository';
import { buildCityKey, parseNameQuery } from '../searchKeys';
import { getPrefixUpperBound, IS_ACTIVE, IS_NOT_SUPERSEDED, selectSummariesByIds } from './fragments';

/** Adds a query parameter and returns its placeholder. */
type BindValue = (value: string | number) => string;

function buildPrefixCondition(expression: string, prefix: string, bindValue: BindValue): string {
  return `${expression} BETWEEN ${bindValue(prefix)} AND ${bindValue(getPrefixUpperBound(prefix))}`;
}

function buildNameConditions([firstWord = '', ...otherWords]: string[], bindValue: BindValue): string[] {
  return [
    buildPrefixCondition('name_key', firstWord, bindValue),
    `shared_prefix_length < ${bindValue(firstWord.length)}`,
    ...[...new Set(otherWords)].map((word) => {
      // Each typed word needs a word of its own: "j john" needs two that start with J.
      const requiredCount = otherWords.filter((otherWord) => otherWord.startsWith(word)).length;
      const wordPattern = `% ${word.replace(/[%_\\]/g, '\\$&')}`;
      return `name_key LIKE ${bindValue(`${wordPattern.repeat(requiredCount)}%`)}`;
    }),
  ];
}

/** A key that is a whole city matches that city alone ("York" is not Yorktown). Any other key is a prefix. */
function buildCityCondition(cityKey: string, bindValue: BindValue): string {
  const key = `${bindValue(cityKey)}::text`;
  const isWholeCity = `EXISTS (SELECT FROM licenses WHERE city_key = ${key} AND ${IS_ACTIVE})`;
  return `city_key BETWEEN ${key} AND (SELECT CASE WHEN ${isWholeCity} THEN ${key} ELSE ${bindValue(getPrefixUpperBound(cityKey))} END)`;
}

/** Returns the scan of the index of the most selective field given. That index holds all the other fields. */
function planScan(
  nameWords: string[] | undefined,
  cityKey: string | undefined,
  exactValues: [string, string][],
  bindValue: BindValue,
) {
  if (nameWords)
    return {
      table: 'license_names',
      order: 'name_key, id',
      conditions: buildNameConditions(nameWords, bindValue),
    };
  const [column, value = ''] = exactValues[0] ?? [];
  if (!column || (cityKey && column !== 'zip'))
    return { table: 'licenses', order: 'city_key, callsign', conditions: [IS_ACTIVE] };
  const indexKey = `${column} || callsign`;
  return {
    table: 'licenses',
    order: cityKey ? 'city_key, callsign' : indexKey,
    conditions: [IS_ACTIVE, buildPrefixCondition(indexKey, value, bindValue)],
  };
}

function mergeNameScans(scans: string[], limitPlaceholder: string): string {
  const branches = scans.map((scan) => `(SELECT id, name_key ${scan} LIMIT ${limitPlaceholder})`);
  return `FROM (${branches.join(' UNION ALL ')}) matches GROUP BY id ORDER BY min(name_key), id`;
}

export async function findByCriteria(
  pool: Pool,
  { name, city, state, zip, operClass }: SearchCriteria,
  limit: number,
  offset: number,
): Promise<LicenseSummary[]> {
  const nameWordLists = name ? parseNameQuery(name) : [undefined];
  const cityKey = city ? buildCityKey(city) : undefined;
  if (nameWordLists.length === 0 || cityKey === '') return [];
  const exactValues = Object.entries({
    zip: zip ?? '',
    state: state ?? '',
    oper_class: operClass ? getOperatorClassCode(operClass) : '',
  }).filter(([, value]) => value);

  const values: (string | number)[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const scans = nameWordLists.map((nameWords) => {
    const { table, order, conditions } = planScan(nameWords, cityKey, exactValues, bindValue);
    conditions.push(
      ...exactValues.map(([column, value]) => `${column} = ${bindValue(value)}`),
      IS_NOT_SUPERSEDED,
    );
    if (cityKey) conditions.push(buildCityCondition(cityKey, bindValue));
    return `FROM ${table} WHERE ${conditions.join(' AND ')} ORDER BY ${order}`;
  });
  const scan = scans.length > 1 ? mergeNameScans(scans, bindValue(offset + limit)) : scans[0]!;
  const { rows } = await pool.query<LicenseSummary>(
    selectSummariesByIds(`SELECT id ${scan} LIMIT ${bindValue(limit)} OFFSET ${bindValue(offset)}`),
    values,
  );
  return rows;
}
