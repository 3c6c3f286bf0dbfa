// Saves the sample portfolio in the newest format, for every later build's tests to open.
import { mkdirSync, writeFileSync } from 'node:fs';

import { writeBackup } from '@/lib/backup/write-backup';
import { getDashboard } from '@/lib/db/dashboard';
import { MIGRATIONS, prepareDatabase } from '@/lib/db/prepare';
import { countRecords } from '@/lib/db/record-counts';
import { createPace } from '@/lib/files/pace';

import { createMemoryFiles } from './memory-files';
import { openNodeDatabase } from './node-database';
import { addSamplePortfolio } from './portfolios/sample';

const today = '2027-01-07';
const folder = `test/fixtures/format-${MIGRATIONS.length}`;

// Fails if the folder exists: a released format's fixtures are never written again.
mkdirSync(folder);

const db = openNodeDatabase(`${folder}/doorbook.db`);
const files = createMemoryFiles();
addSamplePortfolio(prepareDatabase(db), files, today);

const { rent, cashFlow } = getDashboard(db, today);
writeFileSync(
  `${folder}/figures.json`,
  JSON.stringify({ today, counts: countRecords(db), rent, cashFlow: { net: cashFlow.net } }),
);

void writeBackup(db, {
  files,
  today,
  pace: createPace(),
  preferences: { appearance: 'system', hapticsOn: true },
}).then(({ uri }) => {
  writeFileSync(`${folder}/backup.zip`, files.read(uri));
  db.$client.close();
});
