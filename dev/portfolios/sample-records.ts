import { toByteArray } from 'base64-js';

import { saveApplicant } from '@/lib/db/applicants';
import { saveNote } from '@/lib/db/communication-notes';
import type { Database } from '@/lib/db/database';
import { saveDocument } from '@/lib/db/documents';
import { saveExpense } from '@/lib/db/expense-writes';
import { saveInspection } from '@/lib/db/inspections';
import { recordMaintenanceCost, saveMaintenance } from '@/lib/db/maintenance';
import { JPEG, PDF } from '@/lib/files/attachments';
import { ATTACHMENTS_FOLDER } from '@/lib/files/folders';
import { writeFile } from '@/lib/files/write-file';
import { type Day, shiftDay } from '@/lib/rules/calendar';
import type { Files } from '@/lib/services/files';

import type { SampleIds } from './sample';
import sampleFiles from './sample-files.json';

/** The sample portfolio's notes, documents, inspections, repairs and applicants. */
export function addSampleRecords(
  db: Database,
  files: Files,
  { properties, tenants }: SampleIds,
  today: Day,
) {
  const { alder, birch, cedar, dock, elm } = properties;
  const daysAgo = (days: number) => shiftDay(today, -days);

  function store(name: keyof typeof sampleFiles) {
    const fileUri = `${ATTACHMENTS_FOLDER}/${files.uniqueName()}-${name}`;
    const bytes = toByteArray(sampleFiles[name]);
    writeFile(files, files.documentUri(fileUri), [bytes]);
    return { fileUri, mimeType: name.endsWith('.pdf') ? PDF : JPEG, sizeBytes: bytes.length };
  }

  saveDocument(db, {
    ...store('paper.pdf'),
    title: 'Buildings policy',
    type: 'insurance',
    propertyId: dock,
  });
  saveDocument(db, {
    ...store('paper.pdf'),
    title: 'Signed lease',
    type: 'lease',
    propertyId: birch,
    tenantId: tenants.ben,
  });
  saveExpense(
    db,
    {
      date: today,
      propertyId: birch,
      category: 'repairs',
      amount: 185_00,
      vendor: 'Sample Plumbing',
      note: 'Kitchen tap',
      receipt: { ...store('receipt.jpg'), title: 'Sample Plumbing' },
    },
    today,
  );
  saveNote(db, {
    tenantId: tenants.ben,
    date: `${daysAgo(3)}T17:30:00`,
    channel: 'call',
    summary: 'Changed jobs. Will clear the arrears on Friday.',
  });

  saveInspection(db, {
    propertyId: birch,
    date: daysAgo(270),
    type: 'moveIn',
    status: 'completed',
    score: 92,
    notes: 'Freshly painted. Small scuff by the bedroom door.',
    photos: [store('lounge.jpg'), store('bedroom.jpg')],
  });
  saveInspection(db, {
    propertyId: dock,
    date: daysAgo(-38),
    type: 'moveOut',
    status: 'scheduled',
    photos: [],
  });

  const request = (input: Parameters<typeof saveMaintenance>[1]) =>
    saveMaintenance(db, input, today).id;
  request({
    title: 'No hot water',
    description: 'The boiler shows a pressure fault.',
    propertyId: birch,
    tenantId: tenants.ben,
    priority: 'urgent',
    status: 'open',
    openedOn: daysAgo(1),
  });
  request({
    title: 'Squeaky gate',
    propertyId: alder,
    priority: 'low',
    status: 'open',
    openedOn: daysAgo(12),
  });
  request({
    title: 'Repaint the hallway',
    propertyId: elm,
    priority: 'normal',
    status: 'inProgress',
    cost: 420_00,
    openedOn: daysAgo(20),
  });
  request({
    title: 'Replace oven door',
    propertyId: cedar,
    priority: 'normal',
    status: 'waiting',
    openedOn: daysAgo(9),
  });
  const finished = request({
    title: 'Clear the gutters',
    propertyId: alder,
    priority: 'normal',
    status: 'done',
    cost: 140_00,
    openedOn: daysAgo(60),
    closedOn: daysAgo(52),
  });
  recordMaintenanceCost(db, finished, today);

  saveApplicant(db, {
    propertyId: elm,
    fullName: 'Gus Sample',
    phone: '+1 202 555 0142',
    email: 'gus@example.com',
    monthlyIncome: 2950_00,
    idSeen: true,
    incomeVerified: true,
    referencesChecked: true,
    score: 84,
    decision: 'pending',
    notes: 'Can move in next month.',
  });
  saveApplicant(db, {
    propertyId: elm,
    fullName: 'Hana Sample',
    monthlyIncome: 1500_00,
    idSeen: true,
    score: 48,
    decision: 'declined',
  });
}
