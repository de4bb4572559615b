import { compileCallsignPattern, type LicenseSummary } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import { findByCallsigns } from './findByCallsigns';

/**
 * Stem order differs from callsign order only where one stem is a prefix of another (W1ZZ sorts after W1AAA). A
 * stem has at most eight characters, so this many further stems contain every callsign within the limit.
 */
const STEM_MARGIN = 8;

interface StemRow {
  stem: string;
  endings: string;
}

/** Lists the ways in which `pattern` can match a text as [all but the last character, the last character]. */
function splitLastCharacter(pattern: string): [string, string][] {
  if (pattern === '') return [];
  const rest = pattern.slice(0, -1);
  return pattern.endsWith('*') ? [[pattern, '?'], ...splitLastCharacter(rest)] : [[rest, pattern.slice(-1)]];
}

function toLikePattern(pattern: string): string {
  return pattern.replaceAll('*', '%').replaceAll('?', '_');
}

function listFirstMatches(sortedRows: StemRow[], pattern: string, limit: number): string[] {
  const expression = compileCallsignPattern(pattern);
  let matches: string[] = [];
  for (const { stem, endings } of sortedRows) {
    if (matches.length === limit && stem > matches[limit - 1]!) break;
    const callsigns = endings
      .trim()
      .split(' ')
      .map((ending) => stem + ending);
    matches = [...new Set([...matches, ...callsigns.filter((callsign) => expression.test(callsign))])]
      .sort()
      .slice(0, limit);
  }
  return matches;
}

/**
 * Scans `callsign_stems`, which has about one row for every 70 active licenses, so a leading wildcard needs
 * no index of its own. Each stem that the query returns has at least one matching callsign.
 */
export async function findByPattern(pool: Pool, pattern: string, limit: number): Promise<LicenseSummary[]> {
  const alternatives = splitLastCharacter(pattern).flatMap(([rest, last]) =>
    splitLastCharacter(rest).map(([stem, secondLast]) => [stem, `*${secondLast}${last} *`]),
  );
  const conditions = alternatives.map(
    (_, index) => `(stem LIKE $${2 * index + 1} AND endings LIKE $${2 * index + 2})`,
  );
  const { rows } = await pool.query<StemRow>(
    `SELECT stem, endings FROM callsign_stems WHERE ${conditions.join(' OR ')} ORDER BY stem LIMIT ${limit + STEM_MARGIN}`,
    alternatives.flat().map(toLikePattern),
  );
  return findByCallsigns(pool, listFirstMatches(rows, pattern, limit), limit);
}
