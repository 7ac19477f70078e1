import { parseArgs } from 'node:util';

import { runSimulation } from './runSimulation';

function parseInteger(name: string, text: string, minimum: number) {
  if (/^\d+$/.test(text) && Number(text) >= minimum) return Number(text);
  throw new RangeError(`--${name} must be an integer of at least ${minimum}, received ${text}`);
}

async function main() {
  const { values } = parseArgs({
    options: {
      'seed-count': { type: 'string', default: '100' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const seedCount = parseInteger('seed-count', values['seed-count'], 1);
  const firstSeed = parseInteger('first-seed', values['first-seed'], 0);

  const results = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      results.push(await runSimulation(seed));
    } catch (error) {
      console.error(error);
      console.error(`Seed ${seed} failed: npm run simulate -- --seed-count 1 --first-seed ${seed}`);
      process.exit(1);
    }
  }
  const sumCounts = (name) => results.reduce((sum, result) => sum + result[name], 0);
  const faultKindCount = new Set(results.flatMap(({ faultNames }) => faultNames)).size;
  console.log(
    `${seedCount} seeds passed: ${sumCounts('operationCount')} operations, ` +
      `${sumCounts('conflictCount')} conflicts, ${sumCounts('purgedRecordCount')} purged records, ` +
      `${faultKindCount} kinds of fault.`,
  );
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
