import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const parent = mkdtempSync(join(tmpdir(), 'doorbook-'));

afterAll(() => rmSync(parent, { recursive: true }));

export const temporaryFolder = () => mkdtempSync(join(parent, 'test-'));
