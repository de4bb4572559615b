import type { LicenseSummary } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { getOperatorClassCode } from '../fccCodes';
import type { SearchCriteria } from '../LicenseRepository';
import { buildCityKey, parseNameQuery } from '../searchKeys';
import { getPrefixUpperBound, IS_ACTIVE, IS_NOT_SUPERSEDED, selectSummariesByIds } from './fragments';

/** Adds a query parameter and returns its placeholder. */
type BindValue = (value: string | number) => string;

function buildNameConditions([firstWord = '', ...otherWords]: string[], bindValue: BindValue): string[] {
  return [
    `name_key >= ${bindValue(firstWord)} AND name_key < ${bindValue(getPrefixUpperBound(firstWord))}`,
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

/** Reads, in its own order, the index of the most selective field given. That index holds all the other fields. */
export async function findByCriteria(
  pool: Pool,
  { name, city, state, zip, operClass }: SearchCriteria,
  limit: number,
  offset: number,
): Promise<LicenseSummary[]> {
  const nameWords = name ? parseNameQuery(name) : undefined;
  const cityKey = city ? buildCityKey(city) : undefined;
  if (nameWords?.length === 0 || cityKey === '') return [];

  const values: (string | number)[] = [];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const conditions = [
    ...(nameWords ? buildNameConditions(nameWords, bindValue) : [IS_ACTIVE]),
    zip && `zip = ${bindValue(zip)}`,
    cityKey && buildCityCondition(cityKey, bindValue),
    state && `state = ${bindValue(state)}`,
    operClass && `oper_class = ${bindValue(getOperatorClassCode(operClass))}`,
    IS_NOT_SUPERSEDED,
  ];
  const [table, order] = nameWords
    ? ['license_names', 'name_key, id']
    : ['licenses', cityKey ? 'city_key, callsign' : 'callsign'];
  const { rows } = await pool.query<LicenseSummary>(
    selectSummariesByIds(
      `SELECT id FROM ${table} WHERE ${conditions.filter(Boolean).join(' AND ')}
       ORDER BY ${order} LIMIT ${bindValue(limit)} OFFSET ${bindValue(offset)}`,
    ),
    values,
  );
  return rows;
}
